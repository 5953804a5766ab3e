import { Picker } from '@react-native-picker/picker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from './appActions';

/** Chooses the option with `value` in the PickerField labelled `label`. */
export async function selectPickerOption(label: string, value: string | number) {
  if (Platform.OS === 'ios') await pressButton(label);

  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find((candidate) => candidate.props.accessibilityLabel === label);
  if (!picker) throw new Error(`No Picker has the label "${label}"`);
  await act(async () => picker.props.onValueChange(value));

  if (Platform.OS === 'ios') await pressButton('Done');
}
