import type { Services } from '@/services/services';

import { FakeApiClient } from './fakeApiClient';
import { FakeBilling } from './fakeBilling';
import { FakeCapture } from './fakeCapture';
import { FakeDevice } from './fakeDevice';
import { FakeNotifications } from './fakeNotifications';
import { FakeSecureStorage } from './fakeSecureStorage';
import { FakeSharing } from './fakeSharing';
import { FakeStorage } from './fakeStorage';

export interface FakeServices extends Services {
  api: FakeApiClient;
  billing: FakeBilling;
  storage: FakeStorage;
  secureStorage: FakeSecureStorage;
  sharing: FakeSharing;
  capture: FakeCapture;
  notifications: FakeNotifications;
  device: FakeDevice;
}

/** Creates in-memory services. None imports React Native, so they also run in plain Node. */
export function createFakeServices(): FakeServices {
  return {
    api: new FakeApiClient(),
    billing: new FakeBilling(),
    storage: new FakeStorage(),
    secureStorage: new FakeSecureStorage(),
    sharing: new FakeSharing(),
    capture: new FakeCapture(),
    notifications: new FakeNotifications(),
    device: new FakeDevice(),
    DatePicker: () => null,
  };
}
