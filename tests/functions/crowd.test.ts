import { compact, sortBy } from 'es-toolkit/array';
import { mean, range, round, sum, sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import { newestFirst, openProject } from '@/domain/ascents';
import { progressOf, sentRouteIds } from '@/domain/challenges';
import { routesOf } from '@/domain/guide';
import { levelFor, xpFor } from '@/domain/xp';
import { editAscent, logAscent, removeAscent } from '../../dev/drive/ascents';
import { newClimber } from '../../dev/drive/climbers';
import { seedCrag } from '../../dev/drive/crags';
import { seedChallenge, seedCrew } from '../../dev/drive/social';
import { packedCopiesOf } from '../../functions/src/catalogue/guides';
import { collection } from '../../functions/src/core/database';
import { crewLogOf } from '../../functions/src/social/feed';
import { deviceOf } from './device';

const CLIMBERS = 50;

const all = async (query) => (await query.get()).docs.map((doc) => doc.data());
const one = async (path, id) => (await collection(path).doc(id).get()).data();
const inOrder = (docs) => sortBy(docs, ['userId', 'id']);

const fields = (...styles) =>
  fc.record({ style: fc.constantFrom(...styles), rating: fc.constantFrom(null, 1, 2, 3, 4, 5) });
const session = fc.record({
  joinsFirst: fc.boolean(),
  first: fields('onsight', 'redpoint', 'project'),
  second: fields('flash', 'project', 'attempt'),
  edit: fields('redpoint', 'project'),
  deletes: fc.boolean(),
});

test('50 climbers log, edit, delete, rate and join at once, and every copy equals its sources', async () => {
  const [{ userId: hostId }, ...climbers] = await Promise.all(range(CLIMBERS + 1).map(() => newClimber()));
  const { guide, routes } = await seedCrag({
    routes: ['6a', '7a', '8a'].map((grade) => ({ name: grade, grade })),
  });
  const routeIds = routes.map(({ id }) => id);
  const crew = await seedCrew({ stewardId: hostId });
  const challenge = await seedChallenge({ organizerId: hostId, routeIds });
  const sessions = fc.sample(session, { seed: 50, numRuns: CLIMBERS });

  await Promise.all(
    sessions.map(async ({ joinsFirst, first, second, edit, deletes }, place) => {
      const device = deviceOf(climbers[place].userId);
      const join = async () => {
        await device.call('changeTeam', { team: crew.team, change: { action: 'join' } });
        await device.call('joinChallenge', { code: challenge.code });
      };
      if (joinsFirst) await join();
      const earlier = await logAscent(device, routeIds[place % 3], first);
      const later = await logAscent(device, routeIds[(place + 1) % 3], second);
      await editAscent(device, earlier.ascent, edit);
      if (deletes) await removeAscent(device, later.ascent.id);
      if (!joinsFirst) await join();
    }),
  );

  const ascents = (await all(collection('ascents').where('routeId', 'in', routeIds))).sort(newestFirst);
  expect(ascents).toHaveLength(sumBy(sessions, ({ deletes }) => (deletes ? 1 : 2)));
  const logbookOf = (climber) => ascents.filter(({ userId }) => userId === climber.userId);

  const totals = climbers.map((climber) =>
    sumBy(logbookOf(climber), ({ gradeIndex, style }) => xpFor(gradeIndex, style)),
  );
  const characters = await Promise.all(climbers.map(({ userId }) => one('characters', userId)));
  expect(characters).toMatchObject(totals.map((xp) => ({ xp, level: levelFor(xp) })));

  const projects = [];
  for (const route of routesOf(guide)) {
    const logs = climbers.map((climber) => logbookOf(climber).filter(({ routeId }) => routeId === route.id));
    const ratings = compact(logs.map((log) => log.find(({ rating }) => rating)?.rating));
    route.stars = round(mean(ratings), 1);
    expect(await one('routes', route.id)).toMatchObject({
      stars: route.stars,
      ratingSum: sum(ratings),
      ratingCount: ratings.length,
    });

    const open = inOrder(compact(logs.map(openProject)));
    const projecting = await all(collection('routes/*/projecting', route.id));
    expect(projecting).toEqual(open.map(({ userId, date }) => ({ userId, date })));
    projects.push(...open);
  }

  const { cragId, guideDoc, areaId, entry } = packedCopiesOf(guide);
  expect(await one('guides', cragId)).toEqual(guideDoc);
  expect((await one('areas', areaId)).crags[cragId]).toBe(entry);

  expect(await one('crews', crew.id)).toMatchObject({ memberCount: CLIMBERS + 1 });
  expect(inOrder(await all(collection('crews/*/feed', crew.id)))).toEqual(inOrder(ascents.map(crewLogOf)));
  expect(inOrder(await all(collection('crews/*/projects', crew.id)))).toEqual(
    inOrder(projects.map(crewLogOf)),
  );

  expect(await one('challenges', challenge.id)).toMatchObject({ entrantCount: CLIMBERS });
  const standings = climbers.map((climber) => ({
    userId: climber.userId,
    ...progressOf(challenge, sentRouteIds(challenge, logbookOf(climber))),
  }));
  expect(await all(collection('entries').where('challengeId', '==', challenge.id))).toMatchObject(
    inOrder(standings),
  );
}, 180_000);
