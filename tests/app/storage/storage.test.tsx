import { act, screen } from '@testing-library/react-native';

import { readStoredData } from '@/services/storage/readStoredData';
import { playAdded } from '@/store/plays/playsSlice';
import { advanceTime, pressButton, setAppState } from '@/tests/support/appActions';
import { buildPlay } from '@/tests/support/builders';
import { renderApp } from '@/tests/support/renderApp';
import { seedServices } from '@/tests/support/seedServices';

const play = buildPlay();

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

it('saves a change when the app goes to the background inside the 500 ms', async () => {
  const app = await renderApp();
  await act(async () => app.store.dispatch(playAdded(play)));
  await advanceTime(100);

  await setAppState('background');

  const { library } = await readStoredData(app.services.storage);
  expect(library.plays).toEqual({ [play.id]: play });
});

describe('a failed read', () => {
  async function renderAppWithFailingReads() {
    const services = await seedServices({ plays: [play] });
    services.storage.failReads();
    return renderApp({ services });
  }

  it('shows an error in place of the tabs', async () => {
    await renderAppWithFailingReads();

    expect(screen.getByText("Can't open your playbook")).toBeOnTheScreen();
    expect(screen.queryByTestId('tab-Playbook')).toBeNull();
  });

  it('loads the library on Retry', async () => {
    const app = await renderAppWithFailingReads();
    app.services.storage.clearFailures();

    await pressButton('Retry');

    expect(app.getState().plays).toEqual({ [play.id]: play });
  });
});

describe('a failed write', () => {
  async function failToSavePlay() {
    const app = await renderApp();
    app.services.storage.failWrites();
    await act(async () => app.store.dispatch(playAdded(play)));
    await advanceTime(500);
    return app;
  }

  it('stays on screen', async () => {
    await failToSavePlay();

    await advanceTime(30_000);

    expect(screen.getByText('Changes not saved')).toBeOnTheScreen();
  });

  it('leaves the screen when Retry succeeds', async () => {
    const app = await failToSavePlay();
    app.services.storage.clearFailures();

    await pressButton('Retry');

    expect(screen.queryByText('Changes not saved')).toBeNull();
  });
});

describe('an unreadable record', () => {
  async function renderAppWithRecord(text: string) {
    const services = await seedServices({ plays: [play, buildPlay()] });
    services.storage.values.set(services.storage.getRecordKey(play.id), text);
    return renderApp({ services });
  }

  it.each([
    ['{', /Can't open 1 play.*damaged/],
    ['{"version":3}', /Can't open 1 play.*newer version/],
  ])('with the text %s is reported with its cause', async (text, message) => {
    await renderAppWithRecord(text);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('is no longer reported after Dismiss', async () => {
    await renderAppWithRecord('{');

    await pressButton('Dismiss');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
