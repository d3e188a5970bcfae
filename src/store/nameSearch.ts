import { useQuery } from '@tanstack/react-query';
import { uniq } from 'es-toolkit/array';
import { limit, orderBy, query, where } from 'firebase/firestore';
import { digestOf } from '@/domain/area';
import type { Filters } from '@/domain/filters';
import { indexByName, type Named, namePrefixOf, prefixesToTry } from '@/domain/search';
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

type NamedReader<Doc> = (server: Server, prefix: string) => Promise<Doc[]>;

async function firstFound<Doc extends Named>(server: Server, read: NamedReader<Doc>, text: string) {
  for (const prefix of prefixesToTry(text)) {
    const found = indexByName(await read(server, prefix))(text);
    if (found.length > 0) return found;
  }
  return [];
}

/** Asks the server once typing pauses. The answer may be for earlier text, so callers narrow it again. */
export function useNameQuery<Found>(
  subject: string,
  text: string,
  find: (
    lookUp: <Doc extends Named>(read: NamedReader<Doc>) => Promise<Doc[]>,
    account: Account,
  ) => Promise<Found>,
) {
  const account = useAccount();
  const wanted = namePrefixOf(text) && text.trim().toLowerCase();
  const asked = useSettled(wanted);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['named', subject, asked],
    queryFn: () => (asked ? find((read) => firstFound(account.server, read, asked), account) : null),
    initialData: asked ? undefined : null,
    placeholderData: (earlier) => earlier,
  });
  return { found: data, error, refetch, searching: wanted !== null && (isFetching || asked !== wanted) };
}

/** Crags or routes that the device does not hold. Crags arrive in the catalogue, since a card needs their counts. */
export const useServerSearch = (view: Filters['view'], text: string) =>
  useNameQuery(view, text, async (lookUp, { server, catalogue }) => {
    if (view === 'crags') {
      await catalogue.loadGuides((await lookUp(cragsNamed)).map(({ id }) => id));
      return null;
    }
    const { guides } = catalogue.state.getState();
    const routes = (await lookUp(routesNamed)).filter(({ cragId }) => !guides.has(cragId));
    const crags = await server.readByIds(
      collectionOf(server.db, 'crags'),
      uniq(routes.map(({ cragId }) => cragId)),
    );
    return { routes, crags: [...crags.values()].map((crag) => digestOf({ crag, walls: [] }, '')) };
  });

export const usePlaceSearch = (text: string) =>
  useNameQuery('places', text, async (lookUp) => {
    const [places, crags] = await Promise.all([lookUp(placesNamed), lookUp(cragsNamed)]);
    return { places, crags };
  });
