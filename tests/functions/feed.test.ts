import { randomUUID } from 'node:crypto';
import { stampOf } from '@/domain/routes';
import { editAscent, logAscent, removeAscent, writeHistory } from '../../dev/drive/ascents';
import { routeInput, seedCrag } from '../../dev/drive/crags';
import { countReads } from '../../dev/drive/reads';
import { dayFromToday, seedChallenge, seedCrew } from '../../dev/drive/social';
import { collection } from '../../functions/src/core/database';
import { shareRouteActivity } from '../../functions/src/social/activity';
import { LOGS_ON_JOINING } from '../../functions/src/social/crewHistory';
import { allIn, changeTeamAs, newClimbers } from '../support/social';

const feedOf = (crew) => allIn(collection('crews/*/feed', crew.id).orderBy('createdAt'));
const projectsOf = (crew) => allIn(collection('crews/*/projects', crew.id));

let steward, ada, crag, sectorId, arete, groove, roof, crew;
beforeEach(async () => {
  [steward, ada] = await newClimbers(2);
  const routes = [{ name: 'Arete' }, { name: 'Groove' }, { name: 'Roof' }];
  const seeded = await seedCrag({ stewardId: steward.userId, routes });
  ({ crag, sectorId } = seeded);
  [arete, groove, roof] = seeded.routes;
  crew = await seedCrew({ stewardId: steward.userId });
});

const join = () => changeTeamAs(ada, crew.team, 'join');
const editCrag = (climber, edit) => climber.call('editCrag', { cragId: crag.id, edit });

test('a log, its edit and its deletion reach each crew, with nothing private', async () => {
  await join();
  const crews = [crew, await seedCrew({ stewardId: ada.userId })];
  const { ascent } = await logAscent(ada, arete.id, { notes: 'Private beta', rating: 2, attempts: 9 });
  const { id, date, createdAt } = ascent;
  const shown = { ...stampOf(arete, crag.name), id, userId: ada.userId, style: 'redpoint', date, createdAt };
  expect(await Promise.all(crews.map(feedOf))).toEqual([[shown], [shown]]);

  const changes = { style: 'attempt', date: dayFromToday(-3) };
  await editAscent(ada, ascent, changes);
  expect(await feedOf(crew)).toEqual([{ ...shown, ...changes }]);
  await removeAscent(ada, id);
  expect(await Promise.all(crews.map(feedOf))).toEqual([[], []]);
});

test('a project is open until it is sent, and again when the send is deleted', async () => {
  await join();
  const { ascent: project } = await logAscent(ada, roof.id, { style: 'project', date: dayFromToday(-5) });
  await logAscent(ada, roof.id, { style: 'attempt', date: dayFromToday(-2) });
  expect(await projectsOf(crew)).toMatchObject([{ id: project.id, routeName: 'Roof' }]);
  const { ascent: send } = await logAscent(ada, roof.id);
  expect(await projectsOf(crew)).toEqual([]);
  await removeAscent(ada, send.id);
  expect(await projectsOf(crew)).toMatchObject([{ id: project.id }]);
});

async function submitRoute() {
  const routeId = randomUUID();
  await editCrag(ada, { action: 'addRoute', routeId, sectorId, route: routeInput('Secret') });
  return routeId;
}

test('a log outlasts its route’s removal, but a submission that was removed never shows', async () => {
  await join();
  const submittedId = await submitRoute();
  for (const routeId of [arete.id, submittedId]) {
    const { ascent } = await logAscent(ada, routeId);
    await editCrag(steward, { action: 'removeRoute', routeId });
    await editAscent(ada, ascent, { style: 'flash' });
  }
  expect(await feedOf(crew)).toMatchObject([{ routeName: 'Arete', style: 'flash' }]);
});

test('a pending route stays out of the feed, on joining too, until it is approved', async () => {
  const routeId = await submitRoute();
  await logAscent(ada, routeId, { style: 'project' });
  await join();
  await logAscent(ada, routeId, { style: 'attempt' });
  expect([await feedOf(crew), await projectsOf(crew)]).toEqual([[], []]);

  await editCrag(steward, { action: 'approveRoute', routeId });
  expect(await feedOf(crew)).toMatchObject([{ style: 'project' }, { style: 'attempt' }]);
  expect(await projectsOf(crew)).toMatchObject([{ routeName: 'Secret' }]);
});

test('a requester shares nothing until approved, and a former member takes everything away', async () => {
  await changeTeamAs(steward, crew.team, 'setGate', { gateMode: 'approval' });
  await logAscent(steward, groove.id, { style: 'project' });
  const onlyStewards = [[{ userId: steward.userId }], [{ userId: steward.userId }]];

  for (const [actor, action] of [
    [ada, 'leave'],
    [steward, 'remove'],
  ]) {
    await join();
    await logAscent(ada, roof.id, { style: 'project' });
    expect([await feedOf(crew), await projectsOf(crew)]).toMatchObject(onlyStewards);
    await changeTeamAs(steward, crew.team, 'approve', { userId: ada.userId });
    expect(await projectsOf(crew)).toHaveLength(2);
    await changeTeamAs(actor, crew.team, action, { userId: ada.userId });
    expect([await feedOf(crew), await projectsOf(crew)]).toMatchObject(onlyStewards);
  }
});

test('logs that cross with joining all arrive, and those that cross with leaving all go', async () => {
  await Promise.all([logAscent(ada, arete.id), join()]);
  expect(await feedOf(crew)).toHaveLength(1);
  await Promise.all([logAscent(ada, groove.id), changeTeamAs(ada, crew.team, 'leave')]);
  expect(await feedOf(crew)).toEqual([]);
});

test('joining brings only the latest logs, but open projects from before them too', async () => {
  const history = await writeHistory(ada.userId, [stampOf(arete, crag.name)], 800);
  await logAscent(ada, roof.id, { style: 'project', date: dayFromToday(-85) });
  await logAscent(ada, groove.id, { style: 'project', date: dayFromToday(-85) });
  await logAscent(ada, groove.id, { date: dayFromToday(-84) });
  await join();
  expect(await feedOf(crew)).toMatchObject(history.slice(-LOGS_ON_JOINING).map(({ id }) => ({ id })));
  expect(await projectsOf(crew)).toMatchObject([{ routeName: 'Roof' }]);
});

test('sharing costs two reads with no crew or challenge, and no more for a long logbook', async () => {
  const readsFor = ({ userId }) => countReads(() => shareRouteActivity(userId, roof.id));
  await writeHistory(ada.userId, [stampOf(arete, crag.name)], 200);
  await Promise.all([logAscent(ada, roof.id), logAscent(steward, roof.id)]);
  expect(await readsFor(ada)).toBe(2);

  await join();
  const entrantIds = [ada.userId, steward.userId];
  await seedChallenge({ organizerId: steward.userId, routeIds: [arete.id, roof.id], entrantIds });
  expect(await readsFor(ada)).toBe(await readsFor(steward));
});
