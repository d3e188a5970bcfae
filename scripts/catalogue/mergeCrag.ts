import { pick } from 'es-toolkit/object';
import type { CollectionReference } from 'firebase-admin/firestore';
import { expectRoom } from '@/domain/crags';
import { type GuideWall, routesOf } from '@/domain/guide';
import { type Editing, sectorsOf } from '../../functions/src/catalogue/editing';
import { openGuide } from '../../functions/src/catalogue/guides';
import { updateCrag } from '../../functions/src/catalogue/pageEdits';
import { changeRoute } from '../../functions/src/catalogue/routeEdits';
import { routeWrite, stewardshipWrite, wallWrites, type Write } from '../../functions/src/catalogue/sources';
import { collection, database } from '../../functions/src/core/database';
import { guideOf, type Ledger, ROUTE_TRAITS, routeIdAt } from './ledger';
import { writeLedger } from './ledgerStore';

/** What the operator adds to every crag of a catalogue. */
export interface Imprint {
  stewardId?: string;
  credit?: string;
}

const changesBetween = <Row extends object, Column extends keyof Row>(
  before: Row,
  after: Row,
  columns: readonly Column[],
): Partial<Pick<Row, Column>> =>
  pick(
    after,
    columns.filter((column) => before[column] !== after[column]),
  );

/** The walls that have new rows, each with only those. */
function additionsTo(cragId: string, known: Ledger, ledger: Ledger): GuideWall[] {
  const knownIds = new Set(known.routes.map((_, place) => routeIdAt(cragId, place)));
  const guide = guideOf(cragId, ledger);
  for (const sector of sectorsOf(guide)) sector.routes = sector.routes.filter(({ id }) => !knownIds.has(id));
  return guide.walls.filter(({ sectors }) => sectors.some(({ routes }) => routes.length > 0));
}

/** New routes follow their sector to wherever stewards have moved it. The writes must wait for the reads. */
async function append({ transaction, guide }: Editing, additions: GuideWall[]): Promise<Write[]> {
  async function orderAfter<Doc extends { order: number }>(
    docs: CollectionReference<Doc>,
    last?: { id: string },
  ) {
    return last ? ((await transaction.get(docs.doc(last.id))).data()?.order ?? 0) + 1 : 0;
  }
  const writes: Write[] = [];
  let wallOrder = await orderAfter(collection('crags/*/walls', guide.crag.id), guide.walls.at(-1));

  for (const wall of additions) {
    const sector =
      sectorsOf(guide).find(({ id }) => id === wall.sectors[0]?.id) ??
      guide.walls.find(({ id }) => id === wall.id)?.sectors[0];
    if (sector) {
      const order = await orderAfter(collection('routes'), sector.routes.at(-1));
      const routes = wall.sectors
        .flatMap(({ routes }) => routes)
        .map((route) => ({ ...route, sectorId: sector.id }));
      sector.routes.push(...routes);
      writes.push(...routes.map((route, index) => routeWrite(route, order + index, null)));
    } else {
      guide.walls.push(wall);
      writes.push(...wallWrites(guide.crag.id, wall, wallOrder++, null));
    }
  }
  expectRoom('walls', guide.walls.length, 0);
  expectRoom('sectors', sectorsOf(guide).length, 0);
  expectRoom('routes', routesOf(guide).length, 0);
  return writes;
}

/** Applies to a crag that is in use only what changed in the files since the last import. */
export function mergeCrag(cragId: string, known: Ledger, ledger: Ledger, { stewardId, credit }: Imprint) {
  return database().runTransaction(async (transaction) => {
    const { guide, save } = await openGuide(transaction, cragId);
    const editing = { transaction, guide };
    for (const write of await append(editing, additionsTo(cragId, known, ledger))) write(transaction);

    const published = new Map(routesOf(guide).map((route) => [route.id, route]));
    known.routes.forEach((before, place) => {
      const changes = changesBetween(before, ledger.routes[place] ?? before, [...ROUTE_TRAITS, 'grade']);
      const route = published.get(routeIdAt(cragId, place));
      if (route && Object.keys(changes).length > 0) changeRoute(editing, route, changes);
    });

    const { stewardIds } = guide.crag;
    const newStewardIds = stewardId && !stewardIds.includes(stewardId) ? [stewardId] : [];
    for (const userId of newStewardIds) stewardshipWrite(cragId, userId)(transaction);
    updateCrag(editing, {
      ...changesBetween(known, ledger, ['name', 'lat', 'lon']),
      stewardIds: [...stewardIds, ...newStewardIds],
      credit: credit ?? guide.crag.credit,
    });
    writeLedger(transaction, cragId, ledger);
    save();
  });
}
