import { useState } from 'react';

import { normalizeLine } from '@/domain/text';

interface LineInput {
  /** The typed text, cleaned. It may be empty. */
  line: string;
  isValid: boolean;
  /** Spread these on a `TextField`. */
  fieldProps: { value: string; error?: string; onChangeText: (text: string) => void };
}

/** Holds the state of a field for one line of up to `maxLength` characters. */
export function useLineInput(initialText: string, maxLength: number): LineInput {
  const [text, setText] = useState(initialText);
  const line = normalizeLine(text);
  const isValid = line.length <= maxLength;
  const error = isValid ? undefined : `Use up to ${maxLength} characters`;
  return { line, isValid, fieldProps: { value: text, error, onChangeText: setText } };
}
