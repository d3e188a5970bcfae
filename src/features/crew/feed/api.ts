import { limit, orderBy, query, where } from 'firebase/firestore';
import { useCallback } from 'react';
import { projectingSince } from '@/domain/ascents';
import { useNow } from '@/lib/useNow';
import { useAccount } from '@/services/context';
import { collectionOf } from '@/services/server';
import { useLivePages } from '@/store/livePages';

const FIRST_PAGE = 25;

/** The logs of these crews, or of one climber in them. */
export function useCrewLogs(crewIds: readonly string[], climberId?: string) {
  const { db } = useAccount().server;
  const logsOf = useCallback(
    (crewId: string, most: number) =>
      query(
        collectionOf(db, 'crews/*/feed', crewId),
        ...(climberId ? [where('userId', '==', climberId)] : []),
        orderBy('date', 'desc'),
        orderBy('createdAt', 'desc'),
        limit(most),
      ),
    [db, climberId],
  );
  return useLivePages(crewIds, logsOf, FIRST_PAGE);
}

/** Their open projects that are recent enough to count. */
export function useCrewProjects(crewIds: readonly string[], climberId?: string) {
  const { db } = useAccount().server;
  const since = projectingSince(useNow());
  const projectsOf = useCallback(
    (crewId: string, most: number) =>
      query(
        collectionOf(db, 'crews/*/projects', crewId),
        ...(climberId ? [where('userId', '==', climberId)] : []),
        where('date', '>=', since),
        orderBy('date', 'desc'),
        orderBy('createdAt', 'desc'),
        limit(most),
      ),
    [db, climberId, since],
  );
  return useLivePages(crewIds, projectsOf, FIRST_PAGE);
}
