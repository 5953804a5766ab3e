import { screen } from '@testing-library/react-native';

import { setDefence } from '@/domain/play/defenceEdits';
import { getCourtPoint } from '@/domain/starterPlays/courtPositions';
import {
  advanceTime,
  pressButton,
  pressControl,
  runAccessibilityAction,
} from '@/tests/support/appActions';
import { openBoard } from '@/tests/support/boardActions';
import { buildCollection } from '@/tests/support/builders';
import {
  drawInk,
  FRAME_MS,
  getDrawnToken,
  hasInk,
  openHuddle,
  tapHuddleCourt,
} from '@/tests/support/huddleActions';
import { renderApp } from '@/tests/support/renderApp';
import { buildPickAndRoll, buildPressBreak } from '@/tests/support/teachingPlays';

const play = setDefence(buildPickAndRoll(), 'man');
const SCENE_CAPTION =
  '5 sets a ball screen for 1, who dribbles to the right wing. Then 5 rolls to the basket.';
const JOB_OF_5 = 'Set a ball screen for 1. Then roll to the basket.';

it("shows the scene's caption and its note", async () => {
  await openHuddle(play);

  expect(screen.getByText(SCENE_CAPTION)).toBeOnTheScreen();
  expect(screen.getByText('Wait for the screen')).toBeOnTheScreen();
});

it('opens at the option and the scene that the Board shows', async () => {
  await openBoard({ plays: [play], isPro: true });
  await pressButton(/Corner/);

  await pressButton('Huddle');

  expect(screen.getByRole('radio', { name: 'Corner' })).toBeChecked();
  expect(screen.getByText('Scene 2 of 2')).toBeOnTheScreen();
});

it('shows a starter play without adding it to the library', async () => {
  const app = await renderApp();
  await pressControl('tab', 'Starter plays');
  await pressButton('Give-and-go');

  await pressButton('Huddle Give-and-go');

  expect(screen.getByRole('button', { name: 'Close Huddle' })).toBeOnTheScreen();
  expect(app.getState().plays).toEqual({});
});

it('keeps the screen awake', async () => {
  const { services } = await openHuddle(play);

  expect(services.device.isScreenKeptAwake).toBe(true);
});

it('lets the screen sleep once it is closed', async () => {
  const { services } = await openHuddle(play);

  await pressButton('Close Huddle');

  expect(services.device.isScreenKeptAwake).toBe(false);
});

it('hides the defence', async () => {
  await openHuddle(play);

  await pressButton('Hide the defence');

  expect(screen.queryByLabelText('Defender 1')).toBeNull();
});

it('mirrors the players', async () => {
  await openHuddle(play);

  await pressButton('Mirror the play');
  await advanceTime(FRAME_MS);

  expect(getDrawnToken('Attacker 5').position).toEqual(getCourtPoint('left elbow', 'FIVE'));
});

it('mirrors the caption', async () => {
  await openHuddle(play);

  await pressButton('Mirror the play');

  expect(screen.getByText(SCENE_CAPTION.replace('right', 'left'))).toBeOnTheScreen();
});

it.each([
  ['ink from a player', () => drawInk('top', 'left wing')],
  ['following', () => tapHuddleCourt('top')],
  ['mirroring', () => pressButton('Mirror the play')],
  ['hiding the defence', () => pressButton('Hide the defence')],
  ['choosing an option', () => pressControl('radio', 'Corner')],
  ['playing', () => pressButton('Play')],
])('stores nothing after %s', async (_name, performAction) => {
  const app = await openHuddle(play);
  const storedPlays = app.getState().plays;

  await performAction();
  await pressButton('Close Huddle');
  await app.relaunchApp();

  expect(app.getState().plays).toEqual(storedPlays);
});

describe('following', () => {
  it("shows a player's job after a tap on their chip", async () => {
    await openHuddle(play);

    await pressControl('radio', 'Follow 5');

    expect(screen.getByText(JOB_OF_5)).toBeOnTheScreen();
  });

  it("shows a player's job after a tap on their token", async () => {
    await openHuddle(play);

    await tapHuddleCourt('right elbow');

    expect(screen.getByText(JOB_OF_5)).toBeOnTheScreen();
  });

  it("shows a defender's job after a screen reader activates their token", async () => {
    await openHuddle(play);

    await runAccessibilityAction('Defender 2', 'activate');

    expect(screen.getByText('Guard 2.')).toBeOnTheScreen();
  });

  it('dims only the other players', async () => {
    await openHuddle(play);

    await tapHuddleCourt('right elbow');
    await advanceTime(FRAME_MS);

    expect(getDrawnToken('Attacker 5').opacity).toBe(1);
    expect(getDrawnToken('Attacker 1').opacity).toBeLessThan(0.5);
  });

  it('stops after a tap on open floor', async () => {
    await openHuddle(play);
    await pressControl('radio', 'Follow 5');

    await tapHuddleCourt('left wing');

    expect(screen.getByText(SCENE_CAPTION)).toBeOnTheScreen();
  });

  it('stops when the followed defender is hidden', async () => {
    await openHuddle(play);
    await pressControl('radio', 'Follow x2');

    await pressButton('Hide the defence');

    expect(screen.getByText(SCENE_CAPTION)).toBeOnTheScreen();
  });
});

describe('ink', () => {
  it('pauses playback', async () => {
    await openHuddle(play);
    await pressButton('Play');
    await advanceTime(600);

    await drawInk('top', 'left wing');
    const { position } = getDrawnToken('Attacker 5');
    await advanceTime(1000);

    expect(getDrawnToken('Attacker 5').position).toEqual(position);
  });

  it('stays on the frame that it paused', async () => {
    await openHuddle(play);
    await pressButton('Play');
    await advanceTime(600);

    await drawInk('top', 'left wing');
    await advanceTime(1000);

    expect(hasInk()).toBe(true);
  });

  it.each(['Clear ink', 'Next action', 'Play', 'Mirror the play'])(
    'clears on %s',
    async (buttonName) => {
      await openHuddle(play);
      await drawInk('top', 'left wing');

      await pressButton(buttonName);
      await advanceTime(200);

      expect(hasInk()).toBe(false);
    },
  );
});

describe('a collection', () => {
  async function openCollectionHuddle() {
    const plays = [play, buildPressBreak()];
    const collection = buildCollection(plays);
    await renderApp({ plays, collections: [collection] });
    await pressControl('tab', 'Collections');
    await pressButton(`Huddle ${collection.name}`);
  }

  it('shows another play after one tap', async () => {
    await openCollectionHuddle();

    await pressControl('radio', 'Press break');

    expect(screen.getByText(/4 inbounds to 1/)).toBeOnTheScreen();
  });

  it('keeps following the same number in another play', async () => {
    await openCollectionHuddle();
    await pressControl('radio', 'Follow 4');

    await pressControl('radio', 'Press break');

    expect(screen.getByText('Inbound to 1.')).toBeOnTheScreen();
  });
});
