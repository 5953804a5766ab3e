import type { ComponentType } from 'react';

export interface DatePickerProps {
  value: Date;
  onChange: (value: Date) => void;
  /** Called when the picker closes itself, as the Android dialog does. */
  onClose: () => void;
}

/** The platform's date picker. It is shown for as long as it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
