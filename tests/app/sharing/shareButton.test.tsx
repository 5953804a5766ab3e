import { screen } from '@testing-library/react-native';

import { pressButton } from '@/tests/support/appActions';
import { openBoard } from '@/tests/support/boardActions';
import { buildPlay, buildToken } from '@/tests/support/builders';
import {
  buildPublishedPlay,
  buildPublishedSeed,
  getPublishedLabels,
  PUBLIC_ID,
} from '@/tests/support/sharingBuilders';

describe('Share', () => {
  const play = buildPlay();

  it('opens the sheet with the link of the published play', async () => {
    const { services } = await openBoard({ plays: [play], isPro: true });

    await pressButton('Share');

    const [publicId] = services.api.links.keys();
    expect(screen.getByText(`pindown.example/p/${publicId}`)).toBeOnTheScreen();
  });

  it('cannot be pressed again during the request', async () => {
    const { services } = await openBoard({ plays: [play], isPro: true });
    jest.spyOn(services.api, 'createLink').mockReturnValue(new Promise(() => {}));

    await pressButton('Share');

    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });

  it.each([
    ['timeout', /too slow/],
    ['tooLarge', /up to 1 MB/],
    ['unauthorized', /Stop sharing, then share again/],
  ] as const)('names the cause of the failure %s', async (kind, messagePattern) => {
    const { services } = await openBoard({ plays: [play], isPro: true });
    services.api.failure = { kind };

    await pressButton('Share');

    expect(services.notifications.notices).toEqual([
      { kind: 'error', title: "Can't publish", message: expect.stringMatching(messagePattern) },
    ]);
  });
});

describe('Share in airplane mode', () => {
  async function sharePlayOffline() {
    const app = await openBoard({ plays: [buildPlay()], isPro: true });
    app.services.api.failure = { kind: 'offline' };
    await pressButton('Share');
    return app;
  }

  it(`says "Can't publish offline"`, async () => {
    const { services } = await sharePlayOffline();

    expect(services.notifications.notices).toMatchObject([{ title: "Can't publish offline" }]);
  });

  it('leaves the play editable', async () => {
    const app = await sharePlayOffline();

    await pressButton('Add scene');

    expect(app.getPlay().scenes).toHaveLength(2);
  });
});

describe('Share on a play with player names', () => {
  const play = buildPlay({ tokens: [buildToken({ label: 'Sam' })] });

  it.each([
    ['Show names', ['Sam']],
    ['Numbers only', ['']],
    ['Cancel', []],
  ])('answered with %s uploads the labels %j', async (answer, expectedLabels) => {
    const { services } = await openBoard({ plays: [play], isPro: true });
    await pressButton('Share');

    await pressButton(answer);

    expect(getPublishedLabels(services.api)).toEqual(expectedLabels);
  });

  it('asks about names only once', async () => {
    await openBoard({ plays: [play], isPro: true });
    await pressButton('Share');
    await pressButton('Numbers only');
    await pressButton('Close');

    await pressButton('Share');

    expect(screen.getByRole('heading', { name: 'Share play' })).toBeOnTheScreen();
  });
});

describe('Share on a published play', () => {
  const play = buildPublishedPlay();

  it('uploads an edit to the same link', async () => {
    const { services } = await openBoard({ ...buildPublishedSeed(play), isPro: true });
    await pressButton('Add scene');

    await pressButton('Share');

    expect(services.api.links.get(PUBLIC_ID)?.snapshot.scenes).toHaveLength(2);
  });

  it('still offers the link when offline', async () => {
    const { services } = await openBoard({ ...buildPublishedSeed(play), isPro: true });
    services.api.failure = { kind: 'offline' };

    await pressButton('Share');

    expect(screen.getByRole('button', { name: 'Copy link' })).toBeOnTheScreen();
  });

  it('says that the link was replaced after asking about names again', async () => {
    const namedPlay = buildPublishedPlay({ tokens: [buildToken({ label: 'Sam' })] });
    const { services } = await openBoard({ ...buildPublishedSeed(namedPlay), isPro: true });
    services.api.links.clear();
    await pressButton('Share');

    await pressButton('Numbers only');

    expect(screen.getByRole('alert')).toHaveTextContent(/This play has a new link/);
  });

  it('says so when the link had to be replaced', async () => {
    const { services } = await openBoard({ ...buildPublishedSeed(play), isPro: true });
    services.api.links.clear();

    await pressButton('Share');

    expect(screen.getByRole('alert')).toHaveTextContent(/This play has a new link/);
  });
});

describe('Undo on the Board', () => {
  it('keeps a play published that was shared after the edit', async () => {
    const play = buildPlay();
    const app = await openBoard({ plays: [play], isPro: true });
    await pressButton('Add scene');
    await pressButton('Share');
    await pressButton('Close');

    await pressButton('Undo');

    const [publicId] = app.services.api.links.keys();
    expect(app.getPlay()).toMatchObject({ scenes: play.scenes, publicId });
  });

  it('keeps a play unpublished whose sharing was stopped after the edit', async () => {
    const play = buildPublishedPlay();
    const app = await openBoard({ ...buildPublishedSeed(play), isPro: true });
    await pressButton('Add scene');
    await pressButton('Share');
    await pressButton('Stop sharing');
    await pressButton('Stop sharing');

    await pressButton('Undo');

    expect(app.getPlay()).toMatchObject({ scenes: play.scenes, publicId: null });
  });
});
