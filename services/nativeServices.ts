import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { viewShotCapture } from './capture/viewShotCapture';
import { NativeDatePicker } from './datePicker/NativeDatePicker';
import { nativeDevice } from './device/nativeDevice';
import { toastNotifications } from './notifications/toastNotifications';
import type { Services } from './services';
import { nativeSharing } from './sharing/nativeSharing';

type PlatformServices = Omit<Services, 'api' | 'billing'>;

/** The services that the device itself provides. */
export const nativeServices: PlatformServices = {
  storage: AsyncStorage,
  secureStorage: SecureStore,
  sharing: nativeSharing,
  capture: viewShotCapture,
  notifications: toastNotifications,
  device: nativeDevice,
  DatePicker: NativeDatePicker,
};
