import { groupBy, uniqBy } from 'es-toolkit/array';
import { z } from 'zod';
import { newestFirst } from './ascents';
import { daySchema } from './days';
import type { CrewLogDoc } from './documents';
import { routeStampSchema } from './routes';
import { ASCENT_STYLES } from './xp';

/** Names each field that a crew sees, so that one added to ascents stays private. */
export const crewLogSchema: z.ZodType<CrewLogDoc> = routeStampSchema.extend({
  id: z.string(),
  userId: z.string(),
  style: z.enum(ASCENT_STYLES),
  date: daySchema,
  createdAt: z.number(),
});

interface FeedPage {
  /** One crew's newest logs. */
  docs: CrewLogDoc[];
  hasMore: boolean;
}

/**
 * Several crews' logs as one list, each log once. It stops where the first crew with more to come stops,
 * since below that it would have gaps.
 */
export function mergeFeeds(pages: readonly FeedPage[]): CrewLogDoc[] {
  const [last] = pages.flatMap(({ docs, hasMore }) => (hasMore ? docs.slice(-1) : [])).sort(newestFirst);
  return uniqBy(
    pages.flatMap(({ docs }) => docs),
    ({ id }) => id,
  )
    .filter((log) => !last || log.id === last.id || newestFirst(log, last) < 0)
    .sort(newestFirst);
}

export interface LogGroup {
  key: string;
  newest: CrewLogDoc;
  logs: CrewLogDoc[];
}

const groupedBy =
  (keyOf: (log: CrewLogDoc) => string) =>
  (newestFirstLogs: readonly CrewLogDoc[]): LogGroup[] =>
    Object.entries(groupBy(newestFirstLogs, keyOf)).flatMap(([key, logs]) =>
      logs[0] ? { key, newest: logs[0], logs } : [],
    );

/** What each climber did on each day. */
export const byOuting = groupedBy(({ userId, date }) => `${userId} on ${date}`);

/** Who is on each route. */
export const byRoute = groupedBy(({ routeId }) => `on ${routeId}`);
