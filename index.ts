// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { z } from 'zod';

import { App } from '@/app/App';
import { createHttpApiClient } from '@/services/api/httpApiClient';
import { createStoreBilling } from '@/services/billing/storeBilling';
import { nativeServices } from '@/services/nativeServices';
import type { Services } from '@/services/services';

const { apiBaseUrl } = z.object({ apiBaseUrl: z.string() }).parse(Constants.expoConfig?.extra);

const services: Services = {
  ...nativeServices,
  api: createHttpApiClient(apiBaseUrl),
  billing: createStoreBilling(),
};

registerRootComponent(() => createElement(App, { services }));
