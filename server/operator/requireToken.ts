import { createHash, timingSafeEqual } from 'node:crypto';

import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import { Refusal } from '../errors';

/** Digests all have one length, which a constant-time comparison needs. */
const digest = (text: string) => createHash('sha256').update(text).digest();

/**
 * Only wrong tokens are counted. A client that has sent too many is refused the right one too,
 * or the limit would not slow its guessing.
 */
export function requireToken(app: FastifyInstance, token: string) {
  const countGuesses = app.createRateLimit({
    keyGenerator: (request) => `guesses from ${normalizeIP(request.ip)}`,
  });

  app.addHook('onRequest', async (request, reply) => {
    const given = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? '';
    const isWrong = !timingSafeEqual(digest(given), digest(token));

    const guesses = await countGuesses(request, { increment: isWrong });
    if (!guesses.isAllowed && guesses.isExceeded) {
      reply.header('Retry-After', guesses.ttlInSeconds);
      throw new Refusal(429, 'Too many wrong tokens. Try again in a minute.');
    }
    if (isWrong) {
      reply.header('WWW-Authenticate', 'Bearer');
      throw new Refusal(401, 'Send the operator token as "Authorization: Bearer TOKEN"');
    }
    reply.header('Cache-Control', 'no-store');
  });
}
