import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

export interface ServerProcess {
  url: string;
  /** Sends SIGTERM and resolves with the exit code. */
  stop(): Promise<number | null>;
}

/**
 * Runs a server script in its own process, on a free loopback port. Resolves when the script prints
 * its URL, and rejects with its standard error if it exits first.
 */
export async function startServerProcess(
  scriptPath: string,
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', scriptPath], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...environment },
  });
  const exitEvent = once(child, 'exit');
  const errorOutput = text(child.stderr);

  const url = await readPrintedUrl(child.stdout);
  if (!url) throw new Error(await errorOutput);
  // Discards the request log, which would otherwise fill the pipe and block the server.
  child.stdout.resume();

  return {
    url,
    async stop(): Promise<number | null> {
      child.kill('SIGTERM');
      await exitEvent;
      return child.exitCode;
    },
  };
}

async function readPrintedUrl(output: NodeJS.ReadableStream): Promise<string | undefined> {
  const lines = createInterface(output);
  for await (const line of lines) {
    const url = /http:\/\/127\.0\.0\.1:\d+/.exec(line)?.[0];
    if (url) {
      lines.close();
      return url;
    }
  }
  return undefined;
}
