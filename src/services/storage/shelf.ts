import { attempt } from 'es-toolkit/util';
import type { z } from 'zod';
import { Refusal } from '@/domain/refusal';
import type { DeviceStorage } from '../ports';
import { isCacheKey } from './keys';

type Entries = Record<string, unknown>;

/** JSON on the device, checked when it is read back. */
export function openShelf(storage: DeviceStorage) {
  const write = async (entries: Entries) =>
    storage.multiSet(Object.entries(entries).map(([key, value]) => [key, JSON.stringify(value)]));

  const keysIn = async (folder: string) =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(folder));

  // AsyncStorage throws on an empty list.
  const remove = async (keys: string[]) => (keys.length > 0 ? storage.multiRemove(keys) : undefined);

  /** Missing and damaged entries are left out. */
  async function read<Value>(keys: string[], schema: z.ZodType<Value>): Promise<Value[]> {
    const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
    return entries.flatMap(([, text]) => {
      const [, value] = attempt(() => (text === null ? null : schema.parse(JSON.parse(text))));
      return value === null ? [] : [value];
    });
  }

  return {
    keysIn,
    read,
    remove,

    /** For what exists nowhere else: makes room by dropping caches, and refuses if that is not enough. */
    async keep(entries: Entries): Promise<void> {
      await write(entries)
        .catch(async () => {
          await remove((await storage.getAllKeys()).filter(isCacheKey));
          await write(entries);
        })
        .catch(() => {
          throw new Refusal(
            'This phone’s storage is full, so that wasn’t saved. Free some space and try again.',
          );
        });
    },

    /** For what can be fetched again. Tells whether there was room. */
    cache: (entries: Entries): Promise<boolean> =>
      write(entries).then(
        () => true,
        () => false,
      ),
  };
}
export type Shelf = ReturnType<typeof openShelf>;
