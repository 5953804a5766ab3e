import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as tokenShapes from '@/domain/diagram/tokenShapes';
import { buildTimeline } from '@/domain/playback/buildTimeline';
import { END_HOLD_MS } from '@/domain/playback/clock';
import { listBoundaries } from '@/domain/playback/timePoints';
import { getCourtPoint } from '@/domain/starterPlays/courtPositions';
import { advanceTime, pressButton, pressControl } from '@/tests/support/appActions';
import { FRAME_MS, getDrawnToken, openHuddle } from '@/tests/support/huddleActions';
import { buildPickAndRoll } from '@/tests/support/teachingPlays';

const play = buildPickAndRoll();
const timeline = buildTimeline(play);

/** One `act` for each frame, because React batches the commits within one. */
async function playFrames(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_MS) {
    await advanceTime(FRAME_MS);
  }
}

afterEach(() => jest.restoreAllMocks());

it('moves the players to the end of the play', async () => {
  await openHuddle(play);

  await pressButton('Play');
  await advanceTime(timeline.durationMs);

  expect(getDrawnToken('Attacker 5').position).toEqual(
    getCourtPoint('right of the basket', 'FIVE'),
  );
});

it('offers Play again at the end', async () => {
  await openHuddle(play);

  await pressButton('Play');
  await advanceTime(timeline.durationMs + END_HOLD_MS + 200);

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

it('starts again with Loop on', async () => {
  await openHuddle(play);
  await pressControl('switch', 'Loop');

  await pressButton('Play');
  await advanceTime(timeline.durationMs + END_HOLD_MS + 200);

  expect(screen.getByText('Scene 1 of 2')).toBeOnTheScreen();
});

it('reaches the second scene in half the time at 2×', async () => {
  await openHuddle(play);
  await pressButton('Speed 1×');

  await pressButton('Play');
  await advanceTime(timeline.scenes[1].startMs / 2 + 100);

  expect(screen.getByText('Scene 2 of 2')).toBeOnTheScreen();
});

it('commits only at action and scene boundaries', async () => {
  const app = await openHuddle(play);
  await pressButton('Play');
  await playFrames(500);
  const commitCount = app.getCommitCount();

  await playFrames(timeline.durationMs - 500);

  expect(app.getCommitCount() - commitCount).toBeLessThan(listBoundaries(timeline).length);
});

it('renders no token again while it moves', async () => {
  await openHuddle(play);
  const buildTokenShapes = jest.spyOn(tokenShapes, 'buildTokenShapes');

  await pressButton('Play');
  await playFrames(timeline.durationMs);

  expect(buildTokenShapes).not.toHaveBeenCalled();
});

it('plays one action on Next, and waits', async () => {
  await openHuddle(play);

  await pressButton('Next action');
  await advanceTime(timeline.durationMs);

  expect(getDrawnToken('Attacker 5').position).not.toEqual(getCourtPoint('right elbow', 'FIVE'));
  expect(getDrawnToken('Attacker 1').position).toEqual(getCourtPoint('top', 'FIVE'));
});

it('goes to the tapped point of the scrubber', async () => {
  await openHuddle(play);
  await fireEventAsync(screen.getByLabelText('Position in the play'), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });

  await act(async () => fireGestureHandler(getByGestureTestId('scrubber-tap'), [{ x: 150 }]));
  await advanceTime(FRAME_MS);

  expect(getDrawnToken('Attacker 1').position).toEqual(getCourtPoint('right wing', 'FIVE'));
});

it('plays the chosen option', async () => {
  await openHuddle(play);
  await pressButton('Play');
  await advanceTime(timeline.durationMs);

  await pressControl('radio', 'Corner');

  expect(screen.getByText('1 passes to 3, who shoots a three.')).toBeOnTheScreen();
});

describe('with a screen reader', () => {
  function recordAnnouncements() {
    const announcements: string[] = [];
    jest
      .mocked(AccessibilityInfo.announceForAccessibility)
      .mockImplementation((text) => announcements.push(text));
    return announcements;
  }

  it('announces each action on Next', async () => {
    await openHuddle(play);
    const announcements = recordAnnouncements();

    for (let pressCount = 0; pressCount < 6; pressCount += 1) await pressButton('Next action');

    expect(announcements).toEqual([
      '5 sets a ball screen for 1.',
      '1 dribbles to the right wing.',
      '5 rolls to the basket.',
      '1 passes to 5.',
      '5 shoots a lay-up.',
      'End of the play.',
    ]);
  });

  it('steps by action on a swipe on the scrubber', async () => {
    await openHuddle(play);
    const announcements = recordAnnouncements();

    await fireEventAsync(screen.getByLabelText('Position in the play'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(announcements).toEqual(['5 sets a ball screen for 1.']);
  });
});
