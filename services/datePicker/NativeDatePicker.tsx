import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { colours } from '@/constants/theme';

import type { DatePicker, DatePickerProps } from '../services';

function IosDatePicker({ value, onChange }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      testID="date-picker"
      mode="date"
      display="inline"
      themeVariant="light"
      accentColor={colours.brand}
      value={value}
      onValueChange={(_event, date) => onChange(date)}
      style={{ alignSelf: 'center' }}
    />
  );
}

/** Uses the imperative API, because the component reopens its dialog when a callback changes. */
function AndroidDatePicker({ value, onChange, onClose }: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onValueChange: (_event, date) => {
        onChange(date);
        onClose();
      },
      onDismiss: onClose,
    });
  });

  useEffect(() => openDialog(), []);
  return null;
}

export const NativeDatePicker: DatePicker =
  Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
