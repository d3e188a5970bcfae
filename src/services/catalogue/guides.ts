import { compact } from 'es-toolkit/array';
import { doc } from 'firebase/firestore';
import { z } from 'zod';
import { type CragDigest, digestOf } from '@/domain/area';
import type { GuideDoc } from '@/domain/documents';
import { type Guide, routesOf, unpackGuide } from '@/domain/guide';
import { Refusal } from '@/domain/refusal';
import type { RouteFacts } from '@/domain/routes';
import type { AccountBase } from '../account/base';
import { collectionOf, inQueryBatches } from '../server';
import type { Areas } from './areas';
import type { CatalogueStore } from './catalogue';
import { boundedMemory } from './memory';
import { sharedLoads } from './sharedLoads';
import { inWaves } from './waves';

export interface LoadedGuide extends Guide {
  routes: RouteFacts[];
  digest: CragDigest;
}

const SPARE_GUIDES = 30;

function loadedGuide({ packed, version }: GuideDoc): LoadedGuide {
  const guide = unpackGuide(packed);
  return { ...guide, routes: routesOf(guide), digest: digestOf(guide, version) };
}

const storedGuideSchema = z.object({ version: z.string(), packed: z.string() }).transform(loadedGuide);

export function openGuides({ server, shelf, keys }: AccountBase, state: CatalogueStore, areas: Areas) {
  const memory = boundedMemory(SPARE_GUIDES);
  const loaded = (id: string) => state.getState().guides.get(id);
  /** What is known to be on the disk, so that it can be kept up to date without being in memory. */
  const stored = new Map<string, { digest: CragDigest; photoKeys: string[] }>();
  let hadRoom = true;

  function noteStored({ crag, walls, digest }: LoadedGuide) {
    const photoKeys = compact([crag.heroPhotoKey, ...walls.map((wall) => wall.topoPhotoKey)]);
    stored.set(crag.id, { digest, photoKeys });
  }

  function show(guides: LoadedGuide[]) {
    if (guides.length === 0) return;
    state.setState((known) => ({
      guides: memory.adding(
        known.guides,
        guides.map((guide) => [guide.crag.id, guide]),
      ),
    }));
  }

  async function accept(docs: GuideDoc[]) {
    if (docs.length === 0) return;
    const guides = docs.map(loadedGuide);
    show(guides.filter(({ digest }) => loaded(digest.id)?.digest.guideVersion !== digest.guideVersion));
    const relisting = guides
      .map(({ digest }) => digest)
      .filter(areas.disagreeWith)
      .map(areas.relist);
    hadRoom = await shelf.cache(
      Object.fromEntries(guides.map(({ crag }, at) => [keys.guides + crag.id, docs[at]])),
    );
    if (hadRoom) guides.forEach(noteStored);
    await Promise.all(relisting);
  }

  const read = sharedLoads(async (ids) => {
    const found = await shelf.read(
      ids.map((id) => keys.guides + id),
      storedGuideSchema,
    );
    const unknown = found.filter(({ crag }) => !loaded(crag.id));
    unknown.forEach(noteStored);
    show(unknown);
  });

  const download = sharedLoads(async (ids) => {
    const versionOf = (id: string) => (loaded(id) ?? stored.get(id))?.digest.guideVersion;
    const before = ids.map(versionOf);
    // A request each, so that those which arrive are kept when the signal fails the rest.
    const reads = ids.map((id) => server.readOne(doc(collectionOf(server.db, 'guides'), id)));
    const found = await Promise.all(reads.map((reading) => reading.catch(() => null)));
    // The answer to an edit can overtake a slow read, and is then the newer.
    await accept(compact(ids.map((id, at) => versionOf(id) === before[at] && found[at])));
    await Promise.all(reads);
  });

  const wavesOf = (cragIds: readonly string[]) =>
    cragIds.length === 0
      ? []
      : inWaves(
          cragIds,
          [...state.getState().areas.values()].flatMap(({ crags }) => crags),
        );

  /** From the disk, and then from the server whatever is still missing or its area calls outdated. */
  async function fill(
    cragIds: readonly string[],
    copyOf: (id: string) => { digest: CragDigest } | undefined,
  ) {
    const isWanted = (id: string) => {
      const copy = copyOf(id);
      return !copy || areas.disagreeWith(copy.digest);
    };
    for (const some of inQueryBatches(cragIds)) await read(some.filter((id) => !copyOf(id) && !loaded(id)));
    for (const some of wavesOf(cragIds.filter(isWanted))) await download(some.filter(isWanted));
  }

  return {
    hold: memory.hold,
    isHeld: memory.isHeld,
    accept,
    wavesOf,
    /** The last guides to arrive found room on the disk. */
    hadRoom: () => hadRoom,
    storedCopyOf: (cragId: string) => stored.get(cragId),

    /** Into memory, in the order given. */
    load: (cragIds: readonly string[]) => fill(cragIds, loaded).finally(memory.hold(cragIds)),

    /** Into memory, without asking the server. */
    async recall(cragIds: readonly string[]) {
      for (const some of inQueryBatches(cragIds)) await read(some.filter((id) => !loaded(id)));
    },

    /** Onto the disk. */
    async store(cragIds: readonly string[]) {
      await fill(cragIds, (id) => stored.get(id));
      if (!hadRoom && !cragIds.every((id) => stored.has(id)))
        throw new Refusal('This phone’s storage is full.');
    },

    /** Shows the device's copy, then asks the server whatever the area says. */
    async refresh(cragId: string) {
      if (!loaded(cragId)) await read([cragId]);
      await download([cragId]);
    },

    /** Notices the guides that have been pruned, cleared or dropped to make room. */
    async takeStock() {
      const believed = [...stored.keys()];
      const found = new Set(await shelf.keysIn(keys.guides));
      for (const id of believed) if (!found.has(keys.guides + id)) stored.delete(id);
    },
  };
}
