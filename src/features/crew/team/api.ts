import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';
import { doc, limit, orderBy, query, where } from 'firebase/firestore';
import { useMemo } from 'react';
import type { MembershipStatus, Team, TeamChange } from '@/domain/teams';
import { useAccount } from '@/services/context';
import { liveDocument, liveQuery } from '@/services/live';
import { collectionOf } from '@/services/server';
import { useLive } from '@/store/live';

/** The crag or the crew itself, which anyone may read. */
export function useTeamDetails<Kind extends Team['teamKind']>({
  teamKind,
  teamId,
}: {
  teamKind: Kind;
  teamId: string;
}) {
  const { db } = useAccount().server;
  return useLive(
    useMemo(
      // The id may come from a link, and Firestore throws on one that is not a single path segment.
      () => liveDocument(doc(collectionOf(db, `${teamKind}s`), encodeURIComponent(teamId))),
      [db, teamKind, teamId],
    ),
  );
}

/** Firestore serves every caller from one listener. */
export function useMyMemberships() {
  const { server, userId } = useAccount();
  return useLive(
    useMemo(
      () => liveQuery(query(collectionOf(server.db, 'memberships'), where('userId', '==', userId))),
      [server, userId],
    ),
  );
}

/** The viewer's membership: `undefined` until it is known, and `null` for a stranger. */
export function useMyMembership({ teamKind, teamId }: Team) {
  const { data } = useMyMemberships();
  return data && (data.find((mine) => mine.teamKind === teamKind && mine.teamId === teamId) ?? null);
}

/** Longest-standing first. The rules show members to members and requests to stewards, so `allowed` must agree. */
export function useRoster(
  { teamKind, teamId }: Team,
  status: MembershipStatus,
  allowed: boolean,
  most?: number,
) {
  const { db } = useAccount().server;
  return useLive(
    useMemo(() => {
      if (!allowed) return null;
      return liveQuery(
        query(
          collectionOf(db, 'memberships'),
          where('teamKind', '==', teamKind),
          where('teamId', '==', teamId),
          where('status', '==', status),
          orderBy('createdAt'),
          ...(most ? [limit(most)] : []),
        ),
      );
    }, [db, teamKind, teamId, status, allowed, most]),
  );
}

export function useTeamChange({ teamKind, teamId }: Team) {
  const { server, catalogue } = useAccount();
  return useMutation({
    mutationFn: (change: TeamChange) => server.call('changeTeam', { team: { teamKind, teamId }, change }),
    // A crag's page reads its stewards from the guide.
    onSuccess: () => void (teamKind === 'crag' && catalogue.refreshGuide(teamId).catch(noop)),
  });
}
