import type { FastifyReply, FastifyRequest, HookHandlerDoneFunction } from 'fastify';
import type { ServerErrorCode } from '@/domain/api/errors';

declare module 'fastify' {
  interface FastifyRequest {
    errorCode?: ServerErrorCode;
  }
}

type LoggedError = Error & { code?: string; cause?: { code?: string } };
type SerializedError = { type: string; message: string; stack: string };

/** Replaces the message, which can quote personal values, with the error's system or SQL code. */
export function serializeError(error: Error): SerializedError {
  const { name, message, stack = '', code, cause } = error as LoggedError;
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  return { type: name, message: String(cause?.code ?? code ?? ''), stack: frames.join('\n') };
}

/** Logs the route pattern instead of the URL, whose query can hold a position or a search. */
export function logResponse(
  request: FastifyRequest,
  reply: FastifyReply,
  done: HookHandlerDoneFunction,
): void {
  request.log.info({
    method: request.method,
    route: request.routeOptions.url,
    status: reply.statusCode,
    durationMs: Math.round(reply.elapsedTime),
    errorCode: request.errorCode,
  });
  done();
}
