import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import { createServer } from 'node:tls';
import { promisify } from 'node:util';

import { createCertificate } from '../test/support/certificate';
import { openMailbox } from '../test/support/mailbox';
import { spawnTestServer, startTestServer } from '../test/support/purchaseServer';
import { until } from '../test/support/until';

const { tls, trust } = createCertificate();

describe("over HTTPS, the release's client", () => {
  let server;
  let proxy;

  beforeEach(async () => {
    server = await startTestServer();
    proxy = createServer(tls, (socket) =>
      pipeline(socket, connect(new URL(server.url).port, '127.0.0.1'), socket, () => {}),
    );
    await once(proxy.listen(0, '127.0.0.1'), 'listening');
  });

  afterEach(() => void proxy.close());

  async function callClient(call, request, env = trust) {
    const script = ['--import', 'tsx', 'test/support/callPurchaseClient.ts'];
    const parameters = [`https://127.0.0.1:${proxy.address().port}`, call, JSON.stringify(request)];
    const run = await promisify(execFile)(process.execPath, [...script, ...parameters], { env });
    return JSON.parse(run.stdout);
  }

  test('restores the id that buying gave it', async () => {
    const { requestId, purchaseId } = await server.purchase();

    const { id } = await callClient('buy', { requestId });

    expect(await callClient('restore', id)).toEqual({ status: 'paid', id: purchaseId });
  });

  test('refuses a certificate that it does not trust', async () => {
    await expect(callClient('offer', null, {})).rejects.toThrow('self-signed certificate');
  });
});

describe('mail with a password', () => {
  const settingsFor = ({ settings }, scheme, query = '') => ({
    ...settings,
    SMTP_URL: settings.SMTP_URL.replace('smtp://', `${scheme}://shop:secret@`) + query,
  });

  async function tryToSend(settings) {
    const server = await startTestServer(settings);
    await server.purchase('buyer@example.com');
    await until(() => expect(server.readLog()).toMatch(/Receipt (not )?sent/));
  }

  test.each(['smtp', 'smtps'])('goes over TLS with %s://', async (scheme) => {
    const mailbox = await openMailbox({ ...tls, secure: scheme === 'smtps', disabledCommands: [] });
    const server = await spawnTestServer({ ...settingsFor(mailbox, scheme), ...trust });

    await server.purchase('buyer@example.com');
    await until(() => expect(mailbox.messages).toHaveLength(1));

    expect(mailbox.logins).toEqual([{ password: 'secret', secure: true }]);
  });

  test.each(['', '?ignoreTLS=true', '?requireTLS=false'])(
    'is kept from a server without TLS, when the address ends in "%s"',
    async (query) => {
      const mailbox = await openMailbox();

      await tryToSend(settingsFor(mailbox, 'smtp', query));

      expect(mailbox.logins).toEqual([]);
    },
  );

  test('is kept from a server whose certificate is not trusted', async () => {
    const mailbox = await openMailbox({ ...tls, disabledCommands: [] });

    await tryToSend(settingsFor(mailbox, 'smtp'));

    expect(mailbox.logins).toEqual([]);
  });
});
