import { z } from 'zod';
import type { Services } from '../ports';
import { patiently } from '../server';
import { DISCARDED_PHOTOS } from '../storage/keys';
import { openShelf } from '../storage/shelf';

type Phone = Pick<Services, 'media' | 'storage'>;

async function removeAndForget({ media, storage }: Phone, key: string) {
  if (!media) return;
  await patiently(() => media.remove(key));
  await openShelf(storage).remove([DISCARDED_PHOTOS + key]);
}

/** Removes photos from the store, and never fails: the device remembers each one until it has gone. */
export async function discardPhotos(phone: Phone, keys: string[]) {
  if (!phone.media) return;
  await Promise.allSettled(
    keys.map(async (key) => {
      await openShelf(phone.storage).cache({ [DISCARDED_PHOTOS + key]: key });
      await removeAndForget(phone, key);
    }),
  );
}

/** Tries again the removals that failed, or that a killed app left undone. */
export async function finishDiscards(phone: Phone) {
  const shelf = openShelf(phone.storage);
  const keys = await shelf.read(await shelf.keysIn(DISCARDED_PHOTOS), z.string());
  await Promise.allSettled(keys.map((key) => removeAndForget(phone, key)));
}
