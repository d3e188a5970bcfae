import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { cragEditSchema } from '@/domain/crags';
import { unpackGuide } from '@/domain/guide';
import { Refusal } from '@/domain/refusal';
import { freshPlace, routeInput, seedCrag } from '../../dev/drive/crags';
import { applyCragEdit } from '../../functions/src/catalogue/editCrag';
import { expectCopiesToMatchSources } from '../support/guides';

const ACTIONS = cragEditSchema.options.map(({ shape }) => shape.action.value);

/** An edit of whichever parts the numbers happen to point at. */
function editFor(action, [a, b, c], guide, routeIds) {
  const among = (parts, number) => parts[number % parts.length];
  const before = (parts) => among([...parts, { id: null }], c).id;
  const wall = among(guide.walls, a);
  const sector = among(
    guide.walls.flatMap(({ sectors }) => sectors),
    b,
  );
  const [wallId, sectorId, routeId, name] = [wall.id, sector.id, among(routeIds, a), `Näme ${c}`];
  const grade = among(['4a', '6b+', '5.12a', 'V4'], b);
  const fields = {
    updateCrag: { changes: { name, ...(a % 2 ? freshPlace() : {}) } },
    addWall: { wallId: randomUUID(), firstSectorId: randomUUID(), wall: { name, topoPhotoKey: null } },
    updateWall: { wallId, changes: { topoPhotoKey: name } },
    moveWall: { wallId, beforeId: before(guide.walls) },
    removeWall: { wallId },
    addSector: { sectorId: randomUUID(), wallId, name },
    renameSector: { sectorId, name },
    moveSector: { sectorId, wallId, beforeId: before(wall.sectors) },
    removeSector: { sectorId },
    addRoute: { routeId: randomUUID(), sectorId, route: routeInput(name) },
    updateRoute: { routeId, changes: { description: name, grade, type: among(['sport', 'boulder'], c) } },
    moveRoute: { routeId, sectorId, beforeId: before(sector.routes) },
    removeRoute: { routeId },
    approveRoute: { routeId },
    rejectRoute: { routeId, reason: name },
    putNotice: {
      notice: { id: `n${a % 2}`, kind: 'closure', text: name, from: null, until: null, yearly: false },
    },
    removeNotice: { noticeId: `n${a % 2}` },
  };
  return { action, ...fields[action] };
}

test('after any edits, the patched guide and area equal those rebuilt from the source documents', async () => {
  const accepted = new Set();
  const step = fc.tuple(fc.constantFrom(...ACTIONS), fc.tuple(fc.nat(99), fc.nat(99), fc.nat(99)));

  const holds = fc.asyncProperty(
    fc.noBias(fc.array(step, { minLength: 30, maxLength: 30 })),
    async (steps) => {
      const seeded = await seedCrag({
        stewardId: 'steward',
        routes: [...'AAABBC'].map((wall) => ({ name: wall, wall })),
      });
      const routeIds = seeded.routes.map(({ id }) => id);
      let { guide } = seeded;
      const submissions = [0, 1, 2].map((sector) => ['addRoute', [1, sector, 0]]);

      for (const [action, numbers] of [...submissions, ...steps]) {
        const edit = editFor(action, numbers, guide, routeIds);
        const userId = action === 'addRoute' && numbers[0] % 2 ? 'visitor' : 'steward';
        try {
          guide = unpackGuide((await applyCragEdit(userId, guide.crag.id, edit)).guide.packed);
          if (action === 'addRoute') routeIds.push(edit.routeId);
          accepted.add(action);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
      }
      await expectCopiesToMatchSources(guide.crag.id);
    },
  );

  await fc.assert(holds, { seed: 6, numRuns: 6, endOnFailure: true });
  expect(accepted).toEqual(new Set(ACTIONS));
});
