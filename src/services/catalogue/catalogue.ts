import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountBase } from '../account/base';
import { type LoadedArea, openAreas } from './areas';
import { type LoadedGuide, openGuides } from './guides';

export type { LoadedGuide };

export interface CatalogueState {
  areas: ReadonlyMap<string, LoadedArea>;
  guides: ReadonlyMap<string, LoadedGuide>;
}
export type CatalogueStore = StoreApi<CatalogueState>;

/** Areas and guides: shown from the device first, then refreshed. A failed refresh removes nothing. */
export function openCatalogue(base: AccountBase) {
  const state = createStore<CatalogueState>(() => ({ areas: new Map(), guides: new Map() }));
  const areas = openAreas(base, state);
  const guides = openGuides(base, state, areas);
  return {
    state,
    areas,
    guides,
    /** Takes in guides that a callable answered with, so that an edit shows everywhere at once. */
    acceptGuides: guides.accept,
    /** Only a guide that is missing, or that its area calls outdated, costs a read. */
    loadGuides: guides.load,
    refreshGuide: guides.refresh,
    loadAreas: areas.load,
  };
}
export type Catalogue = ReturnType<typeof openCatalogue>;
