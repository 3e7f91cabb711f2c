import { LIMITS } from '@social-care-shift/core';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyRequest,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { Settings } from '../settings';
import { notFound } from './apiError';
import { sendError } from './errors';
import { parseJson, tidy, validate } from './input';
import { loggerOptions, logRequests, type LogStream } from './logging';
import { sendSecurityHeaders } from './securityHeaders';

/** A Fastify instance whose route schemas are zod's. */
export type Server = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** A server without routes: parsing, validation, errors, headers and logs. */
export function createServer(settings: Settings, logStream?: LogStream): Server {
  const app = Fastify({
    logger: loggerOptions(settings, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy,
    bodyLimit: LIMITS.outboxBodyBytes,
    requestTimeout: 120_000,
    return503OnClosing: false,
    routerOptions: { maxParamLength: 2000 },
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();

  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'buffer' },
    async (_request: FastifyRequest, bytes: Buffer) =>
      bytes.length > 0 ? parseJson(bytes) : undefined,
  );
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input: unknown) => {
    try {
      return { value: validate(schema, httpPart === 'body' ? input : tidy(input)) };
    } catch (error) {
      return { error: error as Error };
    }
  });
  // The compiler holds replies to their schemas, so they are not checked again on the way out.
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw notFound('route');
  });
  logRequests(app);
  sendSecurityHeaders(app);
  return app;
}
