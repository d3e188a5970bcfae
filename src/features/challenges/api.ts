import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { compact, difference } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { doc, query, where } from 'firebase/firestore';
import { useEffect } from 'react';
import { z } from 'zod';
import { type ChallengeInput, challengeInputSchema } from '@/domain/challenges';
import type { ChallengeDoc } from '@/domain/documents';
import { routeStampSchema } from '@/domain/routes';
import type { Account } from '@/services/account/account';
import { useAccount } from '@/services/context';
import { liveDocument } from '@/services/live';
import { collectionOf } from '@/services/server';

export interface KnownChallenge {
  challenge: ChallengeDoc;
  joined: boolean;
}

const storedSchema: z.ZodType<KnownChallenge[]> = z.array(
  z.object({
    challenge: challengeInputSchema.safeExtend({
      id: z.string(),
      organizerId: z.string().nullable(),
      code: z.string(),
      routes: z.array(routeStampSchema),
      entrantCount: z.int(),
      createdAt: z.number(),
    }),
    joined: z.boolean(),
  }),
);

const MINE = ['challenges'];
const invitationKey = (code: string) => ['invitation', code];

const storeMine = (account: Account, mine: KnownChallenge[]) =>
  account.shelf.cache({ [account.keys.challenges]: mine });

async function fetchMine(account: Account): Promise<KnownChallenge[]> {
  const { server, userId } = account;
  const [entries, organized] = await Promise.all([
    server.readAll(query(collectionOf(server.db, 'entries'), where('userId', '==', userId))),
    server.readMap(query(collectionOf(server.db, 'challenges'), where('organizerId', '==', userId))),
  ]);
  const joinedIds = entries.map(({ challengeId }) => challengeId);
  // One by one: the rules look up an entry for each, and allow a query only ten look-ups.
  const others = await Promise.all(
    difference(joinedIds, [...organized.keys()]).map((id) =>
      server.readOne(doc(collectionOf(server.db, 'challenges'), id)),
    ),
  );
  const mine = [...organized.values(), ...compact(others)].map((challenge) => ({
    challenge,
    joined: joinedIds.includes(challenge.id),
  }));
  await storeMine(account, mine);
  return mine;
}

/** The challenges that the user has joined or organizes: from the device first, so that they work at the crag. */
export function useMyChallenges() {
  const account = useAccount();
  const stored = useQuery({
    queryKey: ['stored challenges'],
    queryFn: () => account.shelf.read([account.keys.challenges], storedSchema),
    staleTime: Infinity,
  });
  // Subscribing again on each return to the screen refreshes a list that has gone stale.
  const fetched = useQuery({
    queryKey: MINE,
    queryFn: () => fetchMine(account),
    gcTime: Infinity,
    subscribed: useIsFocused(),
  });
  return {
    data: fetched.data ?? stored.data?.[0],
    settled: fetched.isFetched && stored.isFetched,
    error: fetched.error,
    retry: fetched.refetch,
  };
}

/** Brings corrections and new entrants into the user's list while one of its challenges is open. */
function useFollowed(challengeId: string | undefined) {
  const account = useAccount();
  useEffect(() => {
    if (!challengeId) return undefined;
    return liveDocument(doc(collectionOf(account.server.db, 'challenges'), challengeId))({
      onData(challenge) {
        const mine = account.queries.setQueryData<KnownChallenge[]>(MINE, (earlier) =>
          earlier?.map((known) => (known.challenge.id === challenge?.id ? { ...known, challenge } : known)),
        );
        if (mine) void storeMine(account, mine);
      },
      onOffline: noop,
      onRefused: noop,
    });
  }, [account, challengeId]);
}

const invitationQuery = ({ server }: Account, code: string) => ({
  queryKey: invitationKey(code),
  queryFn: () => server.call('findChallenge', { code }),
});

/** Look-ups by code are throttled, so only a challenge that is not the user's own costs one. */
export function useChallengeByCode(code: string) {
  const mine = useMyChallenges();
  const own = mine.data?.find(({ challenge }) => challenge.code === code);
  useFollowed(own?.challenge.id);
  const {
    data: invitation,
    error,
    refetch,
  } = useQuery({ ...invitationQuery(useAccount(), code), enabled: mine.settled && !own });
  const challenge = (own ?? invitation)?.challenge;
  return {
    data: challenge && {
      challenge,
      joined: Boolean(own?.joined || invitation?.joined),
      entrantIds: invitation?.entrantIds ?? [],
    },
    error,
    retry: refetch,
  };
}

/** Checks a code before its page opens, and leaves the answer for that page. */
export function useCodeLookUp() {
  const account = useAccount();
  const mine = useMyChallenges().data;
  return useMutation({
    async mutationFn(code: string) {
      if (!mine?.some(({ challenge }) => challenge.code === code))
        await account.queries.fetchQuery(invitationQuery(account, code));
    },
  });
}

export function useJoining(code: string) {
  const { server, queries } = useAccount();
  return useMutation({
    mutationFn: () => server.call('joinChallenge', { code }),
    onSuccess(invitation) {
      queries.setQueryData(invitationKey(code), invitation);
      void queries.invalidateQueries({ queryKey: MINE });
    },
  });
}

export function useChallengeSaving(challengeId: string) {
  const { server, queries } = useAccount();
  return useMutation({
    mutationFn: (challenge: ChallengeInput) => server.call('saveChallenge', { challengeId, challenge }),
    onSuccess: () => queries.invalidateQueries({ queryKey: MINE, refetchType: 'all' }),
  });
}
