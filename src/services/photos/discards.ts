import { z } from 'zod';
import type { Services } from '../ports';
import { patiently } from '../server';
import { DISCARDED_PHOTOS } from '../storage/keys';
import { openShelf } from '../storage/shelf';

type Phone = Pick<Services, 'media' | 'storage'>;

/** Removes photos from the store, and never fails: the device remembers each one until it has gone. */
export async function discardPhotos({ media, storage }: Phone, keys: string[]) {
  if (!media) return;
  const shelf = openShelf(storage);
  await Promise.allSettled(
    keys.map(async (key) => {
      await shelf.cache({ [DISCARDED_PHOTOS + key]: key });
      await patiently(() => media.remove(key));
      await shelf.remove([DISCARDED_PHOTOS + key]);
    }),
  );
}

/** Tries again the removals that failed, or that a killed app left undone. */
export async function finishDiscards(phone: Phone) {
  const shelf = openShelf(phone.storage);
  await discardPhotos(phone, await shelf.read(await shelf.keysIn(DISCARDED_PHOTOS), z.string()));
}
