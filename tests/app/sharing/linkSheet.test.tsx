import { screen } from '@testing-library/react-native';

import { advanceTime, BUY_LABEL, pressButton, pressControl } from '@/tests/support/appActions';
import { openBoard, pressPlayOption } from '@/tests/support/boardActions';
import { buildToken } from '@/tests/support/builders';
import {
  buildPublishedCollectionSeed,
  buildPublishedPlay,
  listPublishedPlays,
  buildPublishedSeed,
  getPublishedLabels,
  PUBLIC_ID,
} from '@/tests/support/sharingBuilders';

const PLAY_URL = `https://pindown.example/p/${PUBLIC_ID}`;
const TIMEOUT = { ok: false, failure: { kind: 'timeout' } } as const;
const play = buildPublishedPlay({ tokens: [buildToken({ label: 'Sam' })] });

async function openLinkSheet({ isPro }: { isPro: boolean }) {
  const app = await openBoard({ ...buildPublishedSeed(play), isPro });
  await pressPlayOption('Shared link');
  return app;
}

async function toggleNames() {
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

    expect(services.api.links.get(PUBLIC_ID)?.snapshot.scenes).toHaveLength(1);
  });

  it('says that the link differs', async () => {
    await openLinkSheetAfterEdit();

    expect(screen.getByText('Differs from this phone')).toBeOnTheScreen();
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

    await toggleNames();

    expect(getPublishedLabels(services.api)).toEqual(['']);
  });

  it('stays on when the upload fails', async () => {
    const { services } = await openLinkSheet({ isPro: true });
    jest.spyOn(services.api, 'updateLink').mockResolvedValue(TIMEOUT);

    await toggleNames();

    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('reports a failure that comes after the sheet has closed', async () => {
    const { services } = await openLinkSheet({ isPro: true });
    jest
      .spyOn(services.api, 'updateLink')
      .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 10_000, TIMEOUT)));
    await toggleNames();
    await pressButton('Close');

    await advanceTime(10_000);

    expect(services.notifications.notices).toMatchObject([{ title: "Can't hide the names" }]);
  });
});

describe('a link that cannot be downloaded', () => {
  async function openLinkSheetOffline() {
    const app = await openBoard(buildPublishedSeed(play));
    app.services.api.failure = { kind: 'offline' };
    await pressPlayOption('Shared link');
    return app;
  }

  it('is said to be unchecked', async () => {
    await openLinkSheetOffline();

    expect(screen.getByText("Can't check the link")).toBeOnTheScreen();
  });

  it('has no names switch', async () => {
    await openLinkSheetOffline();

    expect(screen.queryByRole('switch', { name: 'Show player names' })).toBeNull();
  });

  it('is downloaded on Check again', async () => {
    const { services } = await openLinkSheetOffline();
    services.api.failure = null;

    await pressButton('Check again');

    expect(screen.getByText('Link is up to date')).toBeOnTheScreen();
  });
});

describe('a link that another device stopped', () => {
  async function openStoppedLink() {
    const { services } = await openBoard({
      ...buildPublishedSeed(buildPublishedPlay()),
      isPro: true,
    });
    services.api.links.clear();
    await pressPlayOption('Shared link');
  }

  it('is said to be stopped', async () => {
    await openStoppedLink();

    expect(screen.getByText('This link was stopped')).toBeOnTheScreen();
  });

  it('is replaced on Share again', async () => {
    await openStoppedLink();

    await pressButton('Share again');

    expect(screen.getByText('Link is up to date')).toBeOnTheScreen();
  });
});

describe('a play that a collection link also shows', () => {
  async function openPlayLink() {
    const app = await openBoard(buildPublishedCollectionSeed(play));
    await pressPlayOption('Shared link');
    return app;
  }

  it('names that link when the names are hidden', async () => {
    await openPlayLink();

    await toggleNames();

    expect(screen.getByText(/“Zone offence” still shows this play with names/)).toBeOnTheScreen();
  });

  it('has its names hidden there too on request, without Pro', async () => {
    const { services } = await openPlayLink();
    await toggleNames();

    await pressButton('Hide names');

    expect(getPublishedLabels(services.api)).toEqual(['', '']);
  });

  it('keeps the offer open when that update fails', async () => {
    const { services } = await openPlayLink();
    await toggleNames();
    services.api.failure = { kind: 'offline' };

    await pressButton('Hide names');

    expect(screen.getByRole('button', { name: 'Hide names' })).toBeEnabled();
  });

  it('is removed from it on request when its sharing stops', async () => {
    const { services } = await openPlayLink();
    await pressButton('Stop sharing');
    await pressButton('Stop sharing');

    await pressButton('Remove');

    expect(listPublishedPlays(services.api)).toEqual([]);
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

    expect(services.api.links.has(PUBLIC_ID)).toBe(isOnline);
  });

  it('hides the names', async () => {
    await openLinkSheet({ isPro: false });

    await toggleNames();

    expect(screen.getByText('The link shows numbers only')).toBeOnTheScreen();
  });

  it('opens the Paywall to show the names again', async () => {
    await openLinkSheet({ isPro: false });
    await toggleNames();

    await toggleNames();

    expect(screen.getByRole('heading', { name: 'Pindown Pro' })).toBeOnTheScreen();
  });

  it('returns to the sheet with the names shown after a purchase', async () => {
    await openLinkSheet({ isPro: false });
    await toggleNames();
    await toggleNames();

    await pressButton(BUY_LABEL);

    expect(screen.getByRole('switch')).toBeChecked();
  });
});

describe('failures', () => {
  it('says that sharing cannot be stopped offline', async () => {
    const { services } = await openLinkSheet({ isPro: true });
    services.api.failure = { kind: 'offline' };
    await pressButton('Stop sharing');

    await pressButton('Stop sharing');

    expect(services.notifications.notices).toMatchObject([{ title: "Can't stop sharing yet" }]);
  });

  it.each([
    ['Copy link', "Can't copy the link"],
    ['Send link', "Can't send the link"],
  ])('says so when %s fails', async (label, expectedText) => {
    const { services } = await openLinkSheet({ isPro: true });
    services.sharing.isFailing = true;

    await pressButton(label);

    expect(services.notifications.notices).toMatchObject([{ title: expectedText }]);
  });
});
