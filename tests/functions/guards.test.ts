import { randomUUID } from 'node:crypto';
import { without } from 'es-toolkit/array';
import { isPlainObject } from 'es-toolkit/predicate';
import { CALLABLE_INPUTS } from '@/domain/callables';
import { ascentInput } from '../../dev/drive/ascents';
import { callFunction, newClimber } from '../../dev/drive/climbers';
import { seedCrag } from '../../dev/drive/crags';
import { freshCode } from '../../dev/drive/signInCodes';
import { seedChallenge } from '../../dev/drive/social';
import * as functions from '../../functions/src';
import { collection } from '../../functions/src/core/database';

const CALLABLES = Object.keys(CALLABLE_INPUTS);
const FOR_THE_SIGNED_IN = without(CALLABLES, 'requestCode', 'verifyCode');

let crag, route, challenge;

beforeAll(async () => {
  const { userId } = await newClimber();
  const seeded = await seedCrag({ stewardId: userId, routes: [{ name: 'Sardine' }] });
  [crag, [route]] = [seeded.crag, seeded.routes];
  challenge = await seedChallenge({ organizerId: userId, routeIds: [route.id] });
});

const GOOD_INPUTS = {
  requestCode: ({ email }) => ({ email }),
  verifyCode: async ({ email }) => ({ email, code: await freshCode(email), retryKey: randomUUID() }),
  changeAscent: ({ userId }) => ({ action: 'put', userId, ascent: ascentInput(route.id) }),
  createCrag: () => ({ cragId: randomUUID(), crag }),
  editCrag: () => ({
    cragId: crag.id,
    edit: {
      action: 'addRoute',
      routeId: randomUUID(),
      sectorId: route.sectorId,
      route: { ...route, grade: '6a' },
    },
  }),
  createCrew: () => ({ crewId: randomUUID(), crew: { name: 'Owls', cragId: null, gateMode: 'open' } }),
  changeTeam: () => ({ team: { teamKind: 'crag', teamId: crag.id }, change: { action: 'join' } }),
  saveChallenge: () => ({ challengeId: randomUUID(), challenge }),
  findChallenge: () => challenge,
  joinChallenge: () => challenge,
  getWeather: () => ({ cragIds: [crag.id] }),
  claimPushToken: () => ({ tokenId: randomUUID() }),
  deleteAccount: () => ({}),
};

/** A new climber, and an input that the callable takes from them. */
async function prepare(name) {
  const climber = await newClimber();
  return { ...climber, input: CALLABLE_INPUTS[name].parse(await GOOD_INPUTS[name](climber)) };
}

/** What any of the good inputs would add to or take away, but for the user document. */
async function footprintOf(userId) {
  const [character, ...found] = await Promise.all([
    collection('characters').doc(userId).get(),
    ...['ascents', 'memberships', 'entries'].map((path) =>
      collection(path).where('userId', '==', userId).get(),
    ),
    ...['crags', 'routes'].map((path) => collection(path).where('createdBy', '==', userId).get()),
    collection('challenges').where('organizerId', '==', userId).get(),
  ]);
  return {
    xp: character.data()?.xp,
    documents: found.flatMap(({ docs }) => docs.map(({ ref }) => ref.path)),
  };
}
const UNTOUCHED = { xp: 0, documents: [] };

/** Copies of an input, each with one value that is of the wrong type or far too large. */
function spoilt(value) {
  if (isPlainObject(value)) {
    const inside = Object.entries(value).flatMap(([key, inner]) =>
      spoilt(inner).map((bad) => ({ ...value, [key]: bad })),
    );
    return ['text', null, [], ...inside];
  }
  if (Array.isArray(value)) return ['text', [7], Array(1000).fill(value[0])];
  return typeof value === 'number' ? ['7', 1e300] : [{}, 'x'.repeat(100_000)];
}

test('the table of callables lists every one that is deployed', () => {
  const deployed = Object.keys(functions).filter((name) => functions[name].__endpoint.callableTrigger);
  expect(new Set(deployed)).toEqual(new Set(CALLABLES));
});

test.each(FOR_THE_SIGNED_IN)('%s needs a sign-in, and says so without a refusal', async (name) => {
  const { userId, input } = await prepare(name);
  await expect(callFunction(name, input)).rejects.toThrow('UNAUTHENTICATED');
  expect(await footprintOf(userId)).toEqual(UNTOUCHED);
});

test.each(without(FOR_THE_SIGNED_IN, 'deleteAccount'))(
  '%s refuses a token that outlived its account',
  async (name) => {
    const { userId, call, input } = await prepare(name);
    await collection('users').doc(userId).update({ deleting: true });
    await expect(call(name, input)).rejects.toThrow('This account has been deleted.');
    await collection('users').doc(userId).delete();
    await expect(call(name, input)).rejects.toThrow('This account has been deleted.');
    expect(await footprintOf(userId)).toEqual(UNTOUCHED);
  },
);

test.each(CALLABLES)('%s refuses each wrong type and oversized value in a short sentence', async (name) => {
  const { userId, call, input } = await prepare(name);
  for (const bad of spoilt(input)) {
    await expect(call(name, bad)).rejects.toMatchObject({
      name: 'Refusal',
      message: expect.stringMatching(/^[A-Z].{5,100}\.$/),
    });
  }
  expect(await footprintOf(userId)).toEqual(UNTOUCHED);
  await expect(call(name, input)).resolves.toBeDefined();
});
