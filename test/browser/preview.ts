import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { chromium } from 'playwright-core';

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Runs `npm run dev`, as the README says to. */
export async function startPreview() {
  const port = await freePort();
  const url = `http://localhost:${port}`;
  const server = spawn('npm', ['run', '-s', 'dev', '--', '--port', String(port)], {
    env: { ...process.env, NODE_ENV: 'development', JEST_WORKER_ID: undefined, CI: 'true' },
    stdio: ['ignore', 'ignore', 'inherit'],
    detached: true, // So that Metro's workers end with it.
  });
  while (!(await fetch(`${url}/status`).catch(() => null))) {
    if (server.exitCode !== null) throw new Error('`npm run dev` ended before it served the app');
    await sleep(500);
  }
  return { url, stop: () => process.kill(-server.pid) };
}

export function launchChromium() {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path));
  if (!executablePath) throw new Error('Put Chromium on the PATH, or set CHROMIUM_PATH');
  // Skia needs WebGL, which a machine without a GPU draws in software.
  return chromium.launch({ executablePath, args: ['--enable-unsafe-swiftshader'] });
}
