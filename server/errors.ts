import type { FastifyReply, FastifyRequest } from 'fastify';
import { prettifyError, ZodError } from 'zod';

/** A request that is turned down, with a reason that the caller may read. */
export class Refusal extends Error {
  readonly statusCode: number;

  constructor(statusCode: number, message: string) {
    super(message);
    this.statusCode = statusCode;
  }
}

export function answerError(
  err: Error & { statusCode?: number },
  request: FastifyRequest,
  reply: FastifyReply,
) {
  if (err instanceof ZodError) return reply.code(400).send({ error: prettifyError(err) });
  if (err.statusCode && err.statusCode < 500) {
    return reply.code(err.statusCode).send({ error: err.message });
  }
  request.log.error({ err }, 'Request failed');
  return reply.code(500).send({ error: 'The server failed. Try again.' });
}
