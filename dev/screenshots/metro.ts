import { spawn } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 500;

function isMetroRunning(port: string): Promise<boolean> {
  return fetch(`http://localhost:${port}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Uses the Metro server on `port`, or starts one that stops when this process exits. */
export async function ensureMetro(port: string): Promise<void> {
  if (await isMetroRunning(port)) return;

  const metro = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--offline', '--port', port],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  metro.unref();
  process.on('exit', () => metro.kill());

  while (!(await isMetroRunning(port))) {
    if (metro.exitCode !== null) throw new Error(`Metro exited with code ${metro.exitCode}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
