import {clsx} from 'clsx';
import {useState, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {useColors, useScheme} from '../theme/ThemeScope';
import typography from '../theme/typography.json';
import {Icon} from './Icon';
import type {IconName} from './icons';

export interface InputBoxProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

export function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) {
    return 'border-danger';
  }
  return isFocused ? 'border-foreground' : 'border-border';
}

export function InputBox({
  label,
  icon,
  trailing,
  hasError = false,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps) {
  const colors = useColors();
  const scheme = useScheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={clsx(
        'min-h-[54px] flex-row items-center gap-2.5 rounded-field border-[1.5px] bg-surface pl-4 pr-2',
        getBorderClass(hasError, isFocused),
      )}>
      {icon && <Icon name={icon} color={isFocused ? 'foreground' : 'muted'} />}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={typography.input.maxScale}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.muted}
        cursorColor={colors.foreground}
        className={clsx(
          'min-w-0 flex-1 self-stretch px-0 py-2 text-input text-foreground',
          props.value ? 'font-medium' : 'font-regular',
        )}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}
