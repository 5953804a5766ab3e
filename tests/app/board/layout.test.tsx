import { screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { addOption } from '@/domain/play/optionEdits';
import { setSceneDetails } from '@/domain/play/sceneEdits';
import { pressButton } from '@/tests/support/appActions';
import { dragOnCourt, openBoard, setWindowSize } from '@/tests/support/boardActions';
import { buildSetPlay, TOP, WING } from '@/tests/support/sceneBuilders';

it('keeps Play outside everything that scrolls in a window 336 pt high', async () => {
  await setWindowSize(740, 336);

  await openBoard({ plays: [buildSetPlay()] });

  const scrollViewsWithPlay = screen
    .UNSAFE_getAllByType(ScrollView)
    .filter((scrollView) => within(scrollView).queryByRole('button', { name: 'Play' }));
  expect(scrollViewsWithPlay).toHaveLength(0);
});

it('covers Undo while a sheet closes, so that a double tap on Done undoes nothing', async () => {
  await openBoard({ plays: [buildSetPlay()] });
  await dragOnCourt(TOP, WING);
  await pressButton('Scene 1');

  await pressButton('Done');

  expect(screen.getByTestId('touch-blocker')).toBeOnTheScreen();
});

it('opens Huddle on the option and the scene in view', async () => {
  const play = setSceneDetails(addOption(buildSetPlay(), 0), 2, { note: 'Kick it out' });
  await openBoard({ plays: [play] });
  await pressButton('Option 2');

  await pressButton('Huddle');

  expect(screen.getByRole('button', { name: 'Next action' })).toBeOnTheScreen();
  expect(screen.getByText(/Kick it out/)).toBeOnTheScreen();
});
