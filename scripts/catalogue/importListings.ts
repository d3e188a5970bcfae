import { sortBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { areaIdOf } from '@/domain/geo';
import { type Guide, packGuide } from '@/domain/guide';
import { Refusal } from '@/domain/refusal';
import { database } from '../../functions/src/core/database';
import { inLoads } from '../lib/loads';
import { enterListing, guideOf } from './ledger';
import { type Destination, findDestinations, writeLedger } from './ledgerStore';
import { type Imprint, mergeCrag } from './mergeCrag';
import type { Listing } from './readCatalogue';
import { writeGuides } from './writeGuides';

const CRAGS_PER_LOAD = 100;
const ROUTES_PER_LOAD = 1500;

/** Imports crags, and gives back those that were left as they are because they would break a limit. */
export async function importListings(
  listings: Listing[],
  imprint: Imprint = {},
  onProgress?: (crags: number) => void,
) {
  const { stewardId, credit } = imprint;
  const claimed = new Set<string>();
  const refused: { listing: Listing; reason: string }[] = [];

  async function importLoad(load: Listing[]) {
    const newLedgers = database().batch();
    const newGuides: Guide[] = [];

    async function place({ listing, cragId, known, crag }: Destination) {
      const ledger = enterListing(listing, known);
      if (known && crag) {
        const imprinted =
          (!stewardId || crag.stewardIds.includes(stewardId)) && (!credit || credit === crag.credit);
        if (!imprinted || !isEqual(known, ledger)) await mergeCrag(cragId, known, ledger, imprint);
        return;
      }
      const guide = guideOf(cragId, ledger);
      Object.assign(guide.crag, { stewardIds: stewardId ? [stewardId] : [], credit: credit ?? null });
      // Refuses a crag that cannot fit its guide now, while that still spares the rest of the load.
      packGuide(guide);
      writeLedger(newLedgers, cragId, ledger);
      newGuides.push(guide);
    }

    for (const destination of await findDestinations(load, claimed)) {
      await place(destination).catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
        refused.push({ listing: destination.listing, reason: error.message });
      });
    }
    if (newGuides.length > 0) {
      // Ledgers go first, so that a run after an interruption gives each row the id it already has.
      await newLedgers.commit();
      await writeGuides(newGuides);
    }
    onProgress?.(load.length);
  }

  // Neighbours travel together, so that a load writes to few areas.
  const located = listings.map((listing) => ({ listing, areaId: areaIdOf(listing) }));
  const byArea = sortBy(located, ['areaId']).map(({ listing }) => listing);
  await inLoads(byArea, ({ routes }) => 1 / CRAGS_PER_LOAD + routes.length / ROUTES_PER_LOAD, importLoad);
  return refused;
}
