import { groupBy, uniqBy } from 'es-toolkit/array';
import { newestFirst } from './ascents';
import type { CrewLogDoc } from './documents';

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
