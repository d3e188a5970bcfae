import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { compact, difference } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { doc, query, where } from 'firebase/firestore';
import { useCallback, useEffect } from 'react';
import type { ChallengeInput } from '@/domain/challenges';
import type { ChallengeDoc } from '@/domain/documents';
import { afterFrame } from '@/lib/afterFrame';
import type { Account } from '@/services/account/account';
import { answerIn, answersOf } from '@/services/answers/answers';
import { useLastAnswer } from '@/services/answers/hooks';
import { slotOf } from '@/services/answers/slots';
import { useAccount } from '@/services/context';
import { followAfterPaint, liveDocument } from '@/services/live';
import { collectionOf } from '@/services/server';

export interface KnownChallenge {
  challenge: ChallengeDoc;
  joined: boolean;
}

const MINE = ['challenges'];
const invitationKey = (code: string) => ['invitation', code];

/** Puts the server's newest word on one challenge into the user's list. */
function noteChallenge(account: Account, challenge: ChallengeDoc, joined = false) {
  const answers = answersOf(account);
  const mine = answerIn(answers.state.getState(), slotOf('challenges'));
  if (!mine) return;
  const former = mine.find((known) => known.challenge.id === challenge.id);
  const current = { challenge, joined: joined || Boolean(former?.joined) };
  answers.note(
    slotOf('challenges'),
    former ? mine.map((known) => (known === former ? current : known)) : [...mine, current],
  );
}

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
  return answersOf(account).note(slotOf('challenges'), mine);
}

/** The challenges that the user has joined or organizes: from the device first, so that they work at the crag. */
export function useMyChallenges() {
  const account = useAccount();
  const kept = useLastAnswer(slotOf('challenges'));
  const fetched = useQuery({
    queryKey: MINE,
    queryFn: () => afterFrame().then(() => fetchMine(account)),
    gcTime: Infinity,
  });
  useFocusEffect(
    useCallback(
      () => void account.queries.refetchQueries({ queryKey: MINE, stale: true }, { cancelRefetch: false }),
      [account],
    ),
  );
  return { data: kept ?? fetched.data, error: fetched.error, retry: fetched.refetch };
}

/** Brings corrections and new entrants into the user's list while one of its challenges is open. */
function useFollowed(challengeId: string | undefined) {
  const account = useAccount();
  useEffect(() => {
    if (!challengeId) return undefined;
    return followAfterPaint(liveDocument(doc(collectionOf(account.server.db, 'challenges'), challengeId)), {
      onData: (challenge) => challenge && noteChallenge(account, challenge),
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
  } = useQuery({ ...invitationQuery(useAccount(), code), enabled: Boolean(mine.data ?? mine.error) && !own });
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
  const account = useAccount();
  return useMutation({
    mutationFn: () => account.server.call('joinChallenge', { code }),
    onSuccess(invitation) {
      account.queries.setQueryData(invitationKey(code), invitation);
      noteChallenge(account, invitation.challenge, invitation.joined);
      void account.queries.invalidateQueries({ queryKey: MINE });
    },
  });
}

export function useChallengeSaving(challengeId: string) {
  const account = useAccount();
  return useMutation({
    mutationFn: (challenge: ChallengeInput) =>
      account.server.call('saveChallenge', { challengeId, challenge }),
    onSuccess({ challenge }) {
      noteChallenge(account, challenge);
      void account.queries.invalidateQueries({ queryKey: MINE });
    },
  });
}
