import { useState } from 'react';

/**
 * A sheet's portal delivers `value` at least one commit after `onChange`, and a native control that
 * renders the old value in between resets itself. Returns the latest input until it arrives as
 * `value`, and the change handler that records it.
 */
export function useImmediateValue<T>(
  value: T,
  onChange: (value: T) => void,
): [T, (value: T) => void] {
  const [pendingValues, setPendingValues] = useState<T[]>([]);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    const arrivedIndex = pendingValues.lastIndexOf(value);
    setPreviousValue(value);
    setPendingValues(arrivedIndex === -1 ? [] : pendingValues.slice(arrivedIndex + 1));
  }

  function handleChange(nextValue: T): void {
    setPendingValues((values) => [...values, nextValue]);
    onChange(nextValue);
  }

  return [pendingValues.at(-1) ?? value, handleChange];
}
