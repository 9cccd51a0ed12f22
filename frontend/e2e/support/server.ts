import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { expect } from '@playwright/test';

const BACKEND_DIRECTORY = path.join(__dirname, '../../../backend');
const STARTUP_TIMEOUT_MS = 50_000;

type CatalogFault = 'none' | 'delay' | 'error' | 'rate_limit';
export type DevServer = Awaited<ReturnType<typeof startDevServer>>;

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  listener.close();
  return port;
}

/** Starts the real server on a database of its own, which it drops when it is stopped. */
export async function startDevServer(...extraArguments: string[]) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const serverProcess = spawn(
    '.venv/bin/python',
    ['-m', 'dev', '--port', String(port), '--temporary-database', ...extraArguments],
    {
      cwd: BACKEND_DIRECTORY,
      stdio: ['ignore', 'ignore', 'pipe'],
    },
  );
  createInterface(serverProcess.stderr).on('line', (line) => {
    // Tests cause catalog outages, which the server logs as warnings.
    if (!/INFO|WARNING.*Podcast Index/.test(line)) console.error(`Server: ${line}`);
  });
  const exit = once(serverProcess, 'exit');
  // Also stops the server after a start-up timeout, when no fixture teardown runs.
  process.once('exit', () => serverProcess.kill());
  await expect(() => fetch(`${url}/health`)).toPass({
    timeout: STARTUP_TIMEOUT_MS,
    intervals: [200],
  });

  return {
    url,
    async setCatalogFault(mode: CatalogFault) {
      const response = await fetch(`${url}/dev/catalog-fault`, {
        method: 'PUT',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ mode }),
      });
      expect(response.ok).toBe(true);
    },
    async stopServer() {
      serverProcess.kill();
      await exit;
    },
  };
}
