import axios from 'axios';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createHttpApiClient } from '@/services/api/httpApiClient';
import { buildBackupCode, buildBackupDocument } from '@/tests/support/apiBuilders';

const MEGABIT_BYTES = 125_000;
const api = createHttpApiClient('https://pindown.example');
const uploadBackup = () =>
  api.uploadBackup(buildBackupCode(), buildBackupDocument(), { kind: 'create' });
const downloadBackup = () => api.downloadBackup(buildBackupCode());

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

/** Starts a request that axios never answers, and returns the configuration that axios received. */
async function startTransfer(sendRequest: () => Promise<unknown>) {
  const request = vi.spyOn(axios, 'request').mockReturnValue(new Promise(() => {}));
  void sendRequest();
  await vi.advanceTimersByTimeAsync(0);
  return request.mock.calls[0][0];
}

function transferMegabitPerSecond(reportProgress, secondCount: number) {
  for (let second = 1; second <= secondCount; second += 1) {
    vi.advanceTimersByTime(1000);
    reportProgress({ loaded: second * MEGABIT_BYTES });
  }
}

describe.each([
  ['an upload', uploadBackup, 'onUploadProgress'],
  ['a download', downloadBackup, 'onDownloadProgress'],
])('%s', (_description, sendRequest, listenerName) => {
  it('times out after 10 s without progress', async () => {
    const config = await startTransfer(sendRequest);

    vi.advanceTimersByTime(10_000);

    expect(config.signal.aborted).toBe(true);
  });

  it('continues for as long as it makes progress', async () => {
    const config = await startTransfer(sendRequest);

    transferMegabitPerSecond(config[listenerName], 299);

    expect(config.signal.aborted).toBe(false);
  });

  it('times out after 5 minutes', async () => {
    const config = await startTransfer(sendRequest);

    transferMegabitPerSecond(config[listenerName], 300);

    expect(config.signal.aborted).toBe(true);
  });
});

it("waits for an upload that the socket's buffer accepted all at once", async () => {
  const config = await startTransfer(uploadBackup);

  config.onUploadProgress({ loaded: 15 * MEGABIT_BYTES });
  vi.advanceTimersByTime(15_000);

  expect(config.signal.aborted).toBe(false);
});
