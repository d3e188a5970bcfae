import type { Appearance } from '@/domain/people';
import { useAccount } from '@/services/context';

/** Queues the change, which shows at once. It rejects only when the device could not store it. */
export function useChangeAppearance() {
  const { outbox, standing } = useAccount();
  return (changes: Partial<Appearance>) =>
    outbox.add({ kind: 'setAppearance', changes, atLevel: standing.getState().character.level });
}
