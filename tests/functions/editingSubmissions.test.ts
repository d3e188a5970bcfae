import { randomUUID } from 'node:crypto';
import { routesOf, unpackGuide } from '@/domain/guide';
import { logAscent } from '../../dev/drive/ascents';
import { newClimber } from '../../dev/drive/climbers';
import { routeInput, seedCrag } from '../../dev/drive/crags';
import { collection } from '../../functions/src/core/database';
import { expectCopiesToMatchSources, stored } from '../support/guides';

const STEWARDS_ONLY = 'Only this crag’s stewards can change that.';

async function submitted() {
  const [steward, author] = await Promise.all([newClimber(), newClimber()]);
  const seeded = await seedCrag({ stewardId: steward.userId });
  const routeId = randomUUID();
  async function edit(climber, action, fields = {}) {
    const { guide } = await climber.call('editCrag', {
      cragId: seeded.crag.id,
      edit: { action, routeId, ...fields },
    });
    return routesOf(unpackGuide(guide.packed));
  }
  const submit = () => edit(author, 'addRoute', { sectorId: seeded.sectorId, route: routeInput('New Line') });
  await submit();
  return { ...seeded, steward, author, routeId, edit, submit };
}

async function alertsOf({ userId }) {
  const { docs } = await collection('users/*/alerts', userId).orderBy('createdAt').get();
  return docs.map((doc) => doc.data().kind);
}

test('a submission stays out of the guide until a steward approves it, and its author’s rating then counts', async () => {
  const { crag, steward, author, routeId, edit, submit } = await submitted();
  expect(await submit()).toEqual([]);
  await logAscent(author, routeId, { rating: 4 });
  await expect(edit(author, 'approveRoute')).rejects.toThrow(STEWARDS_ONLY);

  expect(await edit(steward, 'updateRoute', { changes: { grade: '6b' } })).toEqual([]);
  expect(await edit(steward, 'approveRoute')).toMatchObject([
    { name: 'New Line', gradeLabel: '6b', stars: 4 },
  ]);
  expect(await edit(steward, 'approveRoute')).toHaveLength(1);

  expect([await alertsOf(steward), await alertsOf(author)]).toEqual([['routeSubmitted'], ['routeApproved']]);
  await expect(edit(author, 'removeRoute')).rejects.toThrow(STEWARDS_ONLY);
  await expect(edit(steward, 'rejectRoute', { reason: 'Late' })).rejects.toThrow('already been approved');
  await expectCopiesToMatchSources(crag.id);
});

test('a rejection gives its reason, and the author’s correction sends the route again', async () => {
  const { steward, author, routeId, edit } = await submitted();
  await edit(steward, 'rejectRoute', { reason: 'It is already listed.' });
  expect(await stored('routes', routeId)).toMatchObject({
    status: 'rejected',
    rejectionReason: 'It is already listed.',
  });

  await expect(edit(await newClimber(), 'updateRoute', { changes: {} })).rejects.toThrow(STEWARDS_ONLY);
  await edit(author, 'updateRoute', { changes: { name: 'Other Line' } });
  expect(await stored('routes', routeId)).toMatchObject({
    name: 'Other Line',
    status: 'pending',
    rejectionReason: null,
  });
  expect([await alertsOf(steward), await alertsOf(author)]).toEqual([
    ['routeSubmitted', 'routeSubmitted'],
    ['routeRejected'],
  ]);
});

test('a withdrawn submission is deleted', async () => {
  const { author, routeId, edit } = await submitted();
  await edit(author, 'removeRoute');
  await edit(author, 'removeRoute');
  expect(await stored('routes', routeId)).toBeUndefined();
});

test('a withdrawn submission that its author logged is archived, and nobody else can log it', async () => {
  const { author, routeId, edit } = await submitted();
  await logAscent(author, routeId);
  await edit(author, 'removeRoute');
  expect(await stored('routes', routeId)).toMatchObject({ status: 'archived' });
  await expect(logAscent(await newClimber(), routeId)).rejects.toMatchObject({ name: 'Refusal' });
});

test('a submission on a removed wall goes back to its author, who can send it again', async () => {
  const { crag, wallId, steward, author, routeId, edit } = await submitted();
  await edit(steward, 'addWall', {
    wallId: 'w',
    firstSectorId: 's',
    wall: { name: 'North', topoPhotoKey: null },
  });
  await edit(steward, 'removeWall', { wallId });
  expect(await stored('routes', routeId)).toMatchObject({
    status: 'rejected',
    rejectionReason: 'Main Wall was removed from the guide.',
  });
  expect(await alertsOf(author)).toEqual(['routeRejected']);

  await edit(author, 'updateRoute', { changes: {} });
  expect(await edit(steward, 'approveRoute')).toMatchObject([{ id: routeId, sectorId: 's' }]);
  await expectCopiesToMatchSources(crag.id);
});
