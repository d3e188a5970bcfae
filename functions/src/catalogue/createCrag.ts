import { FIRST_SECTOR_NAME, FIRST_WALL_NAME, newGuideCrag } from '@/domain/crags';
import type { Guide } from '@/domain/guide';
import { Refusal } from '@/domain/refusal';
import { climberCallable } from '../core/callable';
import { collection, database } from '../core/database';
import { openGuide, packedCopiesOf, writePackedCopies } from './guides';
import { contentWrites, cragWrites } from './sources';

export const createCrag = climberCallable('createCrag', ({ cragId, crag }, userId) =>
  database().runTransaction(async (transaction) => {
    const existing = (await transaction.get(collection('crags').doc(cragId))).data();
    if (existing?.createdBy === userId) return { guide: (await openGuide(transaction, cragId)).save() };
    if (existing) throw new Refusal('This crag has already been added.');

    const sectors = [{ id: 's0', name: FIRST_SECTOR_NAME, routes: [] }];
    const guide: Guide = {
      crag: newGuideCrag(cragId, crag, userId),
      walls: [{ id: 'w0', name: FIRST_WALL_NAME, topoPhotoKey: null, sectors }],
    };
    const copies = packedCopiesOf(guide);
    for (const write of [...cragWrites(guide.crag, userId), ...contentWrites(guide, userId)])
      write(transaction);
    writePackedCopies(transaction, [copies]);
    return { guide: copies.guideDoc };
  }),
);
