import { screen } from '@testing-library/react-native';

import { setSceneDetails } from '@/domain/play/sceneEdits';
import { drawStrokes } from '@/domain/tools/drawScenes';
import { fillField, pressButton, pressControl } from '@/tests/support/appActions';
import { openBoard } from '@/tests/support/boardActions';
import { buildPlay, buildScene } from '@/tests/support/builders';
import { dragRow } from '@/tests/support/reorderActions';
import { buildSetPlay, POST, TOP, WING } from '@/tests/support/sceneBuilders';

async function openSceneSheet() {
  const play = drawStrokes(buildSetPlay(), 0, [
    ['AUTO', TOP, WING],
    ['AUTO', WING, TOP],
    ['AUTO', POST, [26.5, 1]],
  ]);
  const app = await openBoard({ plays: [play] });
  await pressButton(/^Scene 1 of 1/);
  return { app, getScene: () => app.getPlay().scenes[0] };
}

describe("the scene sheet's actions", () => {
  it('are listed in order, by their captions', async () => {
    await openSceneSheet();

    const rows = screen.getAllByHintText('Shows its timing');

    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      '1 passes to 2',
      '2 passes to 1',
      '3 cuts to the left corner',
    ]);
  });

  it('are reordered by a drag', async () => {
    const { getScene } = await openSceneSheet();

    await dragRow('3 cuts to the left corner', -2);

    expect(getScene().drawings[0].type).toBe('ARROW_SOLID');
  });

  it('give the reason for one that a reorder blocks', async () => {
    await openSceneSheet();

    await dragRow('2 passes to 1', -1);

    expect(screen.getByRole('button', { name: '2 passes to 1' })).toHaveAccessibilityValue({
      text: "2 doesn't have the ball here",
    });
  });

  it.each([
    ['With previous', 'WITH_PREVIOUS'],
    ['After previous', 'AFTER_PREVIOUS'],
  ])('can be timed %s', async (label, timing) => {
    const { getScene } = await openSceneSheet();
    await pressButton('3 cuts to the left corner');

    await pressControl('radio', label);

    expect(getScene().drawings[2].action.timing).toBe(timing);
  });
});

describe('the pace', () => {
  it('lengthens the scene when it is decreased', async () => {
    const { getScene } = await openSceneSheet();

    await pressButton('Decrease Pace');

    expect(getScene().durationMs).toBe(2000);
  });

  it('is one undo step, however many steps it moves', async () => {
    const { getScene } = await openSceneSheet();
    await pressButton('Increase Pace');
    await pressButton('Increase Pace');
    await pressButton('Done');

    await pressButton('Undo');

    expect(getScene().durationMs).toBe(1500);
  });

  it('shows a stored value that lies between two steps', async () => {
    await openBoard({ plays: [buildPlay({ scenes: [buildScene({ durationMs: 2500 })] })] });

    await pressButton('Scene 1');

    expect(screen.getByText('60% speed')).toBeOnTheScreen();
  });
});

describe('the note', () => {
  it('is saved by Done', async () => {
    const { getScene } = await openSceneSheet();
    await fillField('Note', '5 rolls hard');

    await pressButton('Done');

    expect(getScene().note).toBe('5 rolls hard');
  });

  it('names its limit', async () => {
    await openSceneSheet();

    await fillField('Note', 'x'.repeat(281));

    expect(screen.getByText(/^A note holds up to 280 characters/)).toBeOnTheScreen();
  });

  it('is not truncated by the caption card', async () => {
    const note = 'Wait for the screen. '.repeat(13).trim();

    await openBoard({ plays: [setSceneDetails(buildSetPlay(), 0, { note })] });

    expect(screen.getByText(note)).not.toHaveProp('numberOfLines');
  });
});
