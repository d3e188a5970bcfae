import { isPlainObject } from 'es-toolkit/predicate';
import { z } from 'zod';
import { type CragDigest, packDigest, unpackArea } from '@/domain/area';
import { areaIdOf } from '@/domain/geo';
import type { AccountBase } from '../account/base';
import { collectionOf } from '../server';
import type { CatalogueStore } from './catalogue';
import { boundedMemory } from './memory';
import { sharedLoads } from './sharedLoads';

export interface LoadedArea {
  id: string;
  crags: CragDigest[];
  fetchedAt: number;
}

export const AREA_FRESH_MS = 5 * 60_000;
const SPARE_AREAS = 20;

const storedAreaSchema = z.object({
  id: z.string(),
  fetchedAt: z.number(),
  // Unpacking fails on a damaged entry, so checking each one first would only slow a launch.
  crags: z.custom<Record<string, string>>(isPlainObject).transform(unpackArea),
});

const packedArea = (area: LoadedArea) => ({
  ...area,
  crags: Object.fromEntries(area.crags.map((crag) => [crag.id, packDigest(crag)])),
});

export function openAreas({ server, shelf, keys }: AccountBase, state: CatalogueStore) {
  const memory = boundedMemory(SPARE_AREAS);
  const loaded = (id: string) => state.getState().areas.get(id);
  let distrustBefore = Date.now();

  /** Makes the next `load` ask the server again. */
  function expire() {
    distrustBefore = Date.now();
  }

  function show(areas: LoadedArea[]) {
    if (areas.length === 0) return;
    state.setState((known) => ({
      areas: memory.adding(
        known.areas,
        areas.map((area) => [area.id, area]),
      ),
    }));
  }

  const write = (areas: LoadedArea[]) =>
    shelf.cache(Object.fromEntries(areas.map((area) => [keys.areas + area.id, packedArea(area)])));

  async function accept(areas: LoadedArea[]) {
    show(areas);
    await write(areas);
  }

  const read = sharedLoads(async (ids) => {
    const stored = await shelf.read(
      ids.map((id) => keys.areas + id),
      storedAreaSchema,
    );
    show(stored.filter(({ id }) => !loaded(id)));
  });

  const download = sharedLoads(async (ids) => {
    const found = await server.readByIds(collectionOf(server.db, 'areas'), ids);
    // An area with no document is stored too: "no crags here" is an answer that works offline.
    await accept(
      ids.map((id) => ({ id, crags: unpackArea(found.get(id)?.crags ?? {}), fetchedAt: Date.now() })),
    );
  });

  function isFresh(id: string) {
    const fetchedAt = loaded(id)?.fetchedAt ?? 0;
    // A time in the future means that the clock has been set back since.
    return fetchedAt > Math.max(distrustBefore, Date.now() - AREA_FRESH_MS) && fetchedAt <= Date.now();
  }

  /** Into memory, without asking the server. Gives the crags of those areas that the device has. */
  async function recall(ids: readonly string[]) {
    await read(ids.filter((id) => !loaded(id)));
    return ids.flatMap((id) => loaded(id)?.crags ?? []);
  }

  async function load(ids: readonly string[]) {
    await recall(ids);
    await download(ids.filter((id) => !isFresh(id)));
  }

  return {
    recall,
    hold: memory.hold,
    isHeld: memory.isHeld,
    expire,
    load,

    /** Loads them, and writes again any that memory has outlasted on the disk. */
    store: (ids: readonly string[]) =>
      load(ids).finally(async () => {
        const onDisk = new Set(await shelf.keysIn(keys.areas));
        await write(ids.flatMap((id) => (onDisk.has(keys.areas + id) ? [] : (loaded(id) ?? []))));
      }),

    /** Out of memory, unless something holds them. */
    putAway: (ids: readonly string[]) =>
      state.setState((known) => ({
        areas: new Map([...known.areas].filter(([id]) => memory.isHeld(id) || !ids.includes(id))),
      })),

    /** Whether the crag's area lists another version of its guide, or no longer lists it at all. */
    disagreeWith(digest: CragDigest) {
      const listed = loaded(areaIdOf(digest))?.crags;
      return (
        listed !== undefined &&
        listed.find(({ id }) => id === digest.id)?.guideVersion !== digest.guideVersion
      );
    },

    /** Corrects a crag's entry, in the area that it now lies in. */
    relist: (digest: CragDigest) =>
      accept(
        [...state.getState().areas.values()].flatMap((area) => {
          const others = area.crags.filter(({ id }) => id !== digest.id);
          if (area.id === areaIdOf(digest)) return [{ ...area, crags: [...others, digest] }];
          return others.length < area.crags.length ? [{ ...area, crags: others }] : [];
        }),
      ),
  };
}
export type Areas = ReturnType<typeof openAreas>;
