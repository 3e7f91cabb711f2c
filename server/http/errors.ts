import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './apiError';

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toApiError(error, request);
  // Not for the app: iOS takes the header as a challenge, and can hold the reply back until it times out.
  if (refusal.status === 401 && request.url.startsWith('/office/'))
    reply.header('www-authenticate', 'Bearer');
  void reply
    .status(refusal.status)
    .headers(refusal.headers)
    .type('application/json')
    .send(refusal.toReply());
}

export function toApiError(error: unknown, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413) {
    const kilobytes = request.routeOptions.bodyLimit / 1024;
    const limit = kilobytes < 1024 ? `${kilobytes} KB` : `${kilobytes / 1024} MB`;
    return new ApiError(413, 'too_large', `The request is larger than the limit of ${limit}.`);
  }
  if (statusCode === 415) {
    return new ApiError(415, 'unsupported_media_type', 'Send Content-Type: application/json.');
  }
  if (statusCode < 500) return new ApiError(statusCode, 'invalid_request', message);
  request.log.error({ err: error }, 'request failed');
  return new ApiError(500, 'internal_error', 'The gateway failed. Please try again.');
}
