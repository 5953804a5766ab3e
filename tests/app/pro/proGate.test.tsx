import { act, fireEvent, screen } from '@testing-library/react-native';

import { addScene } from '@/domain/play/sceneEdits';
import { advanceTime, BUY_LABEL, pressButton, setAppState } from '@/tests/support/appActions';
import { openBoard, pressPlayOption } from '@/tests/support/boardActions';
import { buildPlay } from '@/tests/support/builders';

const play = buildPlay();

async function sendPicture() {
  await pressPlayOption('Send a file');
  await pressButton('Send picture');
}

describe('Add scene without Pro', () => {
  it('opens the Paywall', async () => {
    await openBoard({ plays: [play] });

    await pressButton('Add scene');

    expect(screen.getByRole('heading', { name: 'Pindown Pro' })).toBeOnTheScreen();
  });

  it('adds the scene after a purchase', async () => {
    const app = await openBoard({ plays: [play] });
    await pressButton('Add scene');

    await pressButton(BUY_LABEL);

    expect(app.getPlay().scenes).toHaveLength(2);
  });
});

describe('on a two-scene play without Pro', () => {
  async function duplicateFirstScene() {
    await pressButton('Scene 1');
    await pressButton('Duplicate scene');
  }

  it.each([
    ['Share', () => pressButton('Share')],
    ['Send picture', sendPicture],
    ['Duplicate play', () => pressPlayOption('Duplicate play')],
    ['Duplicate scene', duplicateFirstScene],
  ])('%s opens the Paywall', async (_label, runAction) => {
    await openBoard({ plays: [addScene(play, 0)] });

    await runAction();

    expect(screen.getByRole('heading', { name: 'Pindown Pro' })).toBeOnTheScreen();
  });
});

describe('after a purchase on the Paywall', () => {
  it('adds one scene when Add scene was tapped twice', async () => {
    const app = await openBoard({ plays: [play] });
    const addButton = screen.getByRole('button', { name: 'Add scene' });
    await act(async () => {
      fireEvent.press(addButton);
      fireEvent.press(addButton);
    });

    await pressButton(BUY_LABEL);

    expect(app.getPlay().scenes).toHaveLength(2);
  });

  it('shares the play', async () => {
    await openBoard({ plays: [play] });
    await pressButton('Share');

    await pressButton(BUY_LABEL);

    expect(screen.getByText('Link is up to date')).toBeOnTheScreen();
  });

  it('sends the file', async () => {
    const { services } = await openBoard({ plays: [play] });
    await sendPicture();

    await pressButton(BUY_LABEL);
    await advanceTime(100);

    expect(services.sharing.sharedFiles).toHaveLength(1);
  });
});

describe('after closing the Paywall', () => {
  it('adds no scene', async () => {
    const app = await openBoard({ plays: [play] });
    await pressButton('Add scene');

    await pressButton('Close');

    expect(app.getPlay().scenes).toHaveLength(1);
  });

  it('adds no scene when Pro is later bought for another action', async () => {
    const app = await openBoard({ plays: [play] });
    await pressButton('Add scene');
    await pressButton('Close');
    await pressButton('Share');

    await pressButton(BUY_LABEL);

    expect(app.getPlay().scenes).toHaveLength(1);
  });
});

describe('after a refund', () => {
  async function addSceneThenRefund() {
    const app = await openBoard({ plays: [play], isPro: true });
    await pressButton('Add scene');
    app.services.billing.refundPurchase();
    await setAppState('active');
  }

  it('a multi-scene play still plays', async () => {
    await addSceneThenRefund();

    await pressButton('Play');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('Add scene opens the Paywall', async () => {
    await addSceneThenRefund();

    await pressButton('Add scene');

    expect(screen.getByRole('heading', { name: 'Pindown Pro' })).toBeOnTheScreen();
  });
});
