import { useMutation } from '@tanstack/react-query';
import { doc, limit, orderBy, query, runTransaction, serverTimestamp, where } from 'firebase/firestore';
import { useEffect, useMemo, useRef } from 'react';
import { projectingSince } from '@/domain/ascents';
import type { ReportInput } from '@/domain/conditions';
import { docIds } from '@/domain/documents';
import { Refusal } from '@/domain/refusal';
import { reportOf } from '@/domain/reports';
import { formatNextReport } from '@/lib/formatConditions';
import type { AccountBase } from '@/services/account/base';
import { useAccount } from '@/services/context';
import { failureOf } from '@/services/failure';
import { liveDocument, liveQuery } from '@/services/live';
import { collectionOf } from '@/services/server';
import { useGuide } from '@/store/catalogue';
import { useLive } from '@/store/live';
import { useCardsFollow, useReportSource } from '@/store/reports';

const MOST_PROJECTING = 30;

export function useCragReports(cragId: string) {
  const { data, error } = useLive(useReportSource(cragId));
  const reports = useMemo(() => data?.map(reportOf), [data]);
  useCardsFollow(cragId, reports);
  return { reports, error };
}

/** A plain write would wait for a signal and pass old news off as new. A transaction fails instead. */
async function sendReport({ server, userId }: AccountBase, cragId: string, input: ReportInput) {
  const mine = doc(collectionOf(server.db, 'reports'), docIds.report(cragId, userId));
  let lastReportAt: number | undefined;
  let givenUp = false;
  try {
    await server.request(() =>
      runTransaction(
        server.db,
        async (transaction) => {
          lastReportAt = (await transaction.get(mine)).data()?.createdAt.toMillis();
          if (!givenUp) transaction.set(mine, { ...input, cragId, userId, createdAt: serverTimestamp() });
        },
        { maxAttempts: 1 },
      ),
    );
  } catch (error) {
    givenUp = true;
    throw lastReportAt && !failureOf(error).temporary ? new Refusal(formatNextReport(lastReportAt)) : error;
  }
}

export function useReportSending(cragId: string) {
  const account = useAccount();
  return useMutation({ mutationFn: (input: ReportInput) => sendReport(account, cragId, input) });
}

/** How much waits for a steward's decision. */
export function useStewardTasks(cragId: string) {
  const { db } = useAccount().server;
  const sources = useMemo(
    () => ({
      routes: liveQuery(
        query(collectionOf(db, 'routes'), where('cragId', '==', cragId), where('status', '==', 'pending')),
      ),
      requests: liveQuery(
        query(
          collectionOf(db, 'memberships'),
          where('teamKind', '==', 'crag'),
          where('teamId', '==', cragId),
          where('status', '==', 'requested'),
        ),
      ),
    }),
    [db, cragId],
  );
  return {
    routes: useLive(sources.routes).data?.length ?? 0,
    requests: useLive(sources.requests).data?.length ?? 0,
  };
}

/** The viewer's own routes here that are pending or rejected. */
export function useMySuggestions(cragId: string) {
  const { server, userId } = useAccount();
  const { refetch } = useGuide(cragId);
  const source = useMemo(
    () =>
      liveQuery(
        query(
          collectionOf(server.db, 'routes'),
          where('cragId', '==', cragId),
          where('createdBy', '==', userId),
          where('status', 'in', ['pending', 'rejected']),
        ),
      ),
    [server, cragId, userId],
  );
  const { data: routes = [] } = useLive(source);

  // One that leaves this list has most likely just entered the guide.
  const lastCount = useRef(0);
  useEffect(() => {
    if (routes.length < lastCount.current) void refetch();
    lastCount.current = routes.length;
  }, [routes.length, refetch]);

  return routes;
}

/** Reads nothing without an id. */
export function useRouteDocument(routeId: string | undefined) {
  const { db } = useAccount().server;
  return useLive(
    useMemo(() => (routeId ? liveDocument(doc(collectionOf(db, 'routes'), routeId)) : null), [db, routeId]),
  );
}

/** The most recent first. */
export function useProjecting(routeId: string) {
  const { db } = useAccount().server;
  const source = useMemo(
    () =>
      liveQuery(
        query(
          collectionOf(db, 'routes/*/projecting', routeId),
          where('date', '>=', projectingSince()),
          orderBy('date', 'desc'),
          limit(MOST_PROJECTING),
        ),
      ),
    [db, routeId],
  );
  return useLive(source);
}
