import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 500;

interface DevServer {
  url: string;
  stop: () => void;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

/** Runs `npm run dev` on a free port and resolves when it answers. */
export async function startDevServer(): Promise<DevServer> {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const child = spawn('npm', ['run', 'dev', '--', '--port', String(port)], {
    // Headless, Expo neither opens a browser nor downloads React Native DevTools.
    env: {
      ...process.env,
      NODE_ENV: 'development',
      CI: 'true',
      BROWSER: 'none',
      EXPO_UNSTABLE_HEADLESS: 'true',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
    // Its own process group, so that one signal also reaches Metro's workers.
    detached: true,
  });

  function stop(): void {
    if (child.pid !== undefined && child.exitCode === null) process.kill(-child.pid);
  }

  const timeoutTs = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isResponding(url))) {
    if (child.exitCode !== null || Date.now() > timeoutTs) {
      stop();
      throw new Error(
        `The dev server did not answer at ${url} (exit code ${String(child.exitCode)})`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { url, stop };
}
