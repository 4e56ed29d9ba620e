import rateLimit from '@fastify/rate-limit';
import { fastify, type FastifyInstance, LogController } from 'fastify';
import type { Pool } from 'pg';

import { buyerRoutes } from './buyerRoutes';
import { openDatabase } from './database';
import { answerError, Refusal } from './errors';
import { loggerOptions, logRequest, type LogStream } from './logging';
import { pageRoutes } from './operator/pageRoutes';
import { operatorRoutes } from './operator/routes';
import { createOrders } from './orders';
import { forgetIdleClients, sharedRateLimitStore } from './rateLimit';
import { createReceiptMailer } from './receiptMail';
import { sendDueReceipts } from './receiptQueue';
import { type Chore, repeat } from './repeat';
import { OFFER_SETTINGS, type Settings } from './settings';

/** Twice the largest honest request, a decline message in a script of wide characters. */
const MAX_BODY_BYTES = 4_096;
const REQUEST_TIMEOUT_MS = 15_000;

/** How long a shutdown waits for the requests under way. */
const SHUTDOWN_GRACE_MS = 5_000;

export async function startServer(settings: Settings, logStream: LogStream) {
  const app = fastify({
    logger: loggerOptions(logStream),
    // Fastify's own lines hold the URL and the caller's address.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUST_PROXY ?? false,
  });
  app.addHook('onResponse', logRequest);
  app.setErrorHandler(answerError);
  // A connection kept alive after its last answer would hold a shutdown up for over a minute.
  app.addHook('onSend', async (_, reply) => {
    if (!app.server.listening) reply.header('Connection', 'close');
  });

  const pool = await openDatabase(settings.DATABASE_URL, app.log);
  const stops = choresFor(app, pool, settings).map((chore) => repeat(chore, app.log));
  // Fastify runs this once the last request has been answered.
  app.addHook('onClose', async () => {
    await Promise.all(stops.map((stop) => stop()));
    await pool.end();
  });

  await addRoutes(app, pool, settings);
  const url = await app.listen({ host: settings.HOST, port: settings.PORT });

  const missing = OFFER_SETTINGS.filter((name) => !settings[name]);
  if (missing.length > 0) app.log.warn(`No orders are taken until you set ${missing.join(', ')}`);

  return { url, stop: () => shutDown(app) };
}

/** Node stops timing requests once it is closing, so half a request would hold it open for good. */
async function shutDown(app: FastifyInstance) {
  const timer = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await app.close();
  clearTimeout(timer);
}

async function addRoutes(app: FastifyInstance, pool: Pool, settings: Settings) {
  await app.register(rateLimit, {
    global: false,
    max: settings.REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    store: sharedRateLimitStore(pool),
  });

  app.get('/health', { logLevel: 'warn' }, async (request, reply) => {
    try {
      await pool.query('SELECT');
      return { status: 'ok' };
    } catch (err) {
      request.log.error({ err }, 'Database unreachable');
      return reply.code(503).send({ status: 'unavailable' });
    }
  });

  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'No such route');
  });

  const orders = createOrders(pool);
  await app.register(async (limited) => {
    limited.addHook('onRequest', app.rateLimit());
    await limited.register(buyerRoutes, { orders, settings });
  });
  await app.register(operatorRoutes, { prefix: '/operator', pool, orders, settings });
  await app.register(pageRoutes, { prefix: '/operator' });
}

function choresFor(app: FastifyInstance, pool: Pool, settings: Settings): Chore[] {
  const chores: Chore[] = [() => forgetIdleClients(pool)];
  if (settings.SMTP_URL) {
    const send = createReceiptMailer(settings.SMTP_URL, settings.MAIL_FROM);
    chores.push((stopping) => sendDueReceipts(pool, send, app.log, stopping));
  } else {
    app.log.warn('SMTP_URL is not set, so receipts wait until it is');
  }
  return chores;
}
