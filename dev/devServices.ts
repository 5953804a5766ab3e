import type { ApiClient } from '@/services/api/apiClient';
import { createHttpApiClient } from '@/services/api/httpApiClient';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { FakeBilling } from './fakes/fakeBilling';

const OWNS_PRO_KEY = 'fakeStore/ownsPro';

/** Creates a fake store that, like a real one, persists a purchase across launches. */
export async function createDevBilling(): Promise<FakeBilling> {
  const billing = new FakeBilling({ ownsPro: (await AsyncStorage.getItem(OWNS_PRO_KEY)) !== null });
  billing.subscribeToPurchases(() => void AsyncStorage.setItem(OWNS_PRO_KEY, 'true'));
  return billing;
}

/** Creates the real client for the API that `npm run dev` starts on the machine `hostname`. */
export function createDevApiClient(hostname: string): ApiClient {
  return createHttpApiClient(`http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`);
}
