import { pull } from 'es-toolkit/array';
import { type EditOf, expectRoom, FIRST_SECTOR_NAME } from '@/domain/crags';
import type { Guide } from '@/domain/guide';
import { Refusal } from '@/domain/refusal';
import { collection } from '../core/database';
import { type Editing, placeAmong, sectorsOf, wallIn } from './editing';
import { addSector, clearSectors } from './sectorEdits';

const wallDocs = (guide: Guide) => collection('crags/*/walls', guide.crag.id);

export async function addWall(editing: Editing, { wallId, firstSectorId, wall }: EditOf<'addWall'>) {
  const { transaction, guide } = editing;
  if (guide.walls.some(({ id }) => id === wallId)) return;
  if (sectorsOf(guide).some(({ id }) => id === firstSectorId))
    throw new Refusal('This sector is on another wall.');
  expectRoom('walls', guide.walls.length);
  const order = await placeAmong(transaction, wallDocs(guide), guide.walls, {
    id: wallId,
    ...wall,
    sectors: [],
  });
  transaction.set(wallDocs(guide).doc(wallId), { id: wallId, cragId: guide.crag.id, ...wall, order });
  await addSector(editing, { sectorId: firstSectorId, wallId, name: FIRST_SECTOR_NAME });
}

export function updateWall({ transaction, guide }: Editing, { wallId, changes }: EditOf<'updateWall'>) {
  const { name, topoPhotoKey } = Object.assign(wallIn(guide, wallId), changes);
  transaction.update(wallDocs(guide).doc(wallId), { name, topoPhotoKey });
}

export async function moveWall({ transaction, guide }: Editing, { wallId, beforeId }: EditOf<'moveWall'>) {
  const wall = wallIn(guide, wallId);
  const order = await placeAmong(transaction, wallDocs(guide), pull(guide.walls, [wall]), wall, beforeId);
  transaction.update(wallDocs(guide).doc(wallId), { order });
}

export async function removeWall(editing: Editing, wallId: string, stewardId: string) {
  const { transaction, guide } = editing;
  const wall = guide.walls.find(({ id }) => id === wallId);
  if (!wall) return;
  if (guide.walls.length === 1) throw new Refusal('A crag needs at least one wall.');
  pull(guide.walls, [wall]);
  await clearSectors(editing, wall.sectors, wall.name, stewardId);
  transaction.delete(wallDocs(guide).doc(wallId));
}
