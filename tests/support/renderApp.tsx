import { renderAsync, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Provider } from 'react-redux';

import { App } from '@/app/App';
import type { AppStore } from '@/store/store';

import { advanceTime, setAppState } from './appActions';
import { seedServices, type SeedOptions } from './seedServices';

function getStore(): AppStore {
  return screen.UNSAFE_getByType(Provider).props.store;
}

/** Launches the real App on fake services, and resolves once it has read its storage. */
export async function renderApp(options: SeedOptions = {}) {
  const services = await seedServices(options);
  let commitCount = 0;

  async function launchApp() {
    await renderAsync(
      <Profiler id="App" onRender={() => (commitCount += 1)}>
        <App services={services} />
      </Profiler>,
    );
    await advanceTime(0);
  }

  await launchApp();
  return {
    services,
    get store() {
      return getStore();
    },
    getState: () => getStore().getState(),
    /** The number of React commits since the first launch. */
    getCommitCount: () => commitCount,
    /** Sends the app to the background, ends it, and launches it again on the same services. */
    async relaunchApp() {
      await setAppState('background');
      await screen.unmountAsync();
      await launchApp();
    },
  };
}
