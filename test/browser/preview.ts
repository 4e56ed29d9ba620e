import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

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
