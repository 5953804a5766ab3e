import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from './appActions';
import { buildPlay } from './builders';

/** Builds plays that My plays lists in the order of `names`. */
export function buildNamedPlays(names: string[]) {
  return names.map((name, index) =>
    buildPlay({ name, updatedAt: new Date(2026, 11, 1, 12, -index).toISOString() }),
  );
}

export function getListedNames(testId = 'play-card') {
  return screen.queryAllByTestId(testId).map((card) => card.props.accessibilityLabel);
}

export async function selectPlays(names: string[]) {
  await pressButton('Select');
  for (const name of names) await pressControl('checkbox', name);
}
