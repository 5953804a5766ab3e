// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import { App } from '@/app/App';
import { registerRootComponent } from 'expo';
import { use, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { createBrowserServices } from './browser/createBrowserServices';
import { suppressCourtClicks } from './browser/suppressCourtClicks';
import { createPhoneServices } from './createPhoneServices';

if (Platform.OS === 'web') suppressCourtClicks();
const servicesPromise = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();

function DevApp(): ReactElement {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(DevApp);
