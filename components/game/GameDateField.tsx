import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Field } from '@/components/ui/Field';
import { FieldButton } from '@/components/ui/FieldButton';
import { formatGameDate, parseGameDate, serializeGameDate } from '@/domain/game/gameDate';
import { useServices } from '@/hooks/useServices';

interface GameDateFieldProps {
  /** `yyyy-MM-dd` */
  value: string;
  onChange: (value: string) => void;
}

export function GameDateField({ value, onChange }: GameDateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <Field label="Date">
      <FieldButton
        label="Date"
        valueText={formatGameDate(value, 'EEEE d MMMM yyyy')}
        icon={isPickerOpen ? 'chevron-up' : 'calendar-month-outline'}
        onPress={togglePicker}
      />
      {isPickerOpen && (
        <DatePicker
          value={parseGameDate(value)}
          onChange={(date) => onChange(serializeGameDate(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
