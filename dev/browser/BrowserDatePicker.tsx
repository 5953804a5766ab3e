import type { DatePickerProps } from '@/services/services';
import { format, parseISO } from 'date-fns';
import type { ReactElement } from 'react';

export function BrowserDatePicker({ value, onChange }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      data-testid="date-picker"
      defaultValue={format(value, 'yyyy-MM-dd')}
      onChange={({ target }) => {
        if (target.value) onChange(parseISO(target.value));
      }}
      className="min-h-11 rounded-control border border-input-outline px-3 font-regular"
    />
  );
}
