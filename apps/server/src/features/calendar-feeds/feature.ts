import type { calendarFeedRoutes } from '@portal/contract';
import { MINUTE_MS } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { notFound } from '../../core/errors';
import { RateLimit } from '../../core/rate-limit';
import { transact } from '../../core/transaction';
import type { Feature } from '../../http/feature';
import { feedFor } from './feed';
import { renewCalendarFeed, revokeCalendarFeed } from './links';

const FEEDS_PATH = '/api/calendars';

export function calendarFeedFeature(deps: Dependencies): Feature<typeof calendarFeedRoutes> {
  const { db, keys, clock } = deps;
  const reads = new RateLimit(clock, { limit: 30, windowMs: MINUTE_MS });
  return {
    handlers: {
      async getCalendarFeed({ caller }) {
        const feed = await db
          .selectFrom('calendarFeeds')
          .select('createdAt')
          .where('userId', '=', caller.userId)
          .executeTakeFirst();
        return { createdAt: feed?.createdAt ?? null };
      },

      async renewCalendarFeed({ caller: { userId: id, firmId, sessionId } }) {
        const token = await transact(deps, id, (tx) => renewCalendarFeed(tx, { id, firmId }, sessionId));
        return { url: `${deps.url}${FEEDS_PATH}/${token}/portal.ics` };
      },

      async revokeCalendarFeed({ caller: { userId: id, firmId } }) {
        await transact(deps, id, (tx) => revokeCalendarFeed(tx, { id, firmId }));
      },
    },

    endpoints(app) {
      app.get<{ Params: { token: string } }>(`${FEEDS_PATH}/:token/portal.ics`, async ({ params }, reply) => {
        const reader = await db
          .selectFrom('calendarFeeds')
          .innerJoin('users', 'users.id', 'calendarFeeds.userId')
          .innerJoin('firms', 'firms.id', 'users.firmId')
          .select(['userId', 'firmId', 'role', 'firms.name as firmName'])
          .where('tokenHash', '=', keys.hash('storedSecrets', params.token))
          .executeTakeFirstOrThrow(notFound);
        reads.take(reader.userId);
        const feed = await feedFor(deps, reader);
        return reply
          .type('text/calendar; charset=utf-8')
          .headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' })
          .send(feed);
      });
    },
  };
}
