import { initConnection } from 'expo-iap';
import { AppState } from 'react-native';

const QUERY_TIMEOUT_MS = 10_000;
const PROMPT_TIMEOUT_MS = 30_000;
const RETRY_DELAYS_MS = [500, 1500];

/**
 * Sends a request that shows no prompt. On Android, `initConnection` resolves before Google Play is
 * connected, and a request that fails meanwhile has no error code of its own, so all are retried.
 */
export function queryStore<T>(sendQuery: () => Promise<T>): Promise<T> {
  return applyForegroundTimeout(sendWithRetries(sendQuery), QUERY_TIMEOUT_MS);
}

/** Sends a request that opens a payment or sign-in sheet, once. */
export function promptStore<T>(sendRequest: () => Promise<T>): Promise<T> {
  return applyForegroundTimeout(connectAndSend(sendRequest), PROMPT_TIMEOUT_MS);
}

/** `initConnection` returns at once while the connection is open, and reopens a closed one. */
async function connectAndSend<T>(sendRequest: () => Promise<T>): Promise<T> {
  await initConnection();
  return sendRequest();
}

async function sendWithRetries<T>(sendQuery: () => Promise<T>): Promise<T> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await connectAndSend(sendQuery);
    } catch {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }
  return connectAndSend(sendQuery);
}

/**
 * Rejects once `request` has been pending for `timeoutMs` with the app active. The timer stops
 * while a store's sheet covers the app, since the user can take any length of time there.
 */
function applyForegroundTimeout<T>(request: Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const startTimer = (): ReturnType<typeof setTimeout> =>
      setTimeout(() => reject(new Error(`The store gave no answer in ${timeoutMs} ms`)), timeoutMs);

    let timer = startTimer();
    const subscription = AppState.addEventListener('change', (appState) => {
      clearTimeout(timer);
      if (appState === 'active') timer = startTimer();
    });
    void request.then(resolve, reject).finally(() => {
      clearTimeout(timer);
      subscription.remove();
    });
  });
}
