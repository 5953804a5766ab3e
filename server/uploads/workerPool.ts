import path from 'node:path';

import { Piscina } from 'piscina';

import type { Result } from '@/domain/result';

import { HttpError } from '../http/httpError';

const IDLE_TIMEOUT_MS = 600_000;

/** An error loses its class and its own fields between threads, so a refusal is sent as data. */
type TaskResult<Output> = Result<Output, { statusCode: number; message: string }>;

/** Runs one module's tasks in order on a worker thread, so that a large body delays no link read. */
export class WorkerPool<Input, Output> {
  private readonly pool: Piscina<Input, TaskResult<Output>>;

  /** The default export of `fileName`, in this directory, comes from `createTaskHandler`. */
  constructor(fileName: string) {
    this.pool = new Piscina({
      filename: path.join(__dirname, fileName),
      execArgv: ['--require', 'tsx/cjs'],
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: IDLE_TIMEOUT_MS,
      // A thread that waits in `Atomics.wait` cannot collect the garbage of its last task.
      atomics: 'disabled',
    });
  }

  async runTask(input: Input): Promise<Output> {
    const result = await this.pool.run(input);
    if (!result.ok) throw new HttpError(result.failure.statusCode, result.failure.message);
    return result.value;
  }

  close(): Promise<void> {
    return this.pool.destroy();
  }
}

export function createTaskHandler<Input, Output>(
  runTask: (input: Input) => Promise<Output>,
): (input: Input) => Promise<TaskResult<Output>> {
  return async (input) => {
    try {
      return { ok: true, value: await runTask(input) };
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      return { ok: false, failure: { statusCode: error.statusCode, message: error.message } };
    }
  };
}
