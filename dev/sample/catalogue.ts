import type { Guide } from '@/domain/guide';
import { writeGuides } from '../../scripts/catalogue/writeGuides';
import { writePlaces } from '../../scripts/catalogue/writePlaces';
import { VILLAGES } from '../valley/geography';
import { valleyGuides } from '../valley/guides';

/** Writes the sample valley's crags, all kept by one steward, and its villages. */
export async function loadValleyCatalogue(stewardId: string): Promise<Guide[]> {
  const guides = valleyGuides().map(({ crag, walls }) => ({
    crag: { ...crag, stewardIds: [stewardId] },
    walls,
  }));
  await Promise.all([writeGuides(guides, stewardId), writePlaces(VILLAGES)]);
  return guides;
}
