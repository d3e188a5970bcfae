import { useMutation } from '@tanstack/react-query';
import { doc, limit, orderBy, query, runTransaction, serverTimestamp, where } from 'firebase/firestore';
import { useEffect, useMemo, useRef } from 'react';
import { projectingSince } from '@/domain/ascents';
import { docIds } from '@/domain/documents';
import { Refusal } from '@/domain/refusal';
import { reportHoldingBack, type ReportInput, reportOf, validReports } from '@/domain/reports';
import { formatNextReport } from '@/lib/formatConditions';
import { useNow } from '@/lib/useNow';
import type { AccountBase } from '@/services/account/base';
import { useAccount } from '@/services/context';
import { failureOf } from '@/services/failure';
import { liveQuery } from '@/services/live';
import { isPending } from '@/services/outbox/changes';
import { collectionOf } from '@/services/server';
import { useGuide } from '@/store/catalogue';
import { useLive } from '@/store/live';
import { useOutbox } from '@/store/outbox';
import { useCardsFollow, useReportSource } from '@/store/reports';

const MOST_PROJECTING = 30;

/** Reads the guide again whenever less is waiting to change it than before. */
function useRefreshOnDrop(cragId: string, waiting: number) {
  const { refetch } = useGuide(cragId);
  const before = useRef(0);
  useEffect(() => {
    if (waiting < before.current) void refetch();
    before.current = waiting;
  }, [waiting, refetch]);
}

/** Makes the stars on a page follow the climber's own ratings, once those have reached the server. */
export function useStarsFollow(cragId: string) {
  const isSyncing = useOutbox(({ items }) =>
    items.filter(isPending).some(({ change }) => 'ascent' in change && change.ascent.cragId === cragId),
  );
  useRefreshOnDrop(cragId, Number(isSyncing));
}

/** The valid reports, newest first, and among them the viewer's own while it holds back their next. */
export function useCragReports(cragId: string) {
  const { userId } = useAccount();
  const now = useNow();
  const { data, error } = useLive(useReportSource(cragId));
  const reports = useMemo(() => data?.map(reportOf), [data]);
  useCardsFollow(cragId, reports);
  return {
    now,
    error,
    reports: reports && validReports(reports, now),
    heldBackBy: reportHoldingBack(userId, reports ?? [], now),
  };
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

/** The viewer's own routes here that are pending or rejected. */
export function useMySuggestions(cragId: string) {
  const { server, userId } = useAccount();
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
  useRefreshOnDrop(cragId, routes.length);
  return routes;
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
