import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {View} from 'react-native';
import {AppText} from './AppText';
import {FieldError} from './FieldError';
import {InputBox, type InputBoxProps} from './InputBox';

interface TextFieldProps<Values extends FieldValues, Output> extends Omit<
  InputBoxProps,
  'value' | 'hasError' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Rewrites the text on each keystroke, for example to group digits. */
  formatText?: (text: string) => string;
}

/** A react-hook-form field: label above, error below. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  formatText,
  onChangeText,
  className,
  ...props
}: TextFieldProps<Values, Output>) {
  const {field, fieldState} = useController({control, name});
  return (
    <View className={className}>
      <AppText aria-hidden variant="caption" color="muted" className="mb-1.5">
        {props.label}
      </AppText>
      <InputBox
        {...props}
        ref={field.ref}
        value={field.value}
        hasError={fieldState.invalid}
        onBlur={field.onBlur}
        onChangeText={text => {
          const formattedText = formatText ? formatText(text) : text;
          field.onChange(formattedText);
          onChangeText?.(formattedText);
        }}
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
