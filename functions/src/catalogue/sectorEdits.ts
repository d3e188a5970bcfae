import { pull } from 'es-toolkit/array';
import { type EditOf, expectRoom } from '@/domain/crags';
import type { Guide, GuideSector } from '@/domain/guide';
import { Refusal } from '@/domain/refusal';
import { collection } from '../core/database';
import { type Editing, homeSector, placeAmong, sectorIn, sectorsOf, wallIn } from './editing';
import { rejectRoute } from './reviews';

const sectorDocs = (guide: Guide) => collection('crags/*/sectors', guide.crag.id);

function takeOffItsWall(guide: Guide, sector: GuideSector) {
  for (const wall of guide.walls) pull(wall.sectors, [sector]);
}

function expectSectorOnEachWall(guide: Guide) {
  if (guide.walls.some((wall) => wall.sectors.length === 0))
    throw new Refusal('A wall needs at least one sector.');
}

export async function addSector(
  { transaction, guide }: Editing,
  { sectorId, wallId, name }: EditOf<'addSector'>,
) {
  const sectors = sectorsOf(guide);
  if (sectors.some(({ id }) => id === sectorId)) return;
  expectRoom('sectors', sectors.length);
  const sector = { id: sectorId, name, routes: [] };
  const order = await placeAmong(transaction, sectorDocs(guide), wallIn(guide, wallId).sectors, sector);
  transaction.set(sectorDocs(guide).doc(sectorId), { id: sectorId, wallId, name, order });
}

export function renameSector({ transaction, guide }: Editing, { sectorId, name }: EditOf<'renameSector'>) {
  sectorIn(guide, sectorId).name = name;
  transaction.update(sectorDocs(guide).doc(sectorId), { name });
}

export async function moveSector(
  { transaction, guide }: Editing,
  { sectorId, wallId, beforeId }: EditOf<'moveSector'>,
) {
  const sector = sectorIn(guide, sectorId);
  takeOffItsWall(guide, sector);
  const order = await placeAmong(
    transaction,
    sectorDocs(guide),
    wallIn(guide, wallId).sectors,
    sector,
    beforeId,
  );
  expectSectorOnEachWall(guide);
  transaction.update(sectorDocs(guide).doc(sectorId), { wallId, order });
}

export async function removeSector(editing: Editing, sectorId: string, stewardId: string) {
  const sector = sectorsOf(editing.guide).find(({ id }) => id === sectorId);
  if (!sector) return;
  takeOffItsWall(editing.guide, sector);
  expectSectorOnEachWall(editing.guide);
  await clearSectors(editing, [sector], sector.name, stewardId);
}

/**
 * Deletes sectors that have left the guide, and archives their routes. What climbers had submitted there
 * goes back to them, in a sector that still exists, so that they can send it again.
 */
export async function clearSectors(
  editing: Editing,
  sectors: GuideSector[],
  placeName: string,
  stewardId: string,
) {
  const { transaction, guide } = editing;
  const submissions = await collection('routes')
    .where('cragId', '==', guide.crag.id)
    .where('status', 'in', ['pending', 'rejected'])
    .get();
  const stranded = submissions.docs.filter((doc) => sectors.some(({ id }) => id === doc.data().sectorId));

  for (const snapshot of await Promise.all(stranded.map(({ ref }) => transaction.get(ref)))) {
    const route = snapshot.data();
    if (route) transaction.update(snapshot.ref, { sectorId: homeSector(guide, route.sectorId).id });
    if (route?.status === 'pending')
      rejectRoute(editing, route, `${placeName} was removed from the guide.`, stewardId);
  }
  for (const sector of sectors) {
    transaction.delete(sectorDocs(guide).doc(sector.id));
    for (const { id } of sector.routes)
      transaction.update(collection('routes').doc(id), { status: 'archived' });
  }
}
