import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';
import { type CollectionReference, doc, query, where } from 'firebase/firestore';
import { useEffect, useMemo } from 'react';
import type { MembershipDoc } from '@/domain/documents';
import type { Team, TeamChange } from '@/domain/teams';
import { answersOf } from '@/services/answers/answers';
import { MEMBERS_ONLY, slotOf } from '@/services/answers/slots';
import { useAccount } from '@/services/context';
import { keptIn, liveDocument, liveQuery } from '@/services/live';
import { collectionOf } from '@/services/server';
import { useCatalogue } from '@/store/catalogue';
import { useLive } from '@/store/live';
import { refreshFoundCrews } from '../api';

// The id may come from a link, and Firestore throws on one that is not a single path segment.
const liveTeam = <Doc>(teams: CollectionReference<Doc>, id: string) =>
  liveDocument(doc(teams, encodeURIComponent(id)));

/** Nothing without an id. */
export function useCrew(crewId: string | null) {
  const { db } = useAccount().server;
  return useLive(
    useMemo(
      () => (crewId ? keptIn(slotOf('crews', crewId), liveTeam(collectionOf(db, 'crews'), crewId)) : null),
      [db, crewId],
    ),
  );
}

/** The crag or the crew itself, which anyone may read. */
export function useTeamDetails({ teamKind, teamId }: Team) {
  const { db } = useAccount().server;
  const isCrew = teamKind === 'crew';
  const crew = useCrew(isCrew ? teamId : null);
  const inGuide = useCatalogue(({ guides }) => guides.get(teamId)?.crag);
  const { data = inGuide, ...crag } = useLive(
    useMemo(() => (isCrew ? null : liveTeam(collectionOf(db, 'crags'), teamId)), [db, isCrew, teamId]),
  );
  return isCrew ? crew : { ...crag, data };
}

export const activeCrewIds = (memberships: MembershipDoc[]) =>
  memberships.flatMap(({ teamKind, status, teamId }) =>
    teamKind === 'crew' && status === 'active' ? teamId : [],
  );

/** Firestore serves every caller from one listener. What the device holds of a crew goes with the membership. */
export function useMyMemberships() {
  const account = useAccount();
  const { server, userId } = account;
  const memberships = useLive(
    useMemo(
      () =>
        keptIn(
          slotOf('memberships'),
          liveQuery(query(collectionOf(server.db, 'memberships'), where('userId', '==', userId))),
        ),
      [server, userId],
    ),
  );
  const { data } = memberships;
  useEffect(() => {
    if (data) for (const kind of MEMBERS_ONLY) void answersOf(account).keepOnly(kind, activeCrewIds(data));
  }, [account, data]);
  return memberships;
}

/** The viewer's membership: `undefined` until it is known, and `null` for a stranger. */
export function useMyMembership({ teamKind, teamId }: Team) {
  const { data } = useMyMemberships();
  return data && (data.find((mine) => mine.teamKind === teamKind && mine.teamId === teamId) ?? null);
}

export function useTeamChange({ teamKind, teamId }: Team) {
  const { server, catalogue, queries } = useAccount();
  return useMutation({
    mutationFn: (change: TeamChange) => server.call('changeTeam', { team: { teamKind, teamId }, change }),
    onSuccess() {
      // A crag's page reads its stewards from the guide.
      if (teamKind === 'crag') catalogue.refreshGuide(teamId).catch(noop);
      else refreshFoundCrews(queries);
    },
  });
}
