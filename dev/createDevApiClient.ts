import type { ApiClient } from '@/services/api/apiClient';
import { createHttpApiClient } from '@/services/api/httpApiClient';

/** Creates the real client for the API that `npm run dev` starts on the machine `hostname`. */
export function createDevApiClient(hostname: string): ApiClient {
  return createHttpApiClient(`http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`);
}
