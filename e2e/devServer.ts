import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as waitFor } from 'node:timers/promises';

import { EXPO_CLI_PATH, OFFLINE_EXPO_OPTIONS } from '../scripts/expoCli';

const START_TIMEOUT_MS = 120_000;

export interface DevServer {
  origin: string;
  stop(): void;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts the dev entry as `npm run dev` does, on a free port. */
export async function startDevServer(extraArguments: string[] = []): Promise<DevServer> {
  const port = await findFreePort();
  const origin = `http://localhost:${port}`;
  const expo = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', 'dev', '--port', String(port), ...extraArguments],
    {
      ...OFFLINE_EXPO_OPTIONS,
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const stop = (): void => void expo.kill();
  process.once('exit', stop);

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline && expo.exitCode === null) {
    if (
      await fetch(origin).then(
        (response) => response.ok,
        () => false,
      )
    )
      return { origin, stop };
    await waitFor(500);
  }
  stop();
  throw new Error(`The dev server did not answer on ${origin}`);
}
