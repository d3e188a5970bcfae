import { randomUUID } from 'node:crypto';
import { cragEditSchema } from '@/domain/crags';
import { docIds } from '@/domain/documents';
import { unpackGuide } from '@/domain/guide';
import { callFunction, newClimber } from '../../dev/drive/climbers';
import { freshPlace, routeInput, seedCrag } from '../../dev/drive/crags';
import { collection } from '../../functions/src/core/database';
import { digestsNear, expectCopiesToMatchSources, stored } from '../support/guides';

const STEWARDS_ONLY = 'Only this crag’s stewards can change that.';

const newCrag = (changes = {}) => ({
  cragId: randomUUID(),
  crag: {
    name: 'Test Crag',
    ...freshPlace(),
    approachText: '',
    approachMinutes: null,
    heroPhotoKey: null,
    ...changes,
  },
});

test('a new crag has one wall and one sector, is in its area, and has its creator as steward', async () => {
  const { userId, call } = await newClimber();
  const input = newCrag();
  const { guide } = await call('createCrag', input);

  expect(unpackGuide(guide.packed)).toMatchObject({
    crag: { ...input.crag, stewardIds: [userId] },
    walls: [{ name: 'Main Wall', sectors: [{ name: 'Main sector', routes: [] }] }],
  });
  expect(await digestsNear(input.crag)).toContainEqual(
    expect.objectContaining({
      id: input.cragId,
      name: 'Test Crag',
      guideVersion: guide.version,
      tallies: [],
    }),
  );
  expect(
    await stored('memberships', docIds.membership({ teamKind: 'crag', teamId: input.cragId }, userId)),
  ).toMatchObject({ role: 'steward', status: 'active' });
  await expectCopiesToMatchSources(input.cragId);
});

test('creating a crag again changes nothing, and nobody else can take its id', async () => {
  const [creator, other] = await Promise.all([newClimber(), newClimber()]);
  const input = newCrag();
  await creator.call('createCrag', input);
  const edit = { action: 'updateCrag', changes: { name: 'Renamed' } };
  const edited = await creator.call('editCrag', { cragId: input.cragId, edit });

  expect(await creator.call('createCrag', input)).toEqual(edited);
  await expect(other.call('createCrag', input)).rejects.toThrow('This crag has already been added.');
  expect(await stored('crags', input.cragId)).toMatchObject({
    name: 'Renamed',
    stewardIds: [creator.userId],
  });
});

test('a crag needs a sign-in, a name and a place on earth', async () => {
  const { call } = await newClimber();
  await expect(callFunction('createCrag', newCrag())).rejects.toThrow('UNAUTHENTICATED');
  await expect(call('createCrag', newCrag({ name: '  ' }))).rejects.toThrow('Enter a name.');
  await expect(call('createCrag', newCrag({ lat: 91 }))).rejects.toThrow('Latitude must be');
  await expect(
    call('editCrag', { cragId: 'nowhere', edit: { action: 'removeWall', wallId: 'w0' } }),
  ).rejects.toThrow('This crag could not be found.');
});

function stewardEdits({ wallId, sectorId, routes: [{ id: routeId }] }) {
  const notice = { id: 'n', kind: 'crowd', text: 'Busy', from: null, until: null, yearly: false };
  return Object.entries({
    updateCrag: { changes: { name: 'Mine' } },
    addWall: { wallId: 'new', firstSectorId: 'new', wall: { name: 'New', topoPhotoKey: null } },
    updateWall: { wallId, changes: { name: 'Mine' } },
    moveWall: { wallId, beforeId: null },
    removeWall: { wallId },
    addSector: { sectorId: 'new', wallId, name: 'New' },
    renameSector: { sectorId, name: 'Mine' },
    moveSector: { sectorId, wallId, beforeId: null },
    removeSector: { sectorId },
    updateRoute: { routeId, changes: { name: 'Mine' } },
    moveRoute: { routeId, sectorId, beforeId: null },
    removeRoute: { routeId },
    approveRoute: { routeId },
    rejectRoute: { routeId, reason: 'No' },
    putNotice: { notice },
    removeNotice: { noticeId: 'n' },
  }).map(([action, fields]) => ({ action, ...fields }));
}

test.each([
  ['a stranger', null],
  ['a member', { role: 'member', status: 'active' }],
  ['a requester', { role: 'member', status: 'requested' }],
  ['a removed steward', { role: 'steward', status: 'removed' }],
])('%s, though steward of another crag, can edit nothing', async (_, standing) => {
  const { userId, call } = await newClimber();
  const seeded = await seedCrag({ stewardId: 'someone', routes: [{ name: 'Theirs' }] });
  await seedCrag({ stewardId: userId });
  const cragId = seeded.crag.id;
  const team = { teamKind: 'crag', teamId: cragId };
  if (standing) {
    await collection('memberships')
      .doc(docIds.membership(team, userId))
      .set({ ...team, ...standing, userId, createdAt: 1, needsApproval: false });
  }
  const before = await stored('guides', cragId);

  const edits = stewardEdits(seeded);
  expect(edits).toHaveLength(cragEditSchema.options.length - 1);
  for (const edit of edits) await expect(call('editCrag', { cragId, edit })).rejects.toThrow(STEWARDS_ONLY);
  expect(await stored('guides', cragId)).toEqual(before);
});

test('a steward cannot reach another crag’s route through their own crag, or slip in fields of the server’s', async () => {
  const { userId, call } = await newClimber();
  const [own, other] = await Promise.all([
    seedCrag({ stewardId: userId, routes: [{ name: 'Ours' }] }),
    seedCrag({ routes: [{ name: 'Theirs' }] }),
  ]);
  const edit = (edit) => call('editCrag', { cragId: own.crag.id, edit });
  const routeId = other.routes[0].id;

  await expect(edit({ action: 'removeRoute', routeId })).rejects.toThrow('This route has been removed.');
  await expect(
    edit({ action: 'addRoute', routeId, sectorId: own.sectorId, route: routeInput('Mine') }),
  ).rejects.toThrow('This route has already been added.');
  await edit({ action: 'updateCrag', changes: { stewardIds: ['friend'] } });
  await edit({ action: 'updateRoute', routeId: own.routes[0].id, changes: { stars: 5 } });

  expect(await stored('routes', routeId)).toMatchObject({ name: 'Theirs', status: 'published' });
  expect(await stored('crags', own.crag.id)).toMatchObject({ stewardIds: [userId] });
  expect(await stored('routes', own.routes[0].id)).toMatchObject({ stars: null });
});
