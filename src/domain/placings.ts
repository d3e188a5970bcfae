import type { EntryDoc } from './documents';

/** Numbers entries that are in the standings' order. Equal scores share a place: 1, 2, 2, 4. */
export function withPlaces<Entry extends Pick<EntryDoc, 'completedCount'>>(entries: readonly Entry[]) {
  let place = 1;
  return entries.map((entry, at) => {
    if (entry.completedCount !== entries[at - 1]?.completedCount) place = at + 1;
    return { ...entry, place };
  });
}

export type Score = Pick<EntryDoc, 'userId' | 'completedCount'>;
export type PlacedEntry = Score & { place: number };
