import { isEqual } from 'es-toolkit/predicate';
import {
  type CollectionGroup,
  FieldPath,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import type { GuideDoc, SectorDoc, WallDoc } from '@/domain/documents';
import { leaveArea, packedCopiesOf, writePackedCopies } from '../../functions/src/catalogue/guides';
import { guideFrom, type Sources } from '../../functions/src/catalogue/sources';
import { collection, database } from '../../functions/src/core/database';
import { inLoads } from '../lib/loads';

const DOCS_PER_PAGE = 9000;
const CRAGS_PER_LOAD = 100;
const GUIDE_CHARS_PER_LOAD = 2_000_000;

/** All that is stored under one crag id: its source documents, and the copies as they stand. */
interface Holdings extends Omit<Sources, 'crag'>, Partial<Pick<Sources, 'crag'>> {
  cragId: string;
  guideDoc?: GuideDoc;
  entriesByArea: Record<string, string>;
}

async function forEachDoc<Doc>(query: Query<Doc>, take: (doc: QueryDocumentSnapshot<Doc>) => void) {
  const firstPage = query.orderBy(FieldPath.documentId()).limit(DOCS_PER_PAGE);
  for (let page = firstPage; ;) {
    const { docs } = await page.get();
    docs.forEach(take);
    if (docs.length < DOCS_PER_PAGE) return;
    page = firstPage.startAfter(docs.at(-1));
  }
}

const inEveryCrag = <Doc>(name: string) => database().collectionGroup(name) as CollectionGroup<Doc>;

export async function readHoldings(): Promise<Holdings[]> {
  const all = new Map<string, Holdings>();
  function of(cragId = ''): Holdings {
    const holdings = all.get(cragId) ?? { cragId, entriesByArea: {}, walls: [], sectors: [], routes: [] };
    all.set(cragId, holdings);
    return holdings;
  }

  // Guides come first: any edit that the later reads catch half of then shows as a newer guide.
  await forEachDoc(collection('guides'), (doc) => (of(doc.id).guideDoc = doc.data()));
  await Promise.all([
    forEachDoc(collection('areas'), (doc) => {
      for (const [cragId, entry] of Object.entries(doc.data().crags))
        of(cragId).entriesByArea[doc.id] = entry;
    }),
    forEachDoc(collection('crags'), (doc) => (of(doc.id).crag = doc.data())),
    forEachDoc(inEveryCrag<WallDoc>('walls'), (doc) => of(doc.ref.parent.parent?.id).walls.push(doc.data())),
    forEachDoc(inEveryCrag<SectorDoc>('sectors'), (doc) =>
      of(doc.ref.parent.parent?.id).sectors.push(doc.data()),
    ),
    forEachDoc(collection('routes'), (doc) => {
      const { namePrefixes, ...route } = doc.data();
      of(route.cragId).routes.push(route);
    }),
  ]);
  return [...all.values()];
}

/** Rewrites the copies that differ from their sources. A crag that was edited since it was read is left alone. */
export async function repairCopies(holdings: Holdings[]) {
  const faulty = holdings.flatMap(({ crag, ...held }) => {
    const copies = crag && packedCopiesOf(guideFrom({ ...held, crag }));
    const entriesByArea = copies ? { [copies.areaId]: copies.entry } : {};
    const sound = isEqual(held.guideDoc, copies?.guideDoc) && isEqual(held.entriesByArea, entriesByArea);
    return sound ? [] : [{ ...held, copies }];
  });

  const repair = (load: typeof faulty) =>
    database().runTransaction(async (transaction) => {
      const guides = await transaction.getAll(...load.map(({ cragId }) => collection('guides').doc(cragId)));
      const unedited = load.filter(
        ({ guideDoc }, index) => guides[index]?.data()?.version === guideDoc?.version,
      );
      for (const { cragId, entriesByArea, copies } of unedited) {
        const strayAreaIds = Object.keys(entriesByArea).filter((areaId) => areaId !== copies?.areaId);
        for (const areaId of strayAreaIds) leaveArea(transaction, areaId, cragId);
        if (!copies) transaction.delete(collection('guides').doc(cragId));
      }
      writePackedCopies(
        transaction,
        unedited.flatMap(({ copies }) => copies ?? []),
      );
      return unedited.length;
    });

  let rebuilt = 0;
  await inLoads(
    faulty,
    ({ copies }) => 1 / CRAGS_PER_LOAD + (copies?.guideDoc.packed.length ?? 0) / GUIDE_CHARS_PER_LOAD,
    async (load) => {
      const repaired = await repair(load);
      rebuilt += repaired;
    },
  );
  return { rebuilt, editedMeanwhile: faulty.length - rebuilt };
}
