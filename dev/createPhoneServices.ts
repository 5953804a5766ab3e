import { nativeServices } from '@/services/nativeServices';
import type { Services } from '@/services/services';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { DevSettings } from 'react-native';

import { createDevApiClient } from './createDevApiClient';
import { createDevBilling } from './createDevBilling';
import { seedSampleData } from './sampleData/seedSampleData';

async function resetStorage({ hasSampleData }: { hasSampleData: boolean }): Promise<void> {
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
  if (hasSampleData) await seedSampleData(AsyncStorage);
  DevSettings.reload();
}

/**
 * Creates the release's services, except for billing: Expo Go has no store.
 * `EXPO_PUBLIC_SAMPLE_DATA=1 npm run dev` fills an empty app with sample data.
 */
export async function createPhoneServices(): Promise<Services> {
  DevSettings.addMenuItem('Reset to sample data', () => resetStorage({ hasSampleData: true }));
  DevSettings.addMenuItem('Erase all data', () => resetStorage({ hasSampleData: false }));
  if (process.env.EXPO_PUBLIC_SAMPLE_DATA) await seedSampleData(AsyncStorage);

  const metroHostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return {
    ...nativeServices,
    api: createDevApiClient(metroHostname),
    billing: await createDevBilling(),
  };
}
