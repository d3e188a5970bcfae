import { doc, query, where } from 'firebase/firestore';
import { useMemo } from 'react';
import { useAccount } from '@/services/context';
import { liveDocument, liveQuery } from '@/services/live';
import { collectionOf } from '@/services/server';

/** What waits for a steward's decision. The rules refuse these to anyone else. */
export function useWaitingSources(cragId: string) {
  const { db } = useAccount().server;
  return useMemo(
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
}

/** A route's own document, for what the guide does not hold. Nothing without an id. */
export function useRouteSource(routeId: string | undefined) {
  const { db } = useAccount().server;
  return useMemo(
    () => (routeId ? liveDocument(doc(collectionOf(db, 'routes'), routeId)) : null),
    [db, routeId],
  );
}
