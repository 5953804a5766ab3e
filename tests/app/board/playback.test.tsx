import { screen } from '@testing-library/react-native';

import { getDistance } from '@/domain/geometry/points';
import { drawScenes } from '@/domain/tools/drawScenes';
import { advanceTime, pressButton } from '@/tests/support/appActions';
import { beginDrag, getDrawnPosition, openBoard } from '@/tests/support/boardActions';
import { buildSetPlay, WING } from '@/tests/support/sceneBuilders';

const SCENE_MS = 1500;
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

describe('a three-scene play (acceptance check 10)', () => {
  it('moves a token to the end of its last movement', async () => {
    await startPlayback();

    const positions = await recordPositions(3 * SCENE_MS + 200);

    expect(positions.at(-1)).toEqual(ELBOW);
  });

  it('moves a token less than 0.4 m in any 50 ms', async () => {
    await startPlayback();

    const positions = await recordPositions(3 * SCENE_MS);

    const frameDistances = positions
      .slice(1)
      .map((position, index) => getDistance(positions[index], position));
    expect(Math.max(...frameDistances)).toBeLessThan(0.4);
  });
});

describe('playback', () => {
  it('causes React commits only at scene boundaries', async () => {
    const app = await startPlayback();
    await advanceTime(500);
    const sceneIndexAtEachCommit = [];

    for (let elapsedMs = 500; elapsedMs < 3 * SCENE_MS; elapsedMs += FRAME_MS) {
      const commitCount = app.getCommitCount();
      await advanceTime(FRAME_MS);
      if (app.getCommitCount() > commitCount) {
        sceneIndexAtEachCommit.push(app.getState().board.sceneIndex);
      }
    }

    expect(sceneIndexAtEachCommit).toEqual([1, 2]);
  });

  it('selects the current scene in the strip', async () => {
    await startPlayback();

    await advanceTime(1.5 * SCENE_MS);

    expect(screen.getByRole('button', { name: 'Scene 2' })).toBeSelected();
  });

  it('shows the note of the current scene', async () => {
    await startPlayback();

    await advanceTime(1.5 * SCENE_MS);

    expect(screen.getByText('Block')).toBeOnTheScreen();
  });

  it('covers two scenes in the time of one at 2×', async () => {
    await openBoard({ plays: [play] });
    await pressButton('Speed 1×');
    await pressButton('Play');

    await advanceTime(1.2 * SCENE_MS);

    expect(screen.getByText('Elbow')).toBeOnTheScreen();
  });

  it('covers one scene in the time of two at 0.5×', async () => {
    await openBoard({ plays: [play] });
    await pressButton('Speed 1×');
    await pressButton('Speed 2×');

    await pressButton('Play');
    await advanceTime(2.4 * SCENE_MS);

    expect(screen.getByText('Block')).toBeOnTheScreen();
  });

  it('holds the position while paused', async () => {
    await startPlayback();
    await advanceTime(SCENE_MS / 2);
    await pressButton('Pause');
    await advanceTime(FRAME_MS);
    const pausedPosition = getDrawnPosition('Attacker 2');

    await advanceTime(SCENE_MS);

    expect(getDrawnPosition('Attacker 2')).toEqual(pausedPosition);
  });

  it.each([[['Pause', 'Play']], [['Speed 1×']]])(
    'continues from its position after %s',
    async (labels) => {
      await startPlayback();
      await advanceTime(SCENE_MS / 2);
      const [previousX] = getDrawnPosition('Attacker 2');

      for (const label of labels) await pressButton(label);

      await advanceTime(FRAME_MS);
      expect(getDrawnPosition('Attacker 2')[0]).toBeGreaterThan(previousX);
    },
  );

  it.each([
    ['the play ends', () => advanceTime(4 * SCENE_MS)],
    ['a scene is tapped', () => pressButton('Scene 3')],
    ['an edit starts', () => beginDrag(WING)],
    ['the play menu opens', () => pressButton('Play options')],
  ])('stops when %s', async (_cause, triggerStop) => {
    const app = await startPlayback();

    await triggerStop();

    expect(app.getState().board.playbackStatus).toBe('stopped');
  });

  it('returns the tokens to their stored positions when it stops', async () => {
    await startPlayback();
    await advanceTime(SCENE_MS / 2);

    await pressButton('Scene 1');

    await advanceTime(FRAME_MS);
    expect(getDrawnPosition('Attacker 2')).toEqual(WING);
  });

  it('never changes the play', async () => {
    const app = await startPlayback();

    await advanceTime(4 * SCENE_MS);

    expect(app.getPlay()).toEqual(play);
  });

  it('says what to do when nothing moves', async () => {
    const { services } = await openBoard({ plays: [buildSetPlay()] });

    await pressButton('Play');

    expect(services.notifications.notices).toMatchObject([{ title: 'Nothing to play yet' }]);
  });
});
