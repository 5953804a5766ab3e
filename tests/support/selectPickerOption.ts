import { Picker } from '@react-native-picker/picker';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Chooses the option with `value` in the PickerField labelled `label`. */
export async function selectPickerOption(label: string, value: string | number) {
  if (Platform.OS === 'ios') await userEvent.press(screen.getByRole('button', { name: label }));

  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find((candidate) => candidate.props.accessibilityLabel === label);
  if (!picker) throw new Error(`No Picker has the label "${label}"`);
  await act(async () => picker.props.onValueChange(value));

  if (Platform.OS === 'ios') await userEvent.press(screen.getByRole('button', { name: 'Done' }));
}
