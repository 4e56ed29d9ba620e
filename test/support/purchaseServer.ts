import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { until } from './until';
import { readSettings } from '../../server/settings';
import { startServer } from '../../server/startServer';
import { createThrowawayDatabase, query } from '../../tools/node/postgres';

export const TOKEN = 'the-operator-token';
export const OPERATOR = { Authorization: `Bearer ${TOKEN}` };

let database;
const servers = [];

beforeEach(async () => {
  database = await createThrowawayDatabase();
  // On a busy disk, a queue of commits that each wait for it outlasts the server's time-outs.
  await sql(`ALTER DATABASE ${database.name} SET synchronous_commit = off`);
});

afterEach(async () => {
  await Promise.all(servers.splice(0).map((server) => server.stop()));
  await database?.drop();
});

export const sql = (text) => query(database.url, text);
export const takeDatabaseOffline = () => database.takeOffline();
export const endDatabaseConnections = () => database.endConnections();

export function testEnvironment() {
  return {
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: '0',
    OPERATOR_TOKEN: TOKEN,
    PRICE: '$4.99',
    PAYMENT_INSTRUCTIONS: 'Pay by transfer.',
    CONTACT: 'help@example.com',
  };
}

/** Starts a real server on this test's database. Call it again for a second one. */
export async function startTestServer(settings = {}) {
  const log = [];
  const server = await startServer(readSettings({ ...testEnvironment(), ...settings }), {
    write: (line) => log.push(line),
  });
  servers.push(server);
  return { ...server, ...callsTo(server.url), readLog: () => log.join('') };
}

/** Runs the server's own command, in a process of its own. */
export function runServerCommand(env) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], { env });
  servers.push({ stop: () => child.kill('SIGKILL') });
  return { child, exitCode: once(child, 'exit').then(([code]) => code) };
}

export async function spawnTestServer(settings = {}) {
  const command = runServerCommand({ ...testEnvironment(), ...settings });
  let log = '';
  command.child.stdout.on('data', (lines) => (log += lines));
  await until(() => expect(log).toContain('listening at'));
  const [, url] = log.match(/listening at (.+?)"/);
  return { ...command, url, ...callsTo(url) };
}

function callsTo(url) {
  async function send(path, request) {
    const response = await fetch(url + path, request);
    return { code: response.status, body: await response.json() };
  }

  const calls = {
    send,
    get: (path, headers) => send(path, { headers }),
    post: (path, body, headers) =>
      send(path, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', ...headers },
        body: JSON.stringify(body),
      }),
    list: async (search = '') =>
      (await calls.get(`/operator/orders${search}`, OPERATOR)).body.orders,
    confirm: (reference) =>
      send(`/operator/orders/${reference}/confirm`, { method: 'POST', headers: OPERATOR }),
    decline: (reference, message) =>
      calls.post(`/operator/orders/${reference}/decline`, { message }, OPERATOR),
    check: async (requestId) => (await calls.post('/orders', { requestId })).body,

    async openOrder(email) {
      const requestId = randomUUID();
      const { body } = await calls.post('/orders', { requestId, email });
      return { requestId, reference: body.reference };
    },

    async purchase(email) {
      const order = await calls.openOrder(email);
      await calls.confirm(order.reference);
      return { ...order, purchaseId: (await calls.check(order.requestId)).purchaseId };
    },
  };
  return calls;
}
