import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { Path } from 'react-native-svg';

import { LiveStrokeLayer } from '@/components/board/court/LiveStrokeLayer';
import { advanceTime, pressAndroidBack, pressButton } from '@/tests/support/appActions';
import {
  beginDrag,
  dragOnCourt,
  fireGesture,
  getDrawnPosition,
  getTouch,
  openBoard,
  parseCourtPath,
  selectTool,
  tapOnCourt,
} from '@/tests/support/boardActions';
import { buildSetPlay, getDrawingTypes, WING } from '@/tests/support/sceneBuilders';

const POINTER_PATH = [
  [22, 12.5],
  [23, 11.5],
  [24, 11],
  [25, 10],
];

async function cancelDrag() {
  await fireGesture('court-drag', [
    { state: State.BEGAN, ...getTouch(WING) },
    { state: State.ACTIVE, ...getTouch([25, 10]) },
    { state: State.CANCELLED },
  ]);
}

describe.each(['Move', 'Auto', 'Freehand'])('a gesture with %s', (tool) => {
  const play = buildSetPlay();

  async function openBoardWithTool() {
    const app = await openBoard({ plays: [play] });
    await selectTool(tool);
    // Lets the launch's entitlement check reach storage.
    await advanceTime(1000);
    return app;
  }

  it('causes no React commit while the pointer moves', async () => {
    const app = await openBoardWithTool();
    const { movePointer } = await beginDrag(WING);
    const commitCount = app.getCommitCount();

    for (const point of POINTER_PATH) await movePointer(point);

    expect(app.getCommitCount()).toBe(commitCount);
  });

  it('changes the store once', async () => {
    const app = await openBoardWithTool();
    const listener = jest.fn();
    app.store.subscribe(listener);

    await dragOnCourt(WING, ...POINTER_PATH);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('is one undo step', async () => {
    const app = await openBoardWithTool();
    await dragOnCourt(WING, ...POINTER_PATH);

    await pressButton('Undo');

    expect(app.getPlay().scenes).toEqual(play.scenes);
  });

  it('changes nothing when the system cancels it', async () => {
    const app = await openBoardWithTool();

    await cancelDrag();

    expect(app.getPlay()).toEqual(play);
  });

  it('changes nothing after a second pointer has touched the court', async () => {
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
  it('keeps the token under the pointer', async () => {
    await openBoard({ plays: [buildSetPlay()] });
    await selectTool('Move');
    const { movePointer } = await beginDrag(WING);

    await movePointer([24, 11]);

    expect(getDrawnPosition('Attacker 2')).toEqual([24, 11]);
  });

  it('paints the stroke through every touch sample', async () => {
    await openBoard({ plays: [buildSetPlay()] });
    await selectTool('Freehand');
    const { movePointer } = await beginDrag(WING);

    for (const point of POINTER_PATH) await movePointer(point);

    const { props } = screen.UNSAFE_getByType(LiveStrokeLayer.type).findByType(Path);
    const paintedPoints = parseCourtPath(props.jestAnimatedProps.value.d);
    expect(paintedPoints.slice(-POINTER_PATH.length)).toEqual(POINTER_PATH);
  });

  it('draws after the pointer has rested on the player', async () => {
    const app = await openBoard({ plays: [buildSetPlay()] });
    const { movePointer, releasePointer } = await beginDrag(WING, { startsWithLongPress: true });
    await movePointer([25, 10]);

    await releasePointer();

    expect(getDrawingTypes(app.getPlay())).toEqual(['ARROW_SOLID']);
  });

  it('opens no editor after the pointer has rested on the player', async () => {
    await openBoard({ plays: [buildSetPlay()] });
    const { movePointer, releasePointer } = await beginDrag(WING, { startsWithLongPress: true });
    await movePointer([25, 10]);

    await releasePointer();

    expect(screen.queryByText('Edit player')).toBeNull();
  });

  it('is dropped if another hand changes the scene beneath it', async () => {
    const app = await openBoard({ plays: [buildSetPlay()], isPro: true });
    const { movePointer, releasePointer } = await beginDrag(WING);
    await movePointer([25, 10]);
    await pressButton('Add scene');

    await releasePointer();

    expect(app.getPlay().scenes.flatMap((scene) => scene.drawings)).toEqual([]);
  });
});

if (Platform.OS === 'android') {
  describe("Android's Back", () => {
    it.each([
      ['during a drag', () => beginDrag(WING)],
      ['just after the system cancelled a drag', cancelDrag],
    ])('is ignored %s', async (_description, touchCourt) => {
      await openBoard({ plays: [buildSetPlay()] });
      await touchCourt();

      await pressAndroidBack();

      expect(screen.getByTestId('court')).toBeOnTheScreen();
    });

    it.each([
      ['just after a finished drag', () => dragOnCourt(WING, [25, 10])],
      ['just after a tap', () => tapOnCourt([16, 3])],
      ['3 s after a cancelled drag', () => cancelDrag().then(() => advanceTime(3000))],
    ])('leaves the Board %s', async (_description, touchCourt) => {
      await openBoard({ plays: [buildSetPlay()] });
      await touchCourt();

      await pressAndroidBack();

      expect(screen.queryByTestId('court')).toBeNull();
    });
  });
}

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
    await selectTool('Move');
    await dragOnCourt(WING, [25, 10]);

    await pressButton('Undo');

    await advanceTime(50);
    expect(getDrawnPosition('Attacker 2')).toEqual(WING);
  });
});
