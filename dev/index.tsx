// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import { App } from '@/app/App';
import { registerRootComponent } from 'expo';
import { use, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { createBrowserServices } from './browser/createBrowserServices';
import { createPhoneServices } from './createPhoneServices';

const servicesPromise = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();

function DevApp(): ReactElement {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(DevApp);
