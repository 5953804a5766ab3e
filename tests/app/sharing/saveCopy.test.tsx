import { act, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { buildSnapshot } from '@/tests/support/apiBuilders';
import { advanceTime, BUY_LABEL, fillField, pressButton } from '@/tests/support/appActions';
import { openBoard } from '@/tests/support/boardActions';
import { buildDrawing, buildPlay, buildScene } from '@/tests/support/builders';
import { renderApp } from '@/tests/support/renderApp';
import { COLLECTION_PUBLIC_ID, EDIT_SECRET, PUBLIC_ID } from '@/tests/support/sharingBuilders';

let mockLastUrl: string | null = null;
jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockLastUrl,
  clearInitialURL: () => (mockLastUrl = null),
  addEventListener: jest.fn(() => ({ remove: () => {} })),
}));

const PLAY_URL = `https://pindown.example/p/${PUBLIC_ID}`;
const COLLECTION_URL = `https://pindown.example/c/${COLLECTION_PUBLIC_ID}`;
const snapshot = buildSnapshot({ name: 'Elevator' });

/** Creates a server that holds `playSnapshot` as a play's link, and last in a collection's. */
function createServices(playSnapshot = snapshot) {
  const services = createFakeServices();
  const plays = [buildSnapshot({ name: 'Flex' }), playSnapshot];
  const collection = { version: playSnapshot.version, name: 'Riverside U14', plays };
  services.api.links
    .set(PUBLIC_ID, { kind: 'play', snapshot: playSnapshot, editSecret: EDIT_SECRET })
    .set(COLLECTION_PUBLIC_ID, {
      kind: 'collection',
      snapshot: collection,
      editSecret: EDIT_SECRET,
    });
  return services;
}

function buildSceneSnapshot(sceneCount: number, scene = buildScene()) {
  return {
    ...snapshot,
    scenes: Array.from({ length: sceneCount }, (_, order) => ({ ...scene, order })),
  };
}

async function pasteLink(text: string) {
  await pressButton('Add from a link');
  await fillField('Link or message', text);
  await pressButton('Open link');
}

async function receiveDeepLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  mockLastUrl = url;
  await act(async () => listener({ url }));
}

describe('Add from a link', () => {
  it('shows what a pasted message links to', async () => {
    await renderApp({ services: createServices() });

    await pasteLink(`For Saturday: ${PLAY_URL} 🏀`);

    expect(screen.getByRole('heading', { name: 'Elevator' })).toBeOnTheScreen();
  });

  it('adds nothing before the confirmation', async () => {
    const app = await renderApp({ services: createServices() });

    await pasteLink(PLAY_URL);

    expect(app.getState().plays).toEqual({});
  });

  it('adds an unshared play on confirmation', async () => {
    const app = await renderApp({ services: createServices() });
    await pasteLink(PLAY_URL);

    await pressButton('Add to my plays');

    expect(Object.values(app.getState().plays)).toMatchObject([
      { name: 'Elevator', publicId: null },
    ]);
  });

  it('numbers a copy whose name is taken', async () => {
    const app = await renderApp({
      services: createServices(),
      plays: [buildPlay({ name: 'Elevator' })],
    });
    await pressButton('Playbook options');
    await pasteLink(PLAY_URL);

    await pressButton('Add to my plays');

    expect(Object.values(app.getState().plays)[1].name).toBe('Elevator 2');
  });

  it('opens an added collection with its plays in order', async () => {
    await renderApp({ services: createServices() });
    await pasteLink(COLLECTION_URL);

    await pressButton('Add all 2');

    const [first, second] = screen.getAllByTestId('collection-play');
    expect(first).toHaveAccessibleName('Flex');
    expect(second).toHaveAccessibleName('Elevator');
  });

  it('says so when the text holds no link', async () => {
    await renderApp();

    await pasteLink('See you at training');

    expect(screen.getByRole('alert')).toHaveTextContent(/no Pindown link/);
  });

  it('opens the link on Try again after being offline', async () => {
    const { services } = await renderApp({ services: createServices() });
    services.api.failure = { kind: 'offline' };
    await pasteLink(PLAY_URL);
    services.api.failure = null;

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Elevator' })).toBeOnTheScreen();
  });
});

describe.each([
  ['a play', PLAY_URL, 'Add to my plays', 1],
  ['a collection', COLLECTION_URL, 'Add all 2', 2],
])('the link to %s', (_kind, url, addLabel, playCount) => {
  const longStroke = buildDrawing({ type: 'FREEHAND', points: Array(500).fill([20.25, 10.25]) });
  const denseScene = buildScene({ drawings: Array(200).fill(longStroke) });

  it.each([
    ['damaged', { ...snapshot, scenes: null }, 'This link is damaged'],
    ['from a newer version', { ...snapshot, version: 3 }, 'Update Pindown first'],
    ['over the scene limit', buildSceneSnapshot(51), 'Too large to add'],
    ['over the byte limit', buildSceneSnapshot(1, denseScene), 'Too large to add'],
  ])('is refused when it is %s', async (_problem, playSnapshot, expectedTitle) => {
    await renderApp({ services: createServices(playSnapshot) });

    await pasteLink(url);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it.each([
    ['notFound', /It was stopped/],
    ['offline', /No connection/],
  ] as const)('names the cause of the failure %s', async (kind, expectedText) => {
    const { services } = await renderApp();
    services.api.failure = { kind };

    await pasteLink(url);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('adds no play with two scenes without Pro', async () => {
    const app = await renderApp({ services: createServices(buildSceneSnapshot(2)) });
    await pasteLink(url);

    await pressButton(addLabel);

    expect(app.getState().plays).toEqual({});
  });

  it('adds a play with two scenes after a purchase', async () => {
    const app = await renderApp({ services: createServices(buildSceneSnapshot(2)) });
    await pasteLink(url);
    await pressButton(addLabel);

    await pressButton(BUY_LABEL);

    expect(Object.keys(app.getState().plays)).toHaveLength(playCount);
  });
});

describe('a deep link', () => {
  it('that launches the app shows its play', async () => {
    mockLastUrl = `pindown://p/${PUBLIC_ID}`;

    await renderApp({ services: createServices() });

    expect(screen.getByRole('heading', { name: 'Elevator' })).toBeOnTheScreen();
  });

  it('that launches the app has the Playbook behind it', async () => {
    mockLastUrl = `pindown://p/${PUBLIC_ID}`;
    await renderApp({ services: createServices() });

    await pressButton('Back');

    expect(screen.getByText('No plays yet')).toBeOnTheScreen();
  });

  it('is not opened again at the next launch', async () => {
    const app = await renderApp({ services: createServices() });
    await receiveDeepLink(`pindown://p/${PUBLIC_ID}`);

    await app.relaunchApp();

    expect(screen.getByText('No plays yet')).toBeOnTheScreen();
  });

  it('is not covered by a sheet that was open', async () => {
    await renderApp({ services: createServices(), plays: [buildPlay()] });
    await pressButton('New play');

    await receiveDeepLink(`pindown://p/${PUBLIC_ID}`);

    expect(screen.queryByText('Open board')).toBeNull();
  });

  it('is held until storage has loaded', async () => {
    const services = createServices();
    jest
      .spyOn(services.storage, 'getAllKeys')
      .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 1000, [])));
    await renderApp({ services });
    await receiveDeepLink(`pindown://c/${COLLECTION_PUBLIC_ID}`);

    await advanceTime(1000);

    expect(screen.getByRole('heading', { name: 'Riverside U14' })).toBeOnTheScreen();
  });

  it('that arrives on the Board opens its copy there for editing', async () => {
    const app = await openBoard({ services: createServices(), plays: [buildPlay()], isPro: true });
    await receiveDeepLink(`pindown://p/${PUBLIC_ID}`);
    await pressButton('Add to my plays');

    await pressButton('Add scene');

    const sceneCounts = Object.values(app.getState().plays).map((play) => play.scenes.length);
    expect(sceneCounts).toEqual([1, 2]);
  });
});
