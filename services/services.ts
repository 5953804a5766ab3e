import type { ApiClient } from './api/apiClient';
import type { Billing } from './billing/billing';
import type { Capture } from './capture/capture';
import type { DatePicker } from './datePicker/datePicker';
import type { Device } from './device/device';
import type { Notifications } from './notifications/notifications';
import type { Sharing } from './sharing/sharing';
import type { SecureStorage } from './storage/backupCodeStorage';
import type { KeyValueStorage } from './storage/keyValueStorage';

/** Every outside dependency of the app. The entry point creates them. */
export interface Services {
  api: ApiClient;
  billing: Billing;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  sharing: Sharing;
  capture: Capture;
  notifications: Notifications;
  device: Device;
  DatePicker: DatePicker;
}
