import { randomUUID } from 'node:crypto';
import { Timestamp, WriteBatch } from 'firebase-admin/firestore';
import { docIds } from '@/domain/documents';
import { routesOf } from '@/domain/guide';
import { stampOf } from '@/domain/routes';
import { logAscent, removeAscent, writeHistory } from '../../dev/drive/ascents';
import { callFunction } from '../../dev/drive/climbers';
import { routeInput, seedCrag } from '../../dev/drive/crags';
import { seedChallenge, seedCrew } from '../../dev/drive/social';
import { PROJECT_ID } from '../../dev/ports';
import { urlOf } from '../../dev/stack/address';
import { accounts, collection } from '../../functions/src/core/database';
import { finishDeletions } from '../../functions/src/social/deletion';
import { eraseAccount } from '../../functions/src/social/eraseAccount';
import { stewardIdsOf } from '../../functions/src/social/memberships';
import { storedGuide } from '../support/guides';
import { allIn, changeTeamAs, dataOf, newClimbers } from '../support/social';

/** Every document in the database: a query that names no collection also finds those that nobody listed. */
async function* everyDocument(after) {
  const structuredQuery = {
    from: [{ allDescendants: true }],
    orderBy: [{ field: { fieldPath: '__name__' } }],
    limit: 5000,
    startAt: after && { values: [{ referenceValue: after }], before: false },
  };
  const response = await fetch(
    `${urlOf('firestore')}/v1/projects/${PROJECT_ID}/databases/(default)/documents:runQuery`,
    {
      method: 'POST',
      headers: { authorization: 'Bearer owner' },
      body: JSON.stringify({ structuredQuery }),
    },
  );
  const documents = (await response.json()).flatMap(({ document }) => document ?? []);
  yield* documents;
  if (documents.length === structuredQuery.limit) yield* everyDocument(documents.at(-1).name);
}

/** The collections in which a document's path or content holds the climber's id or address. */
async function tracesOf({ userId, email }) {
  const collections = new Set();
  for await (const document of everyDocument()) {
    const text = JSON.stringify(document);
    if (text.includes(userId) || text.includes(email)) collections.add(document.name.split('/').at(-2));
  }
  return [...collections].sort();
}

async function expectGone(climber) {
  expect(await tracesOf(climber)).toEqual([]);
  await expect(accounts().getUser(climber.userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
}

/** Ada uses every feature, beside Ben. */
async function liveAFullLife() {
  const [ada, ben] = await newClimbers(2);
  const { userId } = ada;
  const own = await seedCrag({ stewardId: userId, routes: [{ name: 'Arete' }, { name: 'Roof' }] });
  const bens = await seedCrag({ stewardId: ben.userId, gateMode: 'approval' });
  const [arete, roof] = own.routes;
  const crew = await seedCrew({ stewardId: userId, memberIds: [ben.userId], gateMode: 'approval' });
  const challenge = await seedChallenge({
    organizerId: userId,
    routeIds: [arete.id],
    entrantIds: [ben.userId],
  });
  await ada.call('joinChallenge', { code: challenge.code });

  const pendingId = randomUUID();
  const edit = { action: 'addRoute', routeId: pendingId, sectorId: bens.sectorId, route: routeInput('New') };
  await ada.call('editCrag', { cragId: bens.crag.id, edit });
  await changeTeamAs(ada, { teamKind: 'crag', teamId: bens.crag.id }, 'join');
  await logAscent(ben, arete.id, { rating: 4 });
  await logAscent(ada, arete.id, { rating: 1 });
  await logAscent(ada, roof.id, { style: 'project' });
  await removeAscent(ada, (await logAscent(ada, pendingId)).ascent.id);

  const [cragId, createdAt] = [own.crag.id, Timestamp.now()];
  const target = { targetType: 'crag', targetId: cragId, cragId };
  await Promise.all([
    callFunction('requestCode', { email: ada.email }),
    collection('saves')
      .doc(docIds.save(userId, target))
      .set({ ...target, userId, createdAt: 1 }),
    collection('reports')
      .doc(docIds.report(cragId, userId))
      .set({ cragId, userId, crowd: 'busy', parking: 'full', note: '', createdAt }),
    collection('feedback').add({ userId, text: 'Hello', screenshotKey: 'feedback/shot.jpg', createdAt }),
    collection('users/*/pushTokens', userId).add({ token: 'device', createdAt: 1 }),
  ]);
  return { ada, ben, cragId, crew, challenge, pendingId };
}

test('deleting an account leaves no trace of it, and what others have stays whole', async () => {
  const { ada, ben, cragId, crew, challenge, pendingId } = await liveAFullLife();
  const bensThings = () =>
    Promise.all(
      [collection('ascents'), collection('entries'), collection('crews/*/feed', crew.id)].map((things) =>
        allIn(things.where('userId', '==', ben.userId)),
      ),
    );
  const before = await bensThings();
  expect((await tracesOf(ada)).join(' ')).toBe(
    'alerts ascents challenges characters crags deletedAscents entries feed feedback guides memberships ' +
      'projecting projects pushTokens ratings reports routes saves users',
  );

  expect(await ada.call('deleteAccount', {})).toEqual({ photoKeys: ['feedback/shot.jpg'] });

  await expectGone(ada);
  expect(await bensThings()).toEqual(before);
  expect(await dataOf(collection('routes').doc(pendingId))).toBeUndefined();
  expect(await dataOf(collection('crags').doc(cragId))).toMatchObject({ createdBy: null, stewardIds: [] });
  const guide = await storedGuide(cragId);
  expect(routesOf(guide)).toMatchObject([{ name: 'Arete', stars: 4 }, { name: 'Roof' }]);
  expect(await ben.call('findChallenge', { code: challenge.code })).toEqual({
    challenge: { ...challenge, organizerId: null, entrantCount: 1 },
    entrantIds: [ben.userId],
    joined: true,
  });

  await expect(changeTeamAs(ada, crew.team, 'join')).rejects.toThrow('This account has been deleted.');
  expect(await ada.call('deleteAccount', {})).toEqual({ photoKeys: [] });
});

test('a crag goes to another steward, a crew to its oldest member, and an empty crew dissolves', async () => {
  const [ada, ben, cy] = await newClimbers(3);
  const { crag } = await seedCrag({ stewardId: ada.userId, stewardIds: [ada.userId, cy.userId].sort() });
  const handedOn = await seedCrew({ stewardId: ada.userId, memberIds: [ben.userId, cy.userId] });
  const shared = await seedCrew({ stewardId: ada.userId, memberIds: [ben.userId, cy.userId] });
  await changeTeamAs(ada, shared.team, 'setRole', { userId: cy.userId, role: 'steward' });
  const empty = await seedCrew({ stewardId: ada.userId, gateMode: 'approval' });
  await changeTeamAs(ben, empty.team, 'join');

  await ada.call('deleteAccount', {});

  expect(await dataOf(collection('crags').doc(crag.id))).toMatchObject({
    createdBy: cy.userId,
    stewardIds: [cy.userId],
  });
  expect(await stewardIdsOf(handedOn.team)).toEqual([ben.userId]);
  expect(await dataOf(collection('crews').doc(handedOn.id))).toMatchObject({ memberCount: 2 });
  expect(await stewardIdsOf(shared.team)).toEqual([cy.userId]);
  expect(await dataOf(collection('crews').doc(empty.id))).toBeUndefined();
  expect(await allIn(collection('memberships').where('teamId', '==', empty.id))).toEqual([]);
});

test('a crew whose steward and heir delete their accounts at once goes to the next in line', async () => {
  const [ada, ben, cy] = await newClimbers(3);
  const crew = await seedCrew({ stewardId: ada.userId, memberIds: [ben.userId, cy.userId] });
  await Promise.all([ada.call('deleteAccount', {}), ben.call('deleteAccount', {})]);
  expect(await stewardIdsOf(crew.team)).toEqual([cy.userId]);
  expect(await dataOf(collection('crews').doc(crew.id))).toMatchObject({ memberCount: 1 });
});

test('a logbook of more than one page goes whole', async () => {
  const [ada] = await newClimbers(1);
  const { crag, routes } = await seedCrag({ routes: [{ name: 'Arete' }] });
  await writeHistory(ada.userId, [stampOf(routes[0], crag.name)], 1001);
  await ada.call('deleteAccount', {});
  expect(await allIn(collection('ascents').where('userId', '==', ada.userId))).toEqual([]);
});

describe('an interrupted deletion', () => {
  afterEach(() => jest.restoreAllMocks());

  async function interrupt(climber, owner, method) {
    jest.spyOn(owner, method).mockRejectedValueOnce(new Error('Power cut'));
    await expect(eraseAccount(climber.userId)).rejects.toThrow('Power cut');
    await expect(accounts().getUser(climber.userId)).resolves.toBeDefined();
    await expect(climber.call('findChallenge', { code: '00000000' })).rejects.toThrow('has been deleted');
  }

  test('is completed by asking again', async () => {
    const { ada } = await liveAFullLife();
    await interrupt(ada, WriteBatch.prototype, 'commit');
    expect(await ada.call('deleteAccount', {})).toEqual({ photoKeys: ['feedback/shot.jpg'] });
    await expectGone(ada);
  });

  test('is completed by the schedule, even when only the Auth user was left', async () => {
    const [ada] = await newClimbers(1);
    await interrupt(ada, accounts(), 'deleteUser');
    await finishDeletions.run({});
    await expectGone(ada);
  });
});
