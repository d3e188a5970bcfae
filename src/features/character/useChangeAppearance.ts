import { omitBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import type { Appearance } from '@/domain/people';
import { useAccount } from '@/services/context';

/**
 * Queues the change, which shows at once. It rejects only when the device could not store it. What stays
 * the same is not sent, since the server may hold something newer than this device has seen.
 */
export function useChangeAppearance() {
  const { outbox, standing } = useAccount();
  return async (wanted: Partial<Appearance>) => {
    const { character } = standing.getState();
    const changes = omitBy(wanted, (value, field) => isEqual(value, character[field]));
    if (Object.keys(changes).length === 0) return;
    await outbox.add({ kind: 'setAppearance', changes, atLevel: character.level });
  };
}
