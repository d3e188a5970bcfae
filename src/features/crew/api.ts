import { keepPreviousData, type QueryClient, skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { minBy } from 'es-toolkit/array';
import { limit, orderBy, query, where } from 'firebase/firestore';
import { useState } from 'react';
import type { GuideCrag } from '@/domain/guide';
import type { CrewFacts, CrewInput, Team, TeamChange } from '@/domain/teams';
import { hasAny, trackChanges } from '@/lib/trackChanges';
import type { Account } from '@/services/account/account';
import { answersOf } from '@/services/answers/answers';
import { slotOf } from '@/services/answers/slots';
import { batched } from '@/services/batched';
import { useAccount } from '@/services/context';
import { collectionOf, type Server } from '@/services/server';
import { useCatalogue } from '@/store/catalogue';
import { useNameQuery } from '@/store/nameSearch';

const MOST_FOUND = 30;

export const crewTeam = (crewId: string) => ({ teamKind: 'crew', teamId: crewId }) satisfies Team;

const crewsNamed = ({ db, readAll }: Server, prefix: string) =>
  readAll(
    query(
      collectionOf(db, 'crews'),
      where('namePrefixes', 'array-contains', prefix),
      orderBy('nameLength'),
      limit(MOST_FOUND),
    ),
  );

export const useCrewsNamed = (text: string) => useNameQuery('crews', text, (lookUp) => lookUp(crewsNamed));

/** Largest first. While it loads, the answer may be for earlier crags. */
export function useCrewsAt(cragIds: string[]) {
  const { server } = useAccount();
  return useQuery({
    queryKey: ['crews at', cragIds],
    queryFn: async () =>
      cragIds.length === 0
        ? []
        : server.readAll(
            query(
              collectionOf(server.db, 'crews'),
              where('cragId', 'in', cragIds),
              orderBy('memberCount', 'desc'),
              limit(MOST_FOUND),
            ),
          ),
    placeholderData: keepPreviousData,
  });
}

/** One of the viewer's crews that the climber is in too, or `null`. */
export function useSharedCrew(climberId: string, myCrewIds: readonly string[]) {
  const { server } = useAccount();
  const membershipsIn = (crewId: string) =>
    server.readAll(
      query(
        collectionOf(server.db, 'memberships'),
        where('teamKind', '==', 'crew'),
        where('teamId', '==', crewId),
        where('status', '==', 'active'),
        where('userId', '==', climberId),
      ),
    );
  return useQuery({
    queryKey: ['shared crew', climberId, myCrewIds],
    async queryFn() {
      const shared = (await Promise.all(myCrewIds.map(membershipsIn))).flat();
      // The crew that they joined first holds the most of their past.
      return minBy(shared, ({ createdAt }) => createdAt)?.teamId ?? null;
    },
    gcTime: 0,
  });
}

const loadCrag = batched((server, cragIds) => server.readByIds(collectionOf(server.db, 'crags'), cragIds));

/** A crag's name and picture, without loading its guide. */
export function useCragFacts(cragId: string | null): GuideCrag | null | undefined {
  const { server } = useAccount();
  const held = useCatalogue(({ guides }) => (cragId ? guides.get(cragId)?.crag : undefined));
  const { data } = useQuery({
    queryKey: ['crag', cragId],
    queryFn: cragId && !held ? () => loadCrag(server, cragId) : skipToken,
  });
  return held ?? data;
}

/** Leaves what a screen knows of a crew for the crew's page, which then paints at once. */
export const noteCrew = (account: Account, crew: CrewFacts) =>
  void answersOf(account).note(slotOf('crews', crew.id), crew);

export function refreshFoundCrews(queries: QueryClient) {
  for (const queryKey of [['crews at'], ['named', 'crews']]) void queries.invalidateQueries({ queryKey });
}

export function useCrewFounding(crewId: string) {
  const { server, queries } = useAccount();
  const [correctionsIn] = useState(() => trackChanges<CrewInput>());
  const correct = (change: TeamChange) => server.call('changeTeam', { team: crewTeam(crewId), change });
  return useMutation({
    async mutationFn(crew: CrewInput) {
      const { gateMode, ...details } = correctionsIn(crew);
      await server.call('createCrew', { crewId, crew });
      if (gateMode) await correct({ action: 'setGate', gateMode });
      if (hasAny(details)) await correct({ action: 'editCrew', name: crew.name, cragId: crew.cragId });
    },
    onSuccess: () => refreshFoundCrews(queries),
  });
}
