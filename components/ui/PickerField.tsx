import { Picker } from '@react-native-picker/picker';
import { useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/shared/BottomSheet';
import { colours, fontFamilies } from '@/constants/theme';

import { Button } from './Button';
import { Field, type FieldProps } from './Field';
import { FieldButton } from './FieldButton';

/** Above zero, because TalkBack skips a fully transparent view. */
const TRANSPARENT_PICKER_OPACITY = 0.01;

interface PickerControlProps<Value> {
  label: string;
  value: Value;
  valueText: string;
  onChange: (value: Value) => void;
  children: ReactElement[];
}

interface PickerFieldProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PickerField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps<Value>): ReactElement {
  const PickerControl = Platform.OS === 'ios' ? WheelPicker : DialogPicker;
  const valueText = options.find((option) => option.value === value)?.label ?? '';
  return (
    <Field {...fieldProps}>
      <PickerControl
        label={fieldProps.label}
        value={value}
        valueText={valueText}
        onChange={onChange}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} value={option.value} label={option.label} />
        ))}
      </PickerControl>
    </Field>
  );
}

function Wheel<Value>({
  label,
  value,
  onChange,
  children,
}: PickerControlProps<Value>): ReactElement {
  // The sheet's portal delivers `value` one commit late, and the wheel would spin back to it.
  const [selectedValue, setSelectedValue] = useState(value);

  function handleChange(nextValue: Value): void {
    setSelectedValue(nextValue);
    onChange(nextValue);
  }

  return (
    <Picker
      accessibilityLabel={label}
      selectedValue={selectedValue}
      onValueChange={handleChange}
      itemStyle={{ color: colours.foreground, fontFamily: fontFamilies.medium }}
    >
      {children}
    </Picker>
  );
}

/** The iOS picker is a 216 pt inline wheel, so it opens in a sheet. */
function WheelPicker<Value>(props: PickerControlProps<Value>): ReactElement {
  const { label, valueText } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldButton label={label} valueText={valueText} onPress={() => setIsOpen(true)} />
      <BottomSheet
        isOpen={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
        footer={<Button label="Done" onPress={() => setIsOpen(false)} />}
      >
        <Wheel {...props} />
      </BottomSheet>
    </>
  );
}

/** The Android picker opens its own dialog. Its field cannot be styled, so it is transparent. */
function DialogPicker<Value>({
  label,
  value,
  valueText,
  onChange,
  children,
}: PickerControlProps<Value>): ReactElement {
  const pickerRef = useRef<Picker<Value>>(null);
  return (
    <View>
      <View aria-hidden>
        <FieldButton
          label={label}
          valueText={valueText}
          onPress={() => pickerRef.current?.focus()}
        />
      </View>
      <Picker
        ref={pickerRef}
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={(nextValue) => onChange(nextValue)}
        style={[StyleSheet.absoluteFill, { opacity: TRANSPARENT_PICKER_OPACITY }]}
      >
        {children}
      </Picker>
    </View>
  );
}
