import {clsx} from 'clsx';
import {useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {getBorderClass} from '../../../components/InputBox';
import {CODE_LENGTH} from '../../../domain/signInCode';
import {useScheme} from '../../../theme/ThemeScope';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  isDisabled: boolean;
  onChangeText: (text: string) => void;
  ref: Ref<TextInput>;
}

/**
 * One transparent input over six drawn cells, so that paste and autofill work.
 * It has no maxLength, which would cut a pasted "482 915".
 */
export function CodeInput({
  code,
  hasError,
  isDisabled,
  onChangeText,
  ref,
}: CodeInputProps) {
  const {t} = useTranslation();
  const scheme = useScheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused && !isDisabled ? code.length : -1;
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({length: CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            className={clsx(
              'min-h-[60px] flex-1 items-center justify-center rounded-field border-[1.5px]',
              isDisabled ? 'bg-surface-muted' : 'bg-surface',
              getBorderClass(hasError, index === activeIndex),
            )}>
            {index === activeIndex ? (
              <View className="h-6 w-0.5 rounded-full bg-foreground" />
            ) : (
              <AppText
                variant="title"
                weight="semibold"
                color={isDisabled ? 'muted' : 'foreground'}>
                {code[index]}
              </AppText>
            )}
          </View>
        ))}
      </View>
      <TextInput
        ref={ref}
        aria-label={t('auth.code.label')}
        value={code}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        readOnly={isDisabled}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={scheme}
        caretHidden
        selectionColor="transparent"
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS delivers no touches, and so no paste menu, below an opacity of 0.01.
  // The small font puts every tap after the last digit.
  input: {
    ...StyleSheet.absoluteFill,
    opacity: 0.02,
    color: 'transparent',
    fontSize: 1,
  },
});
