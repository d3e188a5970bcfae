import { chunk } from 'es-toolkit/array';
import { retry } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';
import { attempt } from 'es-toolkit/util';
import type { z } from 'zod';
import { Refusal } from '@/domain/refusal';
import type { DeviceStorage } from '../ports';

type Entries = Record<string, unknown>;

/** Steps that each free some room, the cheapest loss first. */
export type RoomMaker = () => Promise<(() => Promise<unknown>)[]>;

const KEYS_WEIGHED_AT_ONCE = 20;
/** For a shorter entry, zod takes longer to compile its parser than to do without. */
const WORTH_COMPILING_CHARS = 10_000;

/** JSON on the device, checked when it is read back. */
export function openShelf(storage: DeviceStorage, waysToMakeRoom: RoomMaker = async () => []) {
  const writing = new Set<Promise<void>>();
  let erased = false;

  async function write(entries: Entries): Promise<boolean> {
    const pairs = Object.entries(entries).map(([key, value]): [string, string] => [
      key,
      JSON.stringify(value),
    ]);
    // AsyncStorage throws on an empty list.
    if (erased || pairs.length === 0) return !erased;
    const underWay = storage.multiSet(pairs);
    writing.add(underWay);
    const [{ status }] = await Promise.allSettled([underWay]);
    writing.delete(underWay);
    return status === 'fulfilled';
  }

  /** One unreadable row fails every key that was asked for with it, so then each is asked for alone. */
  async function readTexts(keys: string[]): Promise<string[]> {
    const entries = await (keys.length === 0
      ? []
      : storage.multiGet(keys).catch(async () => {
          const readable = [];
          for (const key of keys)
            readable.push(...(await retry(() => storage.multiGet([key]), 2).catch(() => [])));
          return readable;
        }));
    return entries.flatMap(([, text]) => text ?? []);
  }

  let listing: Promise<readonly string[]> | undefined;

  /** Folders that are asked for in one go, as at a launch, share one listing of the device. */
  async function keysIn(folder: string) {
    const all = (listing ??= storage.getAllKeys());
    void Promise.resolve().then(() => (listing = undefined));
    return (await all).filter((key) => key.startsWith(folder));
  }

  const remove = async (keys: string[]) => (keys.length > 0 ? storage.multiRemove(keys) : undefined);

  return {
    keysIn,
    remove,

    /** Never fails: missing, unreadable and damaged entries are left out. */
    read: async <Value>(keys: string[], schema: z.ZodType<Value>): Promise<Value[]> =>
      (await readTexts(keys)).flatMap((text) => {
        const [, value] = attempt(() =>
          schema.parse(JSON.parse(text), { jitless: text.length < WORTH_COMPILING_CHARS }),
        );
        return value === null ? [] : [value];
      }),

    /** For what can be fetched again. Tells whether there was room. */
    cache: write,

    /** For what exists nowhere else: drops as little cache as makes room, and refuses if all is not enough. */
    async keep(entries: Entries): Promise<void> {
      if (await write(entries)) return;
      for (const makeRoom of erased ? [] : await waysToMakeRoom().catch(() => [])) {
        await Promise.allSettled([makeRoom()]);
        if (await write(entries)) return;
      }
      throw new Refusal('This phone’s storage is full, so that wasn’t saved. Free some space and try again.');
    },

    async bytesIn(folder: string): Promise<number> {
      let bytes = 0;
      for (const some of chunk(await keysIn(folder), KEYS_WEIGHED_AT_ONCE))
        bytes += sumBy(await readTexts(some), (text) => new TextEncoder().encode(text).length);
      return bytes;
    },

    /** Empties a folder for good: this shelf takes no write afterwards. */
    async erase(folder: string) {
      erased = true;
      await Promise.allSettled([...writing]);
      await remove(await keysIn(folder));
    },
  };
}
export type Shelf = ReturnType<typeof openShelf>;
