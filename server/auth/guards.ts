import { REFRESH_TOKEN_HEADER } from '@social-care-shift/core';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { ApiError } from '../http/apiError';
import type { Server } from '../http/server';
import { findByOfficeKey, type Organisation } from './organisations';
import { authenticate, type Carer } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes behind `requireCarer`. */
    carer: Carer;
    /** Set on the routes behind `requireOffice`. */
    organisation: Organisation;
  }
}

export function requireCarer(scope: Server, context: Context): void {
  describeAs(scope, 'app', 'accessToken');
  scope.decorateRequest('carer');
  scope.addHook('onRequest', async (request) => {
    const refreshToken = request.headers[REFRESH_TOKEN_HEADER]?.toString();
    request.carer = await authenticate(context, bearerOf(request), refreshToken);
  });
}

export function requireOffice(scope: Server, { db }: Context): void {
  describeAs(scope, 'office', 'officeKey');
  scope.decorateRequest('organisation');
  scope.addHook('onRequest', async (request) => {
    const organisation = await findByOfficeKey(db, bearerOf(request));
    if (!organisation) {
      throw new ApiError(401, 'unauthorized', 'The office key is missing or unknown.');
    }
    request.organisation = organisation;
  });
}

function describeAs(scope: Server, tag: string, securityScheme: string): void {
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, tags: [tag], security: [{ [securityScheme]: [] }] };
  });
}

function bearerOf(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}
