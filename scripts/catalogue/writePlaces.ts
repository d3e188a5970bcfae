import type { PlaceDoc } from '@/domain/documents';
import { nameSearchFields, type NameSearchFields } from '@/domain/search';
import { collection, database } from '../../functions/src/core/database';

export type Place = Omit<PlaceDoc, keyof NameSearchFields>;

/** Writes up to a few hundred places in one commit. */
export async function writePlaces(places: Place[]): Promise<void> {
  const batch = database().batch();
  for (const place of places) {
    batch.set(collection('places').doc(place.id), { ...place, ...nameSearchFields(place.name) });
  }
  await batch.commit();
}
