import type { PlaceDoc } from '@/domain/documents';
import { nameSearchFields, type NameSearchFields } from '@/domain/search';
import { collection, database } from '../../functions/src/core/database';
import { inLoads } from '../lib/loads';

export type Place = Omit<PlaceDoc, keyof NameSearchFields>;

const PLACES_PER_LOAD = 400;

export function writePlaces(places: Place[], onProgress?: (places: number) => void): Promise<void> {
  async function writeLoad(load: Place[]) {
    const batch = database().batch();
    for (const place of load) {
      batch.set(collection('places').doc(place.id), { ...place, ...nameSearchFields(place.name) });
    }
    await batch.commit();
    onProgress?.(load.length);
  }
  return inLoads(places, () => 1 / PLACES_PER_LOAD, writeLoad);
}
