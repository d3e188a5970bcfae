import { skipToken, useQuery } from '@tanstack/react-query';
import { doc, getCountFromServer, orderBy, query, where } from 'firebase/firestore';
import { useCallback, useMemo } from 'react';
import { docIds, type EntryDoc } from '@/domain/documents';
import { type PlacedEntry, type Score, withPlaces } from '@/domain/placings';
import { slotOf } from '@/services/answers/slots';
import { useAccount } from '@/services/context';
import { liveDocument } from '@/services/live';
import { collectionOf, type Server } from '@/services/server';
import { useLive } from '@/store/live';
import { useLivePages } from '@/store/livePages';

/** With a character each, that stays well under 60 reads. */
const PAGE_SIZE = 20;

const leadersSlot = (challengeId: string) => slotOf('leaders', challengeId);

async function placeOf({ db, request }: Server, entry: EntryDoc): Promise<PlacedEntry> {
  const ahead = await request(() =>
    getCountFromServer(
      query(
        collectionOf(db, 'entries'),
        where('challengeId', '==', entry.challengeId),
        where('completedCount', '>', entry.completedCount),
      ),
    ),
  );
  return { ...entry, place: ahead.data().count + 1 };
}

/** The viewer's place from a count, which costs one read for each thousand entrants ahead. */
function useDistantPlace(challengeId: string, wanted: boolean) {
  const { server, userId } = useAccount();
  const entry = useLive(
    useMemo(
      () =>
        wanted
          ? liveDocument(doc(collectionOf(server.db, 'entries'), docIds.entry(challengeId, userId)))
          : null,
      [server, challengeId, userId, wanted],
    ),
  ).data;
  return useQuery({
    queryKey: ['place', challengeId, entry?.completedCount],
    queryFn: entry ? () => placeOf(server, entry) : skipToken,
  }).data;
}

/** Read only while `wanted`. The rules show them to entrants and the organizer. */
export function usePlacings(challengeId: string, wanted: boolean) {
  const { server, userId } = useAccount();
  const leadersOf = useCallback(
    (id: string) =>
      query(
        collectionOf(server.db, 'entries'),
        where('challengeId', '==', id),
        orderBy('completedCount', 'desc'),
        orderBy('joinedAt'),
      ),
    [server],
  );
  const ids = useMemo(() => (wanted ? [challengeId] : []), [wanted, challengeId]);
  const { pages, ...source } = useLivePages<Score>(ids, {
    queryFor: leadersOf,
    pageSize: PAGE_SIZE,
    slotFor: leadersSlot,
  });
  const page = pages?.[0];
  const entries = useMemo(() => page && withPlaces(page.docs), [page]);
  const listed = entries?.find((entry) => entry.userId === userId);
  const hasMore = page?.hasMore ?? false;
  const distant = useDistantPlace(challengeId, hasMore && !listed);
  return { ...source, entries, hasMore, mine: listed ?? distant };
}
export type Placings = ReturnType<typeof usePlacings>;
