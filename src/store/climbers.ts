import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { Character } from '@/domain/people';
import { isProfileKnown } from '@/services/account/profile';
import { answersOf } from '@/services/answers/answers';
import { useLastAnswer } from '@/services/answers/hooks';
import { slotOf } from '@/services/answers/slots';
import { batched } from '@/services/batched';
import { useAccount } from '@/services/context';
import { collectionOf } from '@/services/server';

const loadCharacter = batched((server, userIds) =>
  server.readByIds(collectionOf(server.db, 'characters'), userIds),
);

/** Anyone's public character: `undefined` while it loads, and `null` once their account is gone. */
export function useClimber(userId: string): Character | null | undefined {
  const account = useAccount();
  const isMe = userId === account.userId;
  const mine = useStore(account.standing, (standing) =>
    isMe && isProfileKnown(standing) ? standing.character : undefined,
  );
  const slot = slotOf('characters', userId);
  const kept = useLastAnswer(slot);
  const { data = kept } = useQuery({
    queryKey: ['character', userId],
    queryFn: async () => answersOf(account).note(slot, await loadCharacter(account.server, userId)),
    enabled: !isMe,
    staleTime: 5 * 60_000,
  });
  return mine ?? data;
}
