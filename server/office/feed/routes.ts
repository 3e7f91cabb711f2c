import type { Context } from '../../context';
import type { Server } from '../../http/server';
import { readFeed } from './readFeed';
import { feedPageSchema, feedQuerySchema } from './schema';

export function feedRoute(app: Server, { db }: Context): void {
  app.get(
    '/office/feed',
    {
      schema: {
        summary: 'All that carers recorded, in the order of arrival',
        description: 'An event supersedes the earlier ones for its thing and employee.',
        querystring: feedQuerySchema,
        response: { 200: feedPageSchema },
      },
    },
    ({ organisation, query }) => readFeed(db.query, organisation.id, query),
  );
}
