import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as waitFor } from 'node:timers/promises';

const START_TIMEOUT_MS = 120_000;

// With these, Expo contacts no outside host and opens no window.
const OFFLINE_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_WEB_SETUP: '0',
};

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
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--port', String(port), ...extraArguments],
    {
      cwd: path.join(__dirname, '..'),
      env: { ...process.env, ...OFFLINE_ENVIRONMENT },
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
