import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ERROR_STATUSES } from '@/domain/api/errors';
import { LIMITS } from '@/domain/limits';
import { isDatabaseOutage } from '@/server/db/databaseErrors';
import { ApiError } from './apiError';

type RequestError = Error & Partial<FastifyError>;

/** Library messages can quote SQL parameters or the request, so none of them is forwarded. */
function toApiError(error: RequestError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isDatabaseOutage(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable');
  }
  if (error.validation) {
    const [{ instancePath, keyword }] = error.validation;
    return new ApiError('invalid_request', `${error.validationContext}${instancePath}: ${keyword}`);
  }
  if (error.statusCode === ERROR_STATUSES.payload_too_large) {
    return new ApiError('payload_too_large', `The body exceeds ${LIMITS.requestBytes} bytes`);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError('invalid_request', 'The URL, content type or JSON body is malformed');
  }
  return new ApiError('internal', 'Unexpected server error');
}

export function sendError(error: RequestError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message } = toApiError(error);
  const status = ERROR_STATUSES[code];
  request.errorCode = code;
  if (status >= 500) {
    request.log.error({ err: error, errorCode: code }, 'request failed');
  }
  reply.status(status).send({ code, message });
}
