// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import { App } from '@/app/App';
import { registerRootComponent } from 'expo';
import { use, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { createBrowserServices } from './browser/createBrowserServices';
import { createExpoGoServices } from './createExpoGoServices';

/**
 * After a touch, a browser clicks whatever is then under the pointer. On the court that is the
 * sheet which the touch has just opened. The native app gets no such click.
 */
function suppressCourtClicks(): void {
  document.addEventListener('touchend', (event) => {
    const { target } = event;
    const isOnCourt = target instanceof Element && target.closest('[data-testid="court"]');
    if (isOnCourt && event.cancelable) event.preventDefault();
  });
}

if (Platform.OS === 'web') suppressCourtClicks();
const servicesPromise = Platform.OS === 'web' ? createBrowserServices() : createExpoGoServices();

function DevApp(): ReactElement {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(DevApp);
