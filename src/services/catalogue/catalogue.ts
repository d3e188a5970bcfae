import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { type CragDigest, digestOf, packDigest, unpackArea } from '@/domain/area';
import type { GuideDoc } from '@/domain/documents';
import { areaIdOf } from '@/domain/geo';
import { type Guide, routesOf, unpackGuide } from '@/domain/guide';
import type { RouteFacts } from '@/domain/routes';
import type { AccountBase } from '../account/base';
import { collectionOf, inQueryBatches } from '../server';
import { sharedLoads } from './sharedLoads';

export interface LoadedGuide extends Guide {
  routes: RouteFacts[];
  digest: CragDigest;
}

interface LoadedArea {
  id: string;
  crags: CragDigest[];
  fetchedAt: number;
}

export interface CatalogueState {
  areas: ReadonlyMap<string, LoadedArea>;
  guides: ReadonlyMap<string, LoadedGuide>;
}

export const AREA_FRESH_MS = 5 * 60_000;

function loadedGuide({ packed, version }: GuideDoc): LoadedGuide {
  const guide = unpackGuide(packed);
  return { ...guide, routes: routesOf(guide), digest: digestOf(guide, version) };
}

const storedGuideSchema = z.object({ version: z.string(), packed: z.string() }).transform(loadedGuide);
const storedAreaSchema = z.object({
  id: z.string(),
  fetchedAt: z.number(),
  crags: z.record(z.string(), z.string()).transform(unpackArea),
});

/** Areas and guides: shown from the device first, then refreshed. A failed refresh removes nothing. */
export function openCatalogue({ server, shelf, keys }: AccountBase) {
  const state = createStore<CatalogueState>(() => ({ areas: new Map(), guides: new Map() }));
  let distrustBefore = Date.now();

  function showAreas(areas: LoadedArea[]) {
    if (areas.length === 0) return;
    state.setState((known) => ({
      areas: new Map([...known.areas, ...areas.map((area) => [area.id, area] as const)]),
    }));
  }

  function showGuides(guides: LoadedGuide[]) {
    if (guides.length === 0) return;
    state.setState((known) => ({
      guides: new Map([...known.guides, ...guides.map((guide) => [guide.crag.id, guide] as const)]),
    }));
  }

  async function storeAreas(areas: LoadedArea[]) {
    showAreas(areas);
    for (const area of areas) {
      const crags = Object.fromEntries(area.crags.map((crag) => [crag.id, packDigest(crag)]));
      await shelf.cache({ [keys.areas + area.id]: { ...area, crags } });
    }
  }

  function listedVersion({ crag }: LoadedGuide) {
    const area = state.getState().areas.get(areaIdOf(crag));
    return area && (area.crags.find(({ id }) => id === crag.id)?.guideVersion ?? 'moved away');
  }
  const differsFromArea = (guide: LoadedGuide) =>
    (listedVersion(guide) ?? guide.digest.guideVersion) !== guide.digest.guideVersion;

  /** A guide fresh from the server also corrects its crag's entry, in the area that it now lies in. */
  function relist({ digest }: LoadedGuide) {
    const changed = [...state.getState().areas.values()].flatMap((area) => {
      const others = area.crags.filter(({ id }) => id !== digest.id);
      if (area.id === areaIdOf(digest)) return [{ ...area, crags: [...others, digest] }];
      return others.length < area.crags.length ? [{ ...area, crags: others }] : [];
    });
    return storeAreas(changed);
  }

  async function acceptGuides(docs: GuideDoc[]) {
    const fresh = docs.map((doc) => ({ doc, guide: loadedGuide(doc) }));
    const news = fresh.filter(
      ({ doc, guide }) => state.getState().guides.get(guide.crag.id)?.digest.guideVersion !== doc.version,
    );
    const unlisted = fresh.filter(({ doc, guide }) => listedVersion(guide) !== doc.version);
    showGuides(news.map(({ guide }) => guide));
    await Promise.all(unlisted.map(({ guide }) => relist(guide)));
    await shelf.cache(Object.fromEntries(fresh.map(({ doc, guide }) => [keys.guides + guide.crag.id, doc])));
  }

  const readAreas = sharedLoads(async (ids) => {
    const stored = await shelf.read(
      ids.map((id) => keys.areas + id),
      storedAreaSchema,
    );
    showAreas(stored.filter(({ id }) => !state.getState().areas.has(id)));
  });
  const fetchAreas = sharedLoads(async (ids) => {
    const found = await server.readByIds(collectionOf(server.db, 'areas'), ids);
    // An area with no document is stored too: "no crags here" is an answer that works offline.
    await storeAreas(
      ids.map((id) => ({ id, crags: unpackArea(found.get(id)?.crags ?? {}), fetchedAt: Date.now() })),
    );
  });
  const readGuides = sharedLoads(async (ids) => {
    const stored = await shelf.read(
      ids.map((id) => keys.guides + id),
      storedGuideSchema,
    );
    showGuides(stored.filter(({ crag }) => !state.getState().guides.has(crag.id)));
  });
  const fetchGuides = sharedLoads(async (ids) => {
    await acceptGuides([...(await server.readByIds(collectionOf(server.db, 'guides'), ids)).values()]);
  });

  return {
    state,

    /** Takes in guides that a callable answered with, so that an edit shows everywhere at once. */
    acceptGuides,

    /** Shows the device's copy, then asks the server whatever the area says. */
    async refreshGuide(cragId: string) {
      if (!state.getState().guides.has(cragId)) await readGuides([cragId]);
      await fetchGuides([cragId]);
    },

    /** Makes the next `loadAreas` ask the server again. */
    expireAreas() {
      distrustBefore = Date.now();
    },

    async loadAreas(ids: readonly string[]) {
      await readAreas(ids.filter((id) => !state.getState().areas.has(id)));
      const freshAfter = Math.max(distrustBefore, Date.now() - AREA_FRESH_MS);
      await fetchAreas(ids.filter((id) => (state.getState().areas.get(id)?.fetchedAt ?? 0) <= freshAfter));
    },

    /** In the order given. Only a guide that is missing, or that its area calls outdated, costs a read. */
    async loadGuides(cragIds: readonly string[]) {
      const held = (id: string) => state.getState().guides.get(id);
      for (const batch of inQueryBatches(cragIds)) await readGuides(batch.filter((id) => !held(id)));
      const isWanted = (id: string, guide = held(id)) => !guide || differsFromArea(guide);
      for (const batch of inQueryBatches(cragIds.filter((id) => isWanted(id)))) {
        await fetchGuides(batch.filter((id) => isWanted(id)));
      }
    },
  };
}
