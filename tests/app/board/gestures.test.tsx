import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { Path } from 'react-native-svg';

import { LiveStrokeLayer } from '@/components/board/court/LiveStrokeLayer';
import { advanceTime, pressButton } from '@/tests/support/appActions';
import {
  beginDrag,
  dragOnCourt,
  fireGesture,
  getDrawnPosition,
  getTouch,
  openBoard,
  selectTool,
} from '@/tests/support/boardActions';
import { buildSetPlay, getDrawingTypes, WING } from '@/tests/support/sceneBuilders';

const FINGER_PATH = [
  [22, 12.5],
  [23, 11.5],
  [24, 11],
  [25, 10],
];

describe.each(['Move', 'Cut', 'Freehand'])('a gesture with %s', (tool) => {
  const play = buildSetPlay();

  async function openBoardWithTool() {
    const app = await openBoard({ plays: [play] });
    await selectTool(tool);
    // Lets the launch's entitlement check reach storage.
    await advanceTime(1000);
    return app;
  }

  it('causes no React commit while the finger moves', async () => {
    const app = await openBoardWithTool();
    const { moveFinger } = await beginDrag(WING);
    const commitCount = app.getCommitCount();

    for (const point of FINGER_PATH) await moveFinger(point);

    expect(app.getCommitCount()).toBe(commitCount);
  });

  it('changes the store once', async () => {
    const app = await openBoardWithTool();
    const listener = jest.fn();
    app.store.subscribe(listener);

    await dragOnCourt(WING, ...FINGER_PATH);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('is one undo step', async () => {
    const app = await openBoardWithTool();
    await dragOnCourt(WING, ...FINGER_PATH);

    await pressButton('Undo');

    expect(app.getPlay().scenes).toEqual(play.scenes);
  });

  it('changes nothing when the system cancels it', async () => {
    const app = await openBoardWithTool();

    await fireGesture('court-drag', [
      { state: State.BEGAN, ...getTouch(WING) },
      { state: State.ACTIVE, ...getTouch([25, 10]) },
      { state: State.CANCELLED },
    ]);

    expect(app.getPlay()).toEqual(play);
  });

  it('changes nothing after a second finger has touched the court', async () => {
    const app = await openBoardWithTool();

    await fireGesture('court-drag', [
      { state: State.BEGAN, ...getTouch(WING) },
      { state: State.ACTIVE, ...getTouch([23, 12]) },
      { state: State.ACTIVE, ...getTouch([24, 11]), numberOfPointers: 2 },
      { state: State.ACTIVE, ...getTouch([25, 10]) },
    ]);

    expect(app.getPlay()).toEqual(play);
  });
});

describe('a drag in progress', () => {
  it('keeps the token under the finger', async () => {
    await openBoard({ plays: [buildSetPlay()] });
    const { moveFinger } = await beginDrag(WING);

    await moveFinger([24, 11]);

    expect(getDrawnPosition('Attacker 2')).toEqual([24, 11]);
  });

  it('paints the stroke through every touch sample', async () => {
    await openBoard({ plays: [buildSetPlay()] });
    await selectTool('Freehand');
    const { moveFinger } = await beginDrag(WING);

    for (const point of FINGER_PATH) await moveFinger(point);

    const { props } = screen.UNSAFE_getByType(LiveStrokeLayer.type).findByType(Path);
    expect(props.jestAnimatedProps.value.d).toContain('L275 145L255 125L245 105L225 85');
  });
});

describe('Undo and Redo', () => {
  it.each(['Undo', 'Redo'])('%s is disabled when the Board opens', async (name) => {
    await openBoard({ plays: [buildSetPlay()] });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('Redo restores an undone drawing', async () => {
    const app = await openBoard({ plays: [buildSetPlay()] });
    await selectTool('Cut');
    await dragOnCourt(WING, [25, 10]);
    await pressButton('Undo');

    await pressButton('Redo');

    expect(getDrawingTypes(app.getPlay())).toEqual(['ARROW_SOLID']);
  });

  it('Undo returns a dragged token to its position on screen', async () => {
    await openBoard({ plays: [buildSetPlay()] });
    await dragOnCourt(WING, [25, 10]);

    await pressButton('Undo');

    await advanceTime(50);
    expect(getDrawnPosition('Attacker 2')).toEqual(WING);
  });
});
