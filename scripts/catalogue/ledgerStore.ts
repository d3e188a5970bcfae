import { gunzipSync, gzipSync } from 'node:zlib';
import type { GuideCrag } from '@/domain/guide';
import type { Writer } from '../../functions/src/catalogue/sources';
import { collection, readAll, database } from '../../functions/src/core/database';
import { isSameCrag, type Ledger } from './ledger';
import type { Listing } from './readCatalogue';
import { shortId } from './shortId';

const CRAG_ID_CHARS = 8;

/** Where a listing belongs, and what is there already. A ledger without a crag is an interrupted import. */
export interface Destination {
  listing: Listing;
  cragId: string;
  known: Ledger | undefined;
  crag: GuideCrag | undefined;
}

export function writeLedger(writer: Writer, cragId: string, ledger: Ledger) {
  writer.set(collection('imports').doc(cragId), { packed: gzipSync(JSON.stringify(ledger)) });
}

const unpackLedger = (packed: Uint8Array): Ledger => JSON.parse(gunzipSync(packed).toString());

/**
 * A `crag_id` gives an endless series of ids. A listing takes the first that is free or holds the same crag.
 * `claimed` has the ids that other listings of this run have taken.
 */
export async function findDestinations(
  listings: Listing[],
  claimed: Set<string>,
  turn = 0,
): Promise<Destination[]> {
  if (listings.length === 0) return [];
  const tries = listings.map((listing) => ({
    listing,
    cragId: shortId(CRAG_ID_CHARS, listing.sourceId, turn),
  }));
  const [ledgers, crags] = await Promise.all([
    readAll(database(), ...tries.map(({ cragId }) => collection('imports').doc(cragId))),
    readAll(database(), ...tries.map(({ cragId }) => collection('crags').doc(cragId))),
  ]);

  const found: Destination[] = [];
  const displaced: Listing[] = [];
  tries.forEach(({ listing, cragId }, index) => {
    const [stored, crag] = [ledgers[index], crags[index]];
    const known = stored && unpackLedger(stored.packed);
    if (!claimed.has(cragId) && (known ? isSameCrag(known, listing) : !crag)) {
      claimed.add(cragId);
      found.push({ listing, cragId, known, crag });
    } else {
      displaced.push(listing);
    }
  });
  return found.concat(await findDestinations(displaced, claimed, turn + 1));
}
