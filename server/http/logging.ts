import type { FastifyError, FastifyInstance, FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings';

export interface LogStream {
  write: (line: string) => void;
}

export function loggerOptions(
  settings: Settings,
  stream?: LogStream,
): FastifyServerOptions['logger'] {
  return {
    level: settings.logLevel,
    stream,
    // Libraries log the whole URL under these keys, and the chat socket's holds a token.
    redact: { paths: ['req', 'path'], remove: true },
    serializers: {
      // The other fields of a database error can quote the row.
      err: ({ name, message, code, stack = '' }: FastifyError) => ({
        type: name,
        message,
        code,
        stack,
      }),
    },
  };
}

/** One line per request, without its query, headers or body. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    const line = {
      method: request.method,
      url: request.url.split('?', 1)[0],
      status: reply.statusCode,
      millis: Math.round(reply.elapsedTime),
      address: request.ip,
    };
    request.log.info(line, 'request');
    done();
  });
}
