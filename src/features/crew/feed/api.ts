import { orderBy, query, where } from 'firebase/firestore';
import { useCallback, useMemo } from 'react';
import { projectingSince } from '@/domain/ascents';
import { useNow } from '@/lib/useNow';
import { slotOf } from '@/services/answers/slots';
import { useAccount } from '@/services/context';
import { collectionOf } from '@/services/server';
import { useLivePages } from '@/store/livePages';

const PAGE_SIZE = 25;

const feedSlot = (crewId: string) => slotOf('feeds', crewId);
const projectsSlot = (crewId: string) => slotOf('projects', crewId);

/** The logs of these crews, or of one climber in them. */
export function useCrewLogs(crewIds: readonly string[], climberId?: string) {
  const { db } = useAccount().server;
  const logsOf = useCallback(
    (crewId: string) =>
      query(
        collectionOf(db, 'crews/*/feed', crewId),
        ...(climberId ? [where('userId', '==', climberId)] : []),
        orderBy('date', 'desc'),
        orderBy('createdAt', 'desc'),
      ),
    [db, climberId],
  );
  return useLivePages(crewIds, {
    queryFor: logsOf,
    pageSize: PAGE_SIZE,
    slotFor: climberId ? undefined : feedSlot,
  });
}

/** Their open projects that are recent enough to count. */
export function useCrewProjects(crewIds: readonly string[], climberId?: string) {
  const { db } = useAccount().server;
  const since = projectingSince(useNow());
  const projectsOf = useCallback(
    (crewId: string) =>
      query(
        collectionOf(db, 'crews/*/projects', crewId),
        ...(climberId ? [where('userId', '==', climberId)] : []),
        where('date', '>=', since),
        orderBy('date', 'desc'),
        orderBy('createdAt', 'desc'),
      ),
    [db, climberId, since],
  );
  const { pages, ...source } = useLivePages(crewIds, {
    queryFor: projectsOf,
    pageSize: PAGE_SIZE,
    slotFor: climberId ? undefined : projectsSlot,
  });
  // The device's page may be from an earlier day.
  const recent = useMemo(
    () => pages?.map((page) => ({ ...page, docs: page.docs.filter(({ date }) => date >= since) })),
    [pages, since],
  );
  return { ...source, pages: recent };
}
