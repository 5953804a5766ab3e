import { screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getDistance } from '@/domain/geometry/points';
import { buildTimeline } from '@/domain/playback/buildTimeline';
import { END_HOLD_MS } from '@/domain/playback/clock';
import { listBoundaries } from '@/domain/playback/timePoints';
import { drawScenes } from '@/domain/tools/drawScenes';
import { advanceTime, pressButton } from '@/tests/support/appActions';
import { fireGesture, getDrawnPosition, openBoard, selectTool } from '@/tests/support/boardActions';
import { buildSetPlay, WING } from '@/tests/support/sceneBuilders';

const FRAME_MS = 50;
const CORNER = [27, 14];
const BLOCK = [25, 10];
const ELBOW = [22, 10];

/** Attacker 2 makes one cut in each scene. */
const play = drawScenes(buildSetPlay(), [
  { note: 'Corner', strokes: [['ARROW_SOLID', WING, CORNER]] },
  { note: 'Block', strokes: [['ARROW_SOLID', CORNER, BLOCK]] },
  { note: 'Elbow', strokes: [['ARROW_SOLID', BLOCK, ELBOW]] },
]);

const timeline = buildTimeline(play);
const [, SECOND_SCENE_MS, THIRD_SCENE_MS] = timeline.scenes.map(({ startMs }) => startMs);
const STOPPED_MS = timeline.durationMs + END_HOLD_MS + 200;

async function startPlayback() {
  const app = await openBoard({ plays: [play], isPro: true });
  await pressButton('Play');
  return app;
}

async function recordPositions(durationMs: number) {
  const positions = [getDrawnPosition('Attacker 2')];
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_MS) {
    await advanceTime(FRAME_MS);
    positions.push(getDrawnPosition('Attacker 2'));
  }
  return positions;
}

describe('a three-scene play', () => {
  it('moves a token to the end of its last movement', async () => {
    await startPlayback();

    const positions = await recordPositions(timeline.durationMs + 200);

    expect(positions.at(-1)).toEqual(ELBOW);
  });

  it('moves a token less than 0.4 m in any 50 ms', async () => {
    await startPlayback();

    const positions = await recordPositions(timeline.durationMs);

    const frameDistances = positions
      .slice(1)
      .map((position, index) => getDistance(positions[index], position));
    expect(Math.max(...frameDistances)).toBeLessThan(0.4);
  });
});

describe('playback', () => {
  it('causes React commits only at action and scene boundaries', async () => {
    const app = await openBoard({ plays: [play] });
    // Lets the launch's entitlement check reach storage.
    await advanceTime(1000);
    await pressButton('Play');
    const commitTimesMs = [];

    for (let elapsedMs = 0; elapsedMs < timeline.durationMs; elapsedMs += FRAME_MS) {
      const commitCount = app.getCommitCount();
      await advanceTime(FRAME_MS);
      if (app.getCommitCount() > commitCount) commitTimesMs.push(elapsedMs);
    }

    const isAtBoundary = (timeMs) =>
      listBoundaries(timeline).some((boundaryMs) => Math.abs(timeMs - boundaryMs) <= 2 * FRAME_MS);
    expect(commitTimesMs.filter((timeMs) => !isAtBoundary(timeMs))).toEqual([]);
  });

  it('selects the current scene in the strip', async () => {
    await startPlayback();

    await advanceTime(SECOND_SCENE_MS + 200);

    expect(screen.getByRole('button', { name: 'Scene 2' })).toBeSelected();
  });

  it('shows the note of the current scene', async () => {
    await startPlayback();

    await advanceTime(SECOND_SCENE_MS + 200);

    expect(screen.getByText('Block')).toBeOnTheScreen();
  });

  it('covers two scenes in the time of one at 2×', async () => {
    await openBoard({ plays: [play] });
    await pressButton('Speed 1×');
    await pressButton('Play');

    await advanceTime(THIRD_SCENE_MS / 2 + 200);

    expect(screen.getByText('Elbow')).toBeOnTheScreen();
  });

  it('covers one scene in the time of two at 0.5×', async () => {
    await openBoard({ plays: [play] });
    await pressButton('Speed 1×');
    await pressButton('Speed 2×');

    await pressButton('Play');
    await advanceTime(2 * THIRD_SCENE_MS - 400);

    expect(screen.getByText('Block')).toBeOnTheScreen();
  });

  it('holds the position while paused', async () => {
    await startPlayback();
    await advanceTime(SECOND_SCENE_MS / 2);
    await pressButton('Pause');
    await advanceTime(FRAME_MS);
    const pausedPosition = getDrawnPosition('Attacker 2');

    await advanceTime(SECOND_SCENE_MS);

    expect(getDrawnPosition('Attacker 2')).toEqual(pausedPosition);
  });

  it('takes no drag on a paused frame', async () => {
    await startPlayback();
    await advanceTime(SECOND_SCENE_MS / 2);

    await pressButton('Pause');

    const detectors = screen.getByTestId('court-area').findAllByType(GestureDetector);
    expect(detectors.map(({ props }) => props.gesture.handlerName)).toEqual(['TapGestureHandler']);
  });

  it('returns from a paused frame with Back to editing', async () => {
    const app = await startPlayback();
    await pressButton('Pause');

    await pressButton('Back to editing');

    expect(app.getState().board.playbackStatus).toBe('stopped');
  });

  it.each([[['Pause', 'Play']], [['Speed 1×']]])(
    'continues from its position after %s',
    async (labels) => {
      await startPlayback();
      await advanceTime(SECOND_SCENE_MS / 2);
      const [previousX] = getDrawnPosition('Attacker 2');

      for (const label of labels) await pressButton(label);

      await advanceTime(FRAME_MS);
      expect(getDrawnPosition('Attacker 2')[0]).toBeGreaterThan(previousX);
    },
  );

  it.each([
    ['the play ends', () => advanceTime(STOPPED_MS)],
    ['a scene is tapped', () => pressButton('Scene 3')],
    ['the court is tapped', () => fireGesture('playback-tap', [])],
    ['a tool is chosen', () => selectTool('Cut')],
    ['the play menu opens', () => pressButton('Play options')],
  ])('stops when %s', async (_cause, triggerStop) => {
    const app = await startPlayback();

    await triggerStop();

    expect(app.getState().board.playbackStatus).toBe('stopped');
  });

  it('returns the tokens to their stored positions when it stops', async () => {
    await startPlayback();
    await advanceTime(SECOND_SCENE_MS / 2);

    await pressButton('Scene 1');

    await advanceTime(FRAME_MS);
    expect(getDrawnPosition('Attacker 2')).toEqual(WING);
  });

  it('never changes the play', async () => {
    const app = await startPlayback();

    await advanceTime(STOPPED_MS);

    expect(app.getPlay()).toEqual(play);
  });

  it('says what to do when nothing moves', async () => {
    const { services } = await openBoard({ plays: [buildSetPlay()] });

    await pressButton('Play');

    expect(services.notifications.notices).toMatchObject([{ title: 'Nothing to play yet' }]);
  });
});
