import { unionBy } from 'es-toolkit/array';
import { type Firestore, limit, orderBy, query, where } from 'firebase/firestore';
import { useCallback, useMemo } from 'react';
import type { MembershipStatus, Team } from '@/domain/teams';
import { slotOf } from '@/services/answers/slots';
import { useAccount } from '@/services/context';
import { keptIn, liveQuery } from '@/services/live';
import { collectionOf } from '@/services/server';
import { useLive } from '@/store/live';
import { useLivePages } from '@/store/livePages';
import { crewTeam } from '../../api';

const PAGE_SIZE = 30;
/** How many members stand in a crew's portrait. */
const IN_PORTRAIT = 5;

const rosterSlot = (crewId: string) => slotOf('rosters', crewId);

/** Longest-standing first. The rules show members only to members, and requests only to stewards. */
const rosterOf = (db: Firestore, { teamKind, teamId }: Team, status: MembershipStatus, most?: number) =>
  query(
    collectionOf(db, 'memberships'),
    where('teamKind', '==', teamKind),
    where('teamId', '==', teamId),
    where('status', '==', status),
    orderBy('createdAt'),
    ...(most ? [limit(most)] : []),
  );

const stewardsOf = (db: Firestore, { teamKind, teamId }: Team) =>
  query(
    collectionOf(db, 'memberships'),
    where('teamKind', '==', teamKind),
    where('teamId', '==', teamId),
    where('status', '==', 'active'),
    where('role', '==', 'steward'),
  );

export function useJoinRequests({ teamKind, teamId }: Team, isSteward: boolean) {
  const { db } = useAccount().server;
  return useLive(
    useMemo(
      () => (isSteward ? liveQuery(rosterOf(db, { teamKind, teamId }, 'requested')) : null),
      [db, teamKind, teamId, isSteward],
    ),
  ).data;
}

/** The members a page at a time, and every steward, however lately they joined. */
export function useTeamMates({ teamKind, teamId }: Team, isMember: boolean) {
  const { db } = useAccount().server;
  const { pages, ...source } = useLivePages(
    useMemo(() => (isMember ? [teamId] : []), [isMember, teamId]),
    {
      queryFor: useCallback((id: string) => rosterOf(db, { teamKind, teamId: id }, 'active'), [db, teamKind]),
      pageSize: PAGE_SIZE,
      slotFor: teamKind === 'crew' ? rosterSlot : undefined,
    },
  );
  const { docs, hasMore = false } = pages?.[0] ?? {};
  const stewards = useLive(
    useMemo(
      () => (hasMore ? liveQuery(stewardsOf(db, { teamKind, teamId })) : null),
      [db, teamKind, teamId, hasMore],
    ),
  ).data;
  const data = useMemo(() => docs && unionBy(docs, stewards ?? [], ({ userId }) => userId), [docs, stewards]);
  return { ...source, data, hasMore };
}

/** The head of a crew's roster, for its members. */
export function usePortraitMembers(crewId: string, isMember: boolean) {
  const { db } = useAccount().server;
  return useLive(
    useMemo(
      () =>
        isMember
          ? keptIn(
              slotOf('portraits', crewId),
              liveQuery(rosterOf(db, crewTeam(crewId), 'active', IN_PORTRAIT)),
            )
          : null,
      [db, crewId, isMember],
    ),
  ).data;
}
