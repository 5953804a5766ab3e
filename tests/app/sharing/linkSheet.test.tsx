import { screen } from '@testing-library/react-native';

import { BUY_LABEL, pressButton, pressControl } from '@/tests/support/appActions';
import { openBoard, pressPlayOption } from '@/tests/support/boardActions';
import { buildToken } from '@/tests/support/builders';
import {
  buildPublishedPlay,
  buildPublishedSeed,
  getPublishedLabels,
  PUBLIC_ID,
} from '@/tests/support/sharingBuilders';

const PLAY_URL = `https://pindown.example/p/${PUBLIC_ID}`;
const play = buildPublishedPlay({ tokens: [buildToken({ label: 'Sam' })] });

async function openLinkSheet({ isPro }: { isPro: boolean }) {
  const app = await openBoard({ ...buildPublishedSeed(play), isPro });
  await pressPlayOption('Shared link');
  return app;
}

async function turnNamesOff() {
  await pressControl('switch', 'Show player names');
}

describe('after an edit', () => {
  async function openLinkSheetAfterEdit() {
    const app = await openBoard({ ...buildPublishedSeed(play), isPro: true });
    await pressButton('Add scene');
    await pressPlayOption('Shared link');
    return app;
  }

  it('opens without publishing', async () => {
    const { services } = await openLinkSheetAfterEdit();

    expect(services.api.plays.get(PUBLIC_ID)?.snapshot.scenes).toHaveLength(1);
  });

  it('says that the play was edited', async () => {
    await openLinkSheetAfterEdit();

    expect(screen.getByText('Edited since sharing')).toBeOnTheScreen();
  });

  it('brings the link up to date on Update link', async () => {
    await openLinkSheetAfterEdit();

    await pressButton('Update link');

    expect(screen.getByText('Link is up to date')).toBeOnTheScreen();
  });
});

describe('Show player names', () => {
  it('republishes without names when it is turned off', async () => {
    const { services } = await openLinkSheet({ isPro: true });

    await turnNamesOff();

    expect(getPublishedLabels(services.api)).toEqual(['']);
  });

  it('stays on when the request fails', async () => {
    const { services } = await openLinkSheet({ isPro: true });
    services.api.failure = { kind: 'offline' };

    await turnNamesOff();

    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('shows the failure in the sheet', async () => {
    const { services } = await openLinkSheet({ isPro: true });
    services.api.failure = { kind: 'offline' };

    await turnNamesOff();

    expect(screen.getByRole('alert')).toHaveTextContent(/Can't publish offline/);
  });
});

describe('after Pro has lapsed', () => {
  it('copies the link', async () => {
    const { services } = await openLinkSheet({ isPro: false });

    await pressButton('Copy link');

    expect(services.sharing.copiedTexts).toEqual([PLAY_URL]);
  });

  it("sends the play's name and link", async () => {
    const { services } = await openLinkSheet({ isPro: false });

    await pressButton('Send link');

    expect(services.sharing.sharedTexts).toEqual([`Horns\n${PLAY_URL}`]);
  });

  it.each([
    ['Stop sharing', false],
    ['Cancel', true],
  ])('Stop sharing answered with %s leaves the link online: %s', async (answer, isOnline) => {
    const { services } = await openLinkSheet({ isPro: false });
    await pressButton('Stop sharing');

    await pressButton(answer);

    expect(services.api.plays.has(PUBLIC_ID)).toBe(isOnline);
  });

  it('opens the Paywall on a change of Show player names', async () => {
    await openLinkSheet({ isPro: false });

    await turnNamesOff();

    expect(screen.getByRole('heading', { name: 'Pindown Pro' })).toBeOnTheScreen();
  });

  it('returns to the sheet with the change made after a purchase', async () => {
    await openLinkSheet({ isPro: false });
    await turnNamesOff();

    await pressButton(BUY_LABEL);

    expect(screen.getByRole('switch')).not.toBeChecked();
  });
});

describe('failures', () => {
  it('says that sharing cannot be stopped offline', async () => {
    const { services } = await openLinkSheet({ isPro: true });
    services.api.failure = { kind: 'offline' };
    await pressButton('Stop sharing');

    await pressButton('Stop sharing');

    expect(screen.getByRole('alert')).toHaveTextContent(/Can't stop sharing/);
  });

  it.each([
    ['Copy link', /Can't copy the link/],
    ['Send link', /Can't send the link/],
  ])('says so when %s fails', async (label, expectedText) => {
    const { services } = await openLinkSheet({ isPro: true });
    services.sharing.isFailing = true;

    await pressButton(label);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });
});
