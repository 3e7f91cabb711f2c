import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import type { Server } from '../../http/server';
import { positionOf, START } from './cursors';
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
    async ({ organisation, query, log }) => {
      const page = await readFeed(db.query, organisation.id, query);
      // On a full disk, the office must still get what has arrived.
      await noteRead(db, organisation.id, positionOf(query.after ?? START)).catch((err: unknown) =>
        log.error({ err }, 'noting how far the feed was read failed'),
      );
      return page;
    },
  );
}

/** A reader that asks for what follows a position has all up to it, so a purge may take that. */
async function noteRead(db: Database, orgId: string, position: number): Promise<void> {
  const isBehind = sql<boolean>`id = ${orgId} and coalesce("feedReadPosition", -1) < ${position}`;
  const behind = db.query.selectFrom('organisations').select('id').where(isBehind);
  if (!(await behind.executeTakeFirst())) return;
  await db.write(orgId, (tx) =>
    tx.updateTable('organisations').set({ feedReadPosition: position }).where(isBehind).execute(),
  );
}
