import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/** A mail server or the database may quote a purchase id in its error. */
export function hidePurchaseIds(text: string): string {
  return text.replace(/\w{4}(-\w{4}){4}/g, '[purchase id]');
}

/** An error's other fields are dropped: PostgreSQL puts whole rows in them. */
function describeError({ name, code, message, stack = '' }: FastifyError) {
  return { type: name, code, message: hidePurchaseIds(message), stack: hidePurchaseIds(stack) };
}

export function loggerOptions(stream: LogStream) {
  return { stream, serializers: { err: describeError } };
}

/** Names the route's pattern, and nothing that the caller chose or that tells who they are. */
export async function logRequest(request: FastifyRequest, reply: FastifyReply) {
  const { method, routeOptions } = request;
  const ms = Math.round(reply.elapsedTime);
  request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'Answered');
}
