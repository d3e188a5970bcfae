import { chunk, partition, union } from 'es-toolkit/array';
import type { Services } from '../ports';
import { isCacheKey, KEY_ROOT, type UserKeys } from './keys';
import type { RoomMaker } from './shelf';

const KEYS_A_STEP = 8;

/** Crag ids, the most wanted first. */
export interface WantedCrags {
  /** Saved, or part of a kept trip. */
  chosen: string[];
  /** Nearby or opened. */
  handy: string[];
}

/** What goes when the disk is full, in order. Queues, profiles and choices never do. */
export const roomMaker =
  (
    { storage, photoCopies }: Pick<Services, 'storage' | 'photoCopies'>,
    keys: UserKeys,
    wantedCrags: () => WantedCrags,
  ): RoomMaker =>
  async () => {
    let left = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_ROOT) && isCacheKey(key));
    const photos = await photoCopies.list().catch(() => []);
    const { chosen, handy } = wantedCrags();
    // The nearest crag is likely the one that the climber is standing at.
    const precious = union(handy.slice(0, 1), chosen);
    const ranks = new Map(union(precious, handy).map((id, rank) => [keys.guides + id, rank]));
    const rankOf = (key: string) => ranks.get(key) ?? ranks.size;
    left.sort((a, b) => rankOf(b) - rankOf(a));

    function drop(matches: (key: string) => boolean) {
      const [going, staying] = partition(left, matches);
      left = staying;
      return chunk(going, KEYS_A_STEP).map((some) => () => storage.multiRemove(some));
    }
    const isGuide = (key: string) => key.startsWith(keys.guides);

    return [
      ...drop((key) => !key.startsWith(keys.everything)),
      ...drop((key) => key.startsWith(keys.answers)),
      ...drop((key) => isGuide(key) && rankOf(key) >= precious.length),
      ...photos.map((photo) => () => photoCopies.remove(photo.key)),
      ...drop((key) => key.startsWith(keys.logbook)),
      ...drop(isGuide),
      ...drop(() => true),
    ];
  };
