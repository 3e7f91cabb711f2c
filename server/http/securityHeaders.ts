import type { FastifyInstance, onSendHookHandler } from 'fastify';

/** A reply that is a page replaces the policy with its own. */
const SECURITY_HEADERS = Object.entries({
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'cross-origin-opener-policy': 'same-origin',
  'cross-origin-resource-policy': 'same-origin',
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'SAMEORIGIN',
});

const omitFromNotModified: onSendHookHandler = (_request, reply, _payload, done) => {
  if (reply.statusCode === 304) for (const [name] of SECURITY_HEADERS) reply.raw.removeHeader(name);
  done();
};

export function sendSecurityHeaders(app: FastifyInstance): void {
  app.addHook('onRequest', (_request, reply, done) => {
    for (const [name, value] of SECURITY_HEADERS) reply.raw.setHeader(name, value);
    done();
  });
  // "Not modified" has no content to protect, and these would be two thirds of it.
  app.addHook('onRoute', (route) => {
    route.onSend = [route.onSend ?? [], omitFromNotModified].flat();
  });
}
