import type { ComponentType, ReactElement } from 'react';

import type { ApiClient } from './api/apiClient';
import type { Billing } from './billing/billing';
import type { Capture } from './capture/capture';
import type { Sharing } from './sharing/sharing';
import type { SecureStorage } from './storage/backupCodeStorage';
import type { KeyValueStorage } from './storage/keyValueStorage';

export interface DatePickerProps {
  value: Date;
  onChange: (value: Date) => void;
  /** Called when the picker closes itself, as the Android dialog does. */
  onClose: () => void;
}

/** The platform's date picker. It is shown for as long as it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;

export interface Device {
  playLightHaptic(): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  /** Returns the ISO 3166-1 alpha-2 code of the region in the device's settings. */
  getRegionCode(): string | null;
}

export interface Notice {
  kind: 'success' | 'info' | 'warning' | 'error';
  title: string;
  message?: string;
}

export interface Notifications {
  /** Wraps the app and renders its notices. */
  Root: ComponentType<{ children: ReactElement }>;
  showNotice(notice: Notice): void;
}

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
