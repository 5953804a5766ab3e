import { useState, type ReactElement } from 'react';

import { Field, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'className'> {
  value: string;
  /** Must pass `text` back unchanged as `value`. Normalize it when the form is saved. */
  onChangeText: (text: string) => void;
}

export function TextField({
  label,
  error,
  hint,
  className,
  value,
  onChangeText,
  multiline = false,
  ...inputProps
}: TextFieldProps): ReactElement {
  // A sheet's portal delivers `value` one commit late, and a native input that renders the old
  // value drops the keystroke. So the field shows the typed text until `value` equals it.
  const [pendingText, setPendingText] = useState<string | null>(null);
  if (pendingText === value) setPendingText(null);

  function handleChangeText(text: string): void {
    setPendingText(text);
    onChangeText(text);
  }

  const heightClassName = multiline ? 'max-h-60 min-h-24' : 'min-h-11';
  const borderClassName = error
    ? 'border-danger focus:border-danger'
    : 'border-input-outline focus:border-brand';
  return (
    <Field label={label} error={error} hint={hint} className={className}>
      <TextInput
        aria-label={label}
        value={pendingText ?? value}
        onChangeText={handleChangeText}
        multiline={multiline}
        textAlignVertical={multiline ? 'top' : 'center'}
        className={`rounded-control border bg-card px-3 py-2.5 ${heightClassName} ${borderClassName}`}
        {...inputProps}
      />
    </Field>
  );
}
