import path from 'node:path';
import { Worker } from 'node:worker_threads';

import type { Upload, UploadResult, UploadTarget } from './encodeUpload';
import { HttpError } from '../http/httpError';

interface PendingUpload {
  resolve(result: UploadResult): void;
  reject(error: Error): void;
}

/** Runs `encodeUpload` on a worker thread, so that parsing a large body delays no link read. */
export class UploadEncoder {
  private worker: Worker | null = null;
  /** The worker answers in the order of the uploads. */
  private readonly pendingUploads: PendingUpload[] = [];

  /** Returns the gzipped JSON to store, or throws a 400 or 413. */
  async encode(target: UploadTarget, body: unknown): Promise<Uint8Array> {
    if (!Buffer.isBuffer(body)) throw new HttpError(400, 'body: Required');

    const result = await new Promise<UploadResult>((resolve, reject) => {
      this.worker ??= this.startWorker();
      this.worker.postMessage({ target, body } satisfies Upload);
      this.pendingUploads.push({ resolve, reject });
    });
    if (!result.ok) throw new HttpError(result.statusCode, result.message);
    return result.gzippedJson;
  }

  async close(): Promise<void> {
    await this.worker?.terminate();
  }

  private startWorker(): Worker {
    const workerPath = path.join(__dirname, 'uploadWorker.ts');
    const worker = new Worker(workerPath, { execArgv: ['--require', 'tsx/cjs'] });
    worker.on('message', (result: UploadResult) => this.pendingUploads.shift()?.resolve(result));
    // An error ends the worker, so the next upload starts a new one.
    worker.on('error', (error) => {
      this.worker = null;
      for (const upload of this.pendingUploads.splice(0)) upload.reject(error);
    });
    return worker;
  }
}
