import './preview.css';

import type { ApiClient } from '@/services/api/apiClient';
import type { Billing } from '@/services/billing/billing';
import type { Services } from '@/services/services';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDevApiClient, createDevBilling } from '@/dev/devServices';
import { ConflictingApiClient } from '@/dev/fakes/conflictingApiClient';
import { FakeApiClient } from '@/dev/fakes/fakeApiClient';
import { FakeDevice } from '@/dev/fakes/fakeDevice';
import { seedSampleData } from '@/dev/sampleData/seedSampleData';

import { BrowserDatePicker } from './BrowserDatePicker';
import { browserNotifications } from './browserNotifications';
import { browserSharing } from './browserSharing';
import { canvasCapture } from './canvasCapture';

function createApiClient(parameters: URLSearchParams): ApiClient {
  const mode = parameters.get('api');
  if (mode === null) return createDevApiClient(window.location.hostname);
  if (mode === 'conflict') return new ConflictingApiClient();

  const api = new FakeApiClient();
  if (mode === 'offline' || mode === 'timeout') api.failure = { kind: mode };
  return api;
}

async function createBilling(parameters: URLSearchParams): Promise<Billing> {
  const billing = await createDevBilling();
  if (parameters.has('pro')) billing.ownsPro = true;
  const mode = parameters.get('billing');
  if (mode === 'refuse') billing.purchaseFailureKind = 'refused';
  if (mode === 'cancel') billing.purchaseFailureKind = 'cancelled';
  if (mode === 'pending') billing.purchaseFailureKind = 'pending';
  if (mode === 'unreachable') billing.isReachable = false;
  return billing;
}

/** Creates the services of the browser preview. docs/development.md lists its URL parameters. */
export async function createBrowserServices(): Promise<Services> {
  const parameters = new URLSearchParams(window.location.search);
  if (parameters.has('sample') || process.env.EXPO_PUBLIC_SAMPLE_DATA) {
    await seedSampleData(AsyncStorage);
  }

  return {
    api: createApiClient(parameters),
    billing: await createBilling(parameters),
    storage: AsyncStorage,
    secureStorage: {
      getItemAsync: (key) => AsyncStorage.getItem(`secure/${key}`),
      setItemAsync: (key, value) => AsyncStorage.setItem(`secure/${key}`, value),
    },
    sharing: browserSharing,
    capture: canvasCapture,
    notifications: browserNotifications,
    device: new FakeDevice(),
    DatePicker: BrowserDatePicker,
  };
}
