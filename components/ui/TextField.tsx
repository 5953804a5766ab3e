import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { colours } from '@/constants/theme';

import { Field, type FieldProps } from './Field';
import { INPUT_TEXT_STYLE } from './inputTextStyle';
import { useImmediateValue } from './useImmediateValue';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'className'> {
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  className,
  value,
  onChangeText,
  multiline = false,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [text, handleChangeText] = useImmediateValue(value, onChangeText);
  const heightClassName = multiline ? 'max-h-60 min-h-24' : 'min-h-11';
  const borderClassName = error
    ? 'border-danger focus:border-danger'
    : 'border-input-outline focus:border-brand';
  return (
    <Field label={label} error={error} hint={hint} className={className}>
      <TextInput
        aria-label={label}
        value={text}
        onChangeText={handleChangeText}
        multiline={multiline}
        textAlignVertical={multiline ? 'top' : 'center'}
        placeholderTextColor={colours['foreground-secondary']}
        className={`rounded-control border bg-card px-3 py-2.5 ${heightClassName} ${borderClassName}`}
        style={[INPUT_TEXT_STYLE, style]}
        {...inputProps}
      />
    </Field>
  );
}
