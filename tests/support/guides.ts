import { unpackArea } from '@/domain/area';
import { areaIdOf } from '@/domain/geo';
import { unpackGuide } from '@/domain/guide';
import { packedCopiesOf } from '../../functions/src/catalogue/guides';
import { guideFrom } from '../../functions/src/catalogue/sources';
import { collection } from '../../functions/src/core/database';

export const stored = async (path, id) => (await collection(path).doc(id).get()).data();

const allOf = async (query) => (await query.get()).docs.map((doc) => doc.data());

export const routeDocsAt = (cragId) => allOf(collection('routes').where('cragId', '==', cragId));

export const storedGuide = async (cragId) => unpackGuide((await stored('guides', cragId)).packed);

export const digestsNear = async (point) => unpackArea((await stored('areas', areaIdOf(point)))?.crags ?? {});

/** The guide and the area entry are, to the byte, what the source documents give. */
export async function expectCopiesToMatchSources(cragId) {
  const [crag, walls, sectors, routes] = await Promise.all([
    stored('crags', cragId),
    allOf(collection('crags/*/walls', cragId)),
    allOf(collection('crags/*/sectors', cragId)),
    routeDocsAt(cragId),
  ]);
  const { guideDoc, areaId, entry } = packedCopiesOf(guideFrom({ crag, walls, sectors, routes }));
  expect(await stored('guides', cragId)).toEqual(guideDoc);
  expect((await stored('areas', areaId)).crags[cragId]).toBe(entry);

  const isIn = (parents, parentId) => parents.some(({ id }) => id === parentId);
  expect(sectors.filter(({ wallId }) => !isIn(walls, wallId))).toEqual([]);
  expect(routes.filter(({ status, sectorId }) => status !== 'archived' && !isIn(sectors, sectorId))).toEqual(
    [],
  );
}
