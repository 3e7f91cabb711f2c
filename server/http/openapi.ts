import swagger from '@fastify/swagger';
import { errorReplySchema } from '@social-care-shift/core/wire';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../package.json';
import type { Server } from './server';

/** Describes the routes that are registered after it. */
export async function serveOpenApi(app: Server): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Social Care Shift gateway', version },
      components: {
        securitySchemes: {
          accessToken: { type: 'http', scheme: 'bearer', description: 'From POST /auth/login.' },
          officeKey: {
            type: 'http',
            scheme: 'bearer',
            description: 'From the command org create.',
          },
        },
      },
    },
    transform: ({ schema = {}, ...route }) => {
      const response = { ...(schema.response as object), default: errorReplySchema };
      return jsonSchemaTransform({ ...route, schema: { ...schema, response } });
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
