import { routesOf, unpackGuide } from '@/domain/guide';
import { stampOf } from '@/domain/routes';
import {
  ascentInput,
  editAscent,
  logAscent,
  removeAscent,
  sendAscent,
  writeHistory,
} from '../../dev/drive/ascents';
import { newClimber } from '../../dev/drive/climbers';
import { seedCrag } from '../../dev/drive/crags';
import { countReads } from '../../dev/drive/reads';
import { collection } from '../../functions/src/core/database';
import { deleteAscent, putAscent } from '../../functions/src/people/logbook';
import { refreshRouteStats } from '../../functions/src/people/routeStats';
import { deviceOf } from './device';

let climber, crag, route, neighbour;

beforeEach(async () => {
  const seeded = await seedCrag({ routes: [{ name: 'Sardine' }, { name: 'Tin Of' }] });
  [climber, crag, [route, neighbour]] = [await newClimber(), seeded.crag, seeded.routes];
});

/** The stars of the route's document, once they are known to be those of its guide too. */
async function starsOf({ id }) {
  const { stars } = (await collection('routes').doc(id).get()).data();
  const guide = unpackGuide((await collection('guides').doc(crag.id).get()).data().packed);
  expect(routesOf(guide).find((listed) => listed.id === id).stars).toBe(stars);
  return stars;
}

const projecting = async () =>
  (await collection('routes/*/projecting', route.id).get()).docs.map((doc) => doc.data());

test('stars count each climber’s latest rating once', async () => {
  await logAscent(await newClimber(), route.id, { rating: 2 });
  const { ascent: latest } = await logAscent(climber, route.id, { rating: 5, date: '2025-06-02' });
  const { ascent: earlier } = await logAscent(climber, route.id, { rating: 1, date: '2025-06-01' });
  await logAscent(climber, route.id, { rating: null, date: '2025-06-03' });
  expect(await starsOf(route)).toBe(3.5);

  await removeAscent(climber, latest.id);
  expect(await starsOf(route)).toBe(1.5);
  await editAscent(climber, earlier, { rating: null });
  expect(await starsOf(route)).toBe(2);
});

test('a project lasts through attempts and earlier sends, until a later send', async () => {
  const project = [{ userId: climber.userId, date: '2025-06-02' }];
  await logAscent(climber, route.id, { style: 'project', date: '2025-06-02', notes: 'Private' });
  await logAscent(climber, route.id, { style: 'attempt', date: '2025-06-03' });
  const { ascent: send } = await logAscent(climber, route.id, { date: '2025-06-01' });
  expect(await projecting()).toEqual(project);

  await editAscent(climber, send, { date: '2025-06-02' });
  expect(await projecting()).toEqual([]);
  await removeAscent(climber, send.id);
  expect(await projecting()).toEqual(project);
  await logAscent(climber, route.id);
  expect(await projecting()).toEqual([]);
});

test('a replay finishes what a call that failed after its commit left undone', async () => {
  const input = ascentInput(route.id, { style: 'project', rating: 4 });
  await putAscent(climber.userId, input);
  await sendAscent(climber, input);
  expect([await starsOf(route), (await projecting()).length]).toEqual([4, 1]);

  await collection('routes').doc(route.id).update({ ratingSum: 9, ratingCount: 2 });
  await sendAscent(climber, input);
  expect(await starsOf(route)).toBe(4.5);

  await deleteAscent(climber.userId, input.id);
  await removeAscent(climber, input.id);
  expect([await starsOf(route), await projecting()]).toEqual([5, []]);
});

test('a stored ascent is not refused because its guide is full', async () => {
  const guide = await collection('guides').doc(crag.id).get();
  await guide.ref.update({ packed: guide.data().packed.replace('Tin Of', 'x'.repeat(1_000_000)) });
  await expect(logAscent(climber, route.id, { rating: 4 })).resolves.toMatchObject({ revision: 1 });
  await guide.ref.set(guide.data());
});

test('a pending route has neither ratings nor projecting until it is published', async () => {
  const stored = collection('routes').doc(route.id);
  await stored.update({ status: 'pending', createdBy: climber.userId });
  await logAscent(climber, route.id, { style: 'project', rating: 3 });
  expect([await starsOf(route), await projecting()]).toEqual([null, []]);

  await stored.update({ status: 'published' });
  await refreshRouteStats(climber.userId, route.id);
  expect([await starsOf(route), (await projecting()).length]).toEqual([3, 1]);
});

test('an account that is being deleted counts on no route', async () => {
  await logAscent(climber, route.id, { style: 'project', rating: 3 });
  await logAscent(climber, neighbour.id, { rating: 5 });
  await collection('users').doc(climber.userId).update({ deleting: true });

  await refreshRouteStats(climber.userId, route.id, neighbour.id);
  expect([await starsOf(route), await starsOf(neighbour), await projecting()]).toEqual([null, null, []]);
});

test('a log reads as much after 200 ascents of the same route as after 10', async () => {
  const readsAfter = async (count) => {
    const { userId } = await newClimber();
    await writeHistory(userId, [stampOf(route, crag.name)], count);
    return countReads(() => logAscent(deviceOf(userId), route.id));
  };
  const few = await readsAfter(10);
  expect(few).toBeGreaterThan(0);
  expect(await readsAfter(200)).toBe(few);
});
