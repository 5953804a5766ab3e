import type { Notice, Notifications, Services } from '@/services/services';
import { Fragment } from 'react';

import { FakeApiClient } from './fakeApiClient';
import { FakeBilling } from './fakeBilling';
import { FakeCapture } from './fakeCapture';
import { FakeDevice } from './fakeDevice';
import { FakeSecureStorage } from './fakeSecureStorage';
import { FakeSharing } from './fakeSharing';
import { FakeStorage } from './fakeStorage';

/** Records the notices and renders none. */
class FakeNotifications implements Notifications {
  readonly Root = Fragment;
  readonly notices: Notice[] = [];

  readonly showNotice = (notice: Notice): void => {
    this.notices.push(notice);
  };
}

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
