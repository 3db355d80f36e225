import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { fastify, type FastifyInstance, type FastifyRequest, LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { destination } from 'pino';
import { LIMITS } from '@/domain/limits';
import type { Settings } from '@/server/settings';
import { SECONDS_PER_DAY } from '@/server/time';
import { ApiError } from './apiError';
import { logResponse, serializeError } from './logging';
import { sendError } from './sendError';

const REQUEST_TIMEOUT_MS = 60_000;

/** HTTP clients label even an absent body with a content type, which Fastify would reject. */
function dropContentTypeOfEmptyBody({ headers }: FastifyRequest): void {
  if (
    headers['content-type'] &&
    !Number(headers['content-length']) &&
    !headers['transfer-encoding']
  ) {
    delete headers['content-type'];
  }
}

/** Creates the Fastify instance with its cross-cutting behaviour and no routes. */
export function createApp(settings: Settings): FastifyInstance {
  const app = fastify({
    logger: {
      level: settings.LOG_LEVEL,
      serializers: { err: serializeError },
      stream: destination({ sync: false }),
    },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.requestBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUSTED_PROXIES,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });

  app.setValidatorCompiler(validatorCompiler);
  // Rows are validated on write and handlers are typed, so responses are not parsed again.
  app.setSerializerCompiler(() => (response) => JSON.stringify(response));
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches the method and URL');
  });

  app.decorateRequest('errorCode');
  app.addHook('onRequest', (request, reply, done) => {
    dropContentTypeOfEmptyBody(request);
    // Keeps personal data out of the phone's HTTP cache, which outlives a sign-out.
    reply.header('cache-control', 'no-store');
    done();
  });
  app.addHook('onResponse', logResponse);
  app.addHook('onResponse', (_request, _reply, done) => {
    // During shutdown, a keep-alive connection that was busy would otherwise stay open.
    if (!app.server.listening) {
      app.server.closeIdleConnections();
    }
    done();
  });

  // The server returns only JSON, to which a content security policy does not apply.
  app.register(helmet, { contentSecurityPolicy: false });
  // Any origin is safe: requests authenticate with a bearer token, never with cookies.
  app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['etag'],
    maxAge: SECONDS_PER_DAY,
  });
  app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  return app;
}
