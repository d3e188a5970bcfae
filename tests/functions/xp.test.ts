import { randomUUID } from 'node:crypto';
import { range, sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import { isFirstGo } from '@/domain/ascents';
import { GEAR, gearBetween, wearing } from '@/domain/gear';
import { Refusal } from '@/domain/refusal';
import { ASCENT_STYLES, xpFor } from '@/domain/xp';
import { ascentInput, logAscent } from '../../dev/drive/ascents';
import { newClimber } from '../../dev/drive/climbers';
import { seedCrag } from '../../dev/drive/crags';
import { collection } from '../../functions/src/core/database';
import { deleteAscent, putAscent } from '../../functions/src/people/logbook';
import { deviceOf } from './device';

let routes;

beforeAll(async () => {
  ({ routes } = await seedCrag({
    routes: ['4a', '7a', '9a', '9b', '9c'].map((grade) => ({ name: grade, grade })),
  }));
});

async function stateOf(userId) {
  const [character, ascents] = await Promise.all([
    collection('characters').doc(userId).get(),
    collection('ascents').where('userId', '==', userId).get(),
  ]);
  return { ...character.data(), ascents: ascents.docs.map((doc) => doc.data()) };
}

/** A `put` logs an ascent or edits it. There are few ascents and routes, so that the steps collide. */
const step = fc.record({
  action: fc.constantFrom('put', 'put', 'put', 'delete', 'replay'),
  pick: fc.nat(7),
  style: fc.constantFrom(...ASCENT_STYLES),
});

test('after any logs, edits, deletions and replays, XP, level and gear agree with the logbook', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 20 }), async (steps) => {
      const { userId } = await newClimber();
      const ids = range(8).map(() => randomUUID());
      const sent = [];
      let state = await stateOf(userId);

      for (const [editedAt, { action, pick, style }] of steps.entries()) {
        const input = ascentInput(routes[pick % routes.length].id, { id: ids[pick], style, editedAt });
        const send = {
          put: () => putAscent(userId, input),
          delete: () => deleteAscent(userId, input.id),
          replay: sent[pick % sent.length] ?? (async () => {}),
        }[action];
        await send().then(
          () => sent.push(send),
          (error) => expect(error).toBeInstanceOf(Refusal),
        );

        const before = state;
        state = await stateOf(userId);
        const { xp, level, equipped, ascents } = state;
        if (action === 'replay') expect(state).toEqual(before);
        expect(xp).toBe(sumBy(ascents, (ascent) => xpFor(ascent.gradeIndex, ascent.style)));
        expect(level).toBe(Math.floor(Math.sqrt(xp / 50)) + 1);
        expect(GEAR.filter((piece) => equipped.includes(piece.id) && piece.unlockLevel > level)).toEqual([]);
        const firstGoes = ascents.filter((ascent) => isFirstGo(ascent.style));
        expect(new Set(firstGoes.map(({ routeId }) => routeId)).size).toBe(firstGoes.length);
      }
    }),
    { seed: 7, numRuns: 8, endOnFailure: true },
  ));

test('losing a level takes off a piece that the climber chose, and leaves the rest on', async () => {
  const { userId } = await newClimber();
  const inputs = range(22).map(() => ascentInput(routes[3].id));
  let character;
  while (!character || character.level < 9) ({ character } = await putAscent(userId, inputs.pop()));
  const [breeze] = gearBetween(8, 9);
  await collection('characters')
    .doc(userId)
    .update({ equipped: wearing(character.equipped, breeze) });

  const [{ id }] = (await stateOf(userId)).ascents;
  await deleteAscent(userId, id);
  expect(await stateOf(userId)).toMatchObject({
    level: 8,
    equipped: ['club-loaner', 'slab-slippers', 'dust-pot'],
  });
});

test('logs from two devices at once give the exact total, each under a revision of its own', async () => {
  const { userId } = await newClimber();
  const logThree = async (device) => {
    for (let logged = 0; logged < 3; logged++) await logAscent(device, routes[1].id);
  };
  await Promise.all([logThree(deviceOf(userId)), logThree(deviceOf(userId))]);

  const { xp, ascents } = await stateOf(userId);
  expect(xp).toBe(6 * 95);
  expect(ascents.map(({ revision }) => revision).sort()).toEqual([1, 2, 3, 4, 5, 6]);
});

test('of the same onsight from two devices at once, one counts and one is refused', async () => {
  const { userId } = await newClimber();
  const onsight = () => logAscent(deviceOf(userId), routes[1].id, { style: 'onsight' });
  const outcomes = await Promise.allSettled([onsight(), onsight()]);

  expect(outcomes.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
    expect.stringContaining('already onsighted'),
  ]);
  expect(await stateOf(userId)).toMatchObject({ xp: 190, ascents: [{ style: 'onsight' }] });
});
