import type { Paper } from '@/domain/pdf/paper';
import { nativeServices } from '@/services/nativeServices';
import type { Services } from '@/services/services';
import { getPrintOptions } from '@/services/sharing/nativeSharing';
import type { FileContent } from '@/services/sharing/sharing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { printToFileAsync } from 'expo-print';
import { DevSettings } from 'react-native';

import { createDevApiClient, createDevBilling } from './devServices';
import { seedSampleData } from './sampleData/seedSampleData';

async function resetStorage({ hasSampleData }: { hasSampleData: boolean }): Promise<void> {
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
  if (hasSampleData) await seedSampleData(AsyncStorage);
  DevSettings.reload();
}

/**
 * On Android, expo-print writes to the React context's cache, and Expo Go lets a project move only
 * the files in its own scoped directories. A release must not do this: a PDF can be 60 MB.
 */
async function printPdfAsBase64(html: string, paper: Paper): Promise<FileContent> {
  const { base64 = '' } = await printToFileAsync({ ...getPrintOptions(html, paper), base64: true });
  return { base64 };
}

/**
 * Creates the release's services, except for what Expo Go lacks: a store, and printed files.
 * `EXPO_PUBLIC_SAMPLE_DATA=1 npm run dev` fills an empty app with sample data.
 */
export async function createExpoGoServices(): Promise<Services> {
  DevSettings.addMenuItem('Reset to sample data', () => resetStorage({ hasSampleData: true }));
  DevSettings.addMenuItem('Erase all data', () => resetStorage({ hasSampleData: false }));
  if (process.env.EXPO_PUBLIC_SAMPLE_DATA) await seedSampleData(AsyncStorage);

  const metroHostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return {
    ...nativeServices,
    sharing: { ...nativeServices.sharing, printPdf: printPdfAsBase64 },
    api: createDevApiClient(metroHostname),
    billing: await createDevBilling(),
  };
}
