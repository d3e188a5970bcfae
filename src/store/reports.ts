import { useQuery } from '@tanstack/react-query';
import { type Firestore, orderBy, query, where } from 'firebase/firestore';
import { useEffect, useMemo } from 'react';
import { type ConditionReport, reportOf, reportsValidAfter } from '@/domain/reports';
import { batched } from '@/services/batched';
import { useAccount } from '@/services/context';
import { liveQuery } from '@/services/live';
import { collectionOf } from '@/services/server';

const ASK_AGAIN_MS = 3 * 60_000;

const newestKey = (cragId: string) => ['newest report', cragId];

const reportsOn = (db: Firestore, cragIds: string[]) =>
  query(
    collectionOf(db, 'reports'),
    where('cragId', 'in', cragIds),
    where('createdAt', '>', reportsValidAfter(Date.now())),
    orderBy('createdAt'),
  );

// They come oldest first, so each crag's newest is the one that stays in the map.
const loadNewest = batched(async (server, cragIds) => {
  const found = await server.readAll(reportsOn(server.db, cragIds));
  return new Map(found.map((report) => [report.cragId, reportOf(report)]));
});

/** For a card. The report may have expired since it was read. */
export function useNewestReport(cragId: string) {
  const { server } = useAccount();
  return useQuery({
    queryKey: newestKey(cragId),
    queryFn: () => loadNewest(server, cragId),
    staleTime: ASK_AGAIN_MS,
    refetchInterval: ASK_AGAIN_MS,
  });
}

/** A crag's reports as they come in, oldest first. */
export function useReportSource(cragId: string) {
  const { db } = useAccount().server;
  return useMemo(() => liveQuery(reportsOn(db, [cragId])), [db, cragId]);
}

/** Passes what the live source said on to the crag's cards. */
export function useCardsFollow(cragId: string, reports: ConditionReport[] | undefined) {
  const { queries } = useAccount();
  useEffect(() => {
    if (reports) queries.setQueryData(newestKey(cragId), reports.at(-1) ?? null);
  }, [queries, cragId, reports]);
}
