import { useQuery } from '@tanstack/react-query';
import { uniq } from 'es-toolkit/array';
import { limit, orderBy, query, where } from 'firebase/firestore';
import { digestOf } from '@/domain/area';
import type { Filters } from '@/domain/filters';
import { namePrefixOf } from '@/domain/search';
import { useSettled } from '@/lib/useSettled';
import type { Account } from '@/services/account/account';
import { useAccount } from '@/services/context';
import { collectionOf, type Server } from '@/services/server';

const cragsNamed = ({ db, readAll }: Server, prefix: string) =>
  readAll(
    query(
      collectionOf(db, 'crags'),
      where('namePrefixes', 'array-contains', prefix),
      orderBy('nameLength'),
      limit(12),
    ),
  );

const placesNamed = ({ db, readAll }: Server, prefix: string) =>
  readAll(
    query(
      collectionOf(db, 'places'),
      where('namePrefixes', 'array-contains', prefix),
      orderBy('nameLength'),
      limit(20),
    ),
  );

const routesNamed = ({ db, readAll }: Server, prefix: string) =>
  readAll(
    query(
      collectionOf(db, 'routes'),
      where('status', '==', 'published'),
      where('namePrefixes', 'array-contains', prefix),
      orderBy('nameLength'),
      limit(40),
    ),
  );

/** How far a search has come. Only one that is over, without an error, may say that there is nothing. */
export interface SearchProgress {
  searching: boolean;
  error: unknown;
  refetch(): void;
}

export const progressOfAll = (...searches: SearchProgress[]): SearchProgress => ({
  searching: searches.some(({ searching }) => searching),
  error: searches.find(({ error }) => error)?.error,
  refetch: () => searches.filter(({ error }) => error).forEach(({ refetch }) => refetch()),
});

/** Asks the server once typing pauses. The answer may be for earlier text, so callers narrow it again. */
export function useNameQuery<Found>(
  subject: string,
  text: string,
  find: (account: Account, prefix: string) => Promise<Found>,
) {
  const account = useAccount();
  const wanted = namePrefixOf(text);
  const prefix = useSettled(wanted);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['named', subject, prefix],
    queryFn: () => (prefix ? find(account, prefix) : null),
    initialData: prefix ? undefined : null,
    placeholderData: (earlier) => earlier,
  });
  return { found: data, error, refetch, searching: wanted !== null && (isFetching || prefix !== wanted) };
}

/** Crags or routes that the device does not hold. Crags arrive in the catalogue, since a card needs their counts. */
export const useServerSearch = (view: Filters['view'], text: string) =>
  useNameQuery(view, text, async ({ server, catalogue }, prefix) => {
    if (view === 'crags') {
      await catalogue.loadGuides((await cragsNamed(server, prefix)).map(({ id }) => id));
      return null;
    }
    const { guides } = catalogue.state.getState();
    const routes = (await routesNamed(server, prefix)).filter(({ cragId }) => !guides.has(cragId));
    const crags = await server.readByIds(
      collectionOf(server.db, 'crags'),
      uniq(routes.map(({ cragId }) => cragId)),
    );
    return { routes, crags: [...crags.values()].map((crag) => digestOf({ crag, walls: [] }, '')) };
  });

export const usePlaceSearch = (text: string) =>
  useNameQuery('places', text, async ({ server }, prefix) => {
    const [places, crags] = await Promise.all([placesNamed(server, prefix), cragsNamed(server, prefix)]);
    return { places, crags };
  });
