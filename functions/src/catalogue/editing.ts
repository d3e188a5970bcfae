/** What the edits to a crag share: finding its parts and keeping siblings in order. */
import type { CollectionReference, Transaction } from 'firebase-admin/firestore';
import type { Guide, GuideSector, GuideWall } from '@/domain/guide';
import { Refusal } from '@/domain/refusal';

/** An edit changes `guide` in place, and makes the same change to the source documents. */
export interface Editing {
  transaction: Transaction;
  guide: Guide;
}

export const wasRemoved = (part: string) => new Refusal(`This ${part} has been removed.`);

export const sectorsOf = (guide: Guide) => guide.walls.flatMap((wall) => wall.sectors);

export function wallIn(guide: Guide, wallId: string): GuideWall {
  const wall = guide.walls.find(({ id }) => id === wallId);
  if (!wall) throw wasRemoved('wall');
  return wall;
}

export function sectorIn(guide: Guide, sectorId: string): GuideSector {
  const sector = sectorsOf(guide).find(({ id }) => id === sectorId);
  if (!sector) throw wasRemoved('sector');
  return sector;
}

/** Where a route belongs: its own sector or, once that is gone, the crag's first. */
export function homeSector(guide: Guide, sectorId: string): GuideSector {
  const sectors = sectorsOf(guide);
  const home = sectors.find(({ id }) => id === sectorId) ?? sectors[0];
  if (!home) throw wasRemoved('sector');
  return home;
}

/**
 * Inserts a part among its siblings, in front of `beforeId` or last, and gives the `order` for its
 * document. It reads only the two neighbours, and may write, so it is the transaction's last read.
 */
export async function placeAmong<Part extends { id: string }, Doc extends { order: number }>(
  transaction: Transaction,
  docs: CollectionReference<Doc>,
  siblings: Part[],
  part: Part,
  beforeId: string | null = null,
): Promise<number> {
  const index = beforeId ? siblings.findIndex(({ id }) => id === beforeId) : siblings.length;
  if (index < 0) throw new Refusal('Another steward has just changed this order. Try again.');
  const [above, below] = await Promise.all(
    [siblings[index - 1], siblings[index]].map(
      async (sibling) => sibling && (await transaction.get(docs.doc(sibling.id))).data()?.order,
    ),
  );
  siblings.splice(index, 0, part);

  if (below === undefined) return (above ?? -1) + 1;
  if (above === undefined) return below - 1;
  const between = (above + below) / 2;
  if (above < between && between < below) return between;
  // After about fifty moves into one gap, no number is left in it.
  siblings.forEach(({ id }, order) => id !== part.id && transaction.update(docs.doc(id), 'order', order));
  return index;
}
