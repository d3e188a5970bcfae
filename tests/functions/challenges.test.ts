import { randomUUID } from 'node:crypto';
import { docIds } from '@/domain/documents';
import { stampOf } from '@/domain/routes';
import { editAscent, logAscent, removeAscent } from '../../dev/drive/ascents';
import { seedCrag } from '../../dev/drive/crags';
import { dayFromToday, seedChallenge } from '../../dev/drive/social';
import { collection } from '../../functions/src/core/database';
import { throttle } from '../../functions/src/core/throttle';
import { putChallenge } from '../../functions/src/social/challenges';
import { CODE_LOOKUPS, enterChallenge } from '../../functions/src/social/invitations';
import { dataOf, newClimbers } from '../support/social';

let organizer, ada, crag, arete, groove, roof, input;
beforeEach(async () => {
  [organizer, ada] = await newClimbers(2);
  const seeded = await seedCrag({ routes: [{ name: 'Arete' }, { name: 'Groove' }, { name: 'Roof' }] });
  crag = seeded.crag;
  [arete, groove, roof] = seeded.routes;
  input = {
    title: 'Spring Three',
    firstDay: dayFromToday(-7),
    lastDay: dayFromToday(7),
    utcOffsetMinutes: 0,
    rules: 'Be kind.',
    routeIds: [arete.id, groove.id],
  };
});

const save = async (changes = {}, challengeId = randomUUID(), climber = organizer) =>
  (await climber.call('saveChallenge', { challengeId, challenge: { ...input, ...changes } })).challenge;
const find = (climber, { code }) => climber.call('findChallenge', { code });
const join = (climber, { code }) => climber.call('joinChallenge', { code });
const adasEntry = (challenge) => dataOf(collection('entries').doc(docIds.entry(challenge.id, ada.userId)));
const setStatus = (route, status) => collection('routes').doc(route.id).update({ status });

async function expectProgress(challenge, routes) {
  const completedRouteIds = routes.map(({ id }) => id);
  expect(await adasEntry(challenge)).toMatchObject({ completedRouteIds, completedCount: routes.length });
}

describe('organizing', () => {
  test('a challenge gets a code and each target once, and a retry changes nothing', async () => {
    const challenge = await save({ routeIds: [arete.id, groove.id, arete.id] });
    expect(challenge).toMatchObject({
      ...input,
      organizerId: organizer.userId,
      code: expect.stringMatching(/^[A-Z0-9]{8}$/),
      routes: [stampOf(arete, crag.name), stampOf(groove, crag.name)],
      entrantCount: 0,
    });
    expect(await save({}, challenge.id)).toEqual(challenge);
  });

  test('a code that is taken is not given out again', async () => {
    const first = await save();
    const second = await putChallenge(organizer.userId, randomUUID(), input, first.code);
    expect((await find(ada, first)).challenge.id).toBe(first.id);
    expect((await find(ada, second)).challenge.id).toBe(second.id);
  });

  test('not even an entrant can correct someone else’s challenge', async () => {
    const challenge = await save();
    await join(ada, challenge);
    await expect(save({ title: 'Mine' }, challenge.id, ada)).rejects.toThrow('Only its organizer');
  });

  test('targets must be published, but one removed from its crag may stay', async () => {
    const challenge = await save();
    await expect(save({ routeIds: ['nowhere'] })).rejects.toThrow('Only published routes');
    for (const status of ['pending', 'rejected', 'archived']) {
      await setStatus(roof, status);
      await expect(save({ routeIds: [roof.id] }, challenge.id)).rejects.toThrow('Only published routes');
    }
    await setStatus(arete, 'archived');
    expect(await save({ title: 'Renamed' }, challenge.id)).toEqual({ ...challenge, title: 'Renamed' });
  });

  test('a correction recounts the entries', async () => {
    const challenge = await save();
    await join(ada, challenge);
    await logAscent(ada, arete.id);
    await logAscent(ada, groove.id, { date: dayFromToday(-10) });
    await logAscent(ada, roof.id);
    await expectProgress(challenge, [arete]);

    const corrected = await save(
      { routeIds: [groove.id, roof.id], firstDay: dayFromToday(-10) },
      challenge.id,
    );
    expect(corrected).toMatchObject({ code: challenge.code, entrantCount: 1 });
    await expectProgress(challenge, [groove, roof]);
  });
});

describe('joining', () => {
  test('looking does not join, a code works in any case, and joining twice changes nothing', async () => {
    const challenge = await save();
    const typed = { code: ` ${challenge.code.toLowerCase()} ` };
    expect(await find(ada, typed)).toEqual({ challenge, entrantIds: [], joined: false });

    const joined = { challenge: { ...challenge, entrantCount: 1 }, entrantIds: [ada.userId], joined: true };
    expect(await join(ada, typed)).toEqual(joined);
    const entry = await adasEntry(challenge);
    expect(await join(ada, typed)).toEqual(joined);
    expect(await adasEntry(challenge)).toEqual(entry);
  });

  test('a crowd joining at once is counted, and the leader is shown first', async () => {
    const [challenge, crowd] = await Promise.all([save(), newClimbers(9)]);
    await Promise.all(crowd.map(({ userId }) => enterChallenge(userId, challenge)));
    await logAscent(ada, arete.id);
    const invitation = await join(ada, challenge);
    expect(invitation.challenge.entrantCount).toBe(10);
    expect(invitation.entrantIds).toHaveLength(8);
    expect(invitation.entrantIds[0]).toBe(ada.userId);
  });

  test('an upcoming challenge can be joined, and an ended one only viewed', async () => {
    const upcoming = await save({ firstDay: dayFromToday(3) });
    expect((await join(ada, upcoming)).joined).toBe(true);
    const ended = await save({ lastDay: dayFromToday(-2) });
    await expect(join(ada, ended)).rejects.toThrow('This challenge has ended.');
    expect(await find(ada, ended)).toEqual({ challenge: ended, entrantIds: [], joined: false });
  });

  test('an unknown code is not found, and finding and joining share one throttle', async () => {
    const challenge = await save();
    for (let tries = 2; tries < CODE_LOOKUPS.most; tries++) await throttle(CODE_LOOKUPS, ada.userId);
    for (const lookUp of [find, join])
      await expect(lookUp(ada, { code: '00000000' })).rejects.toThrow(/^Code not found$/);
    for (const lookUp of [find, join]) await expect(lookUp(ada, challenge)).rejects.toThrow('Too many tries');
    expect((await join(organizer, challenge)).joined).toBe(true);
  });
});

describe('progress', () => {
  test('only sends of targets inside the window count, from before joining too', async () => {
    const challenge = await save();
    await logAscent(ada, arete.id, { date: input.firstDay });
    await logAscent(ada, groove.id, { date: dayFromToday(-8) });
    await join(ada, challenge);
    await logAscent(ada, groove.id, { style: 'project' });
    await logAscent(ada, roof.id);
    await expectProgress(challenge, [arete]);
  });

  test('a repeat counts once, and edits and deletions correct the count', async () => {
    const challenge = await save();
    await join(ada, challenge);
    const { ascent: first } = await logAscent(ada, arete.id);
    const { ascent: repeat } = await logAscent(ada, arete.id);
    await logAscent(ada, groove.id);
    await expectProgress(challenge, [arete, groove]);
    await editAscent(ada, first, { date: dayFromToday(-8) });
    await expectProgress(challenge, [arete, groove]);
    await removeAscent(ada, repeat.id);
    await expectProgress(challenge, [groove]);
  });

  test('a send at 20:30 in Los Angeles on the last day counts, however late it syncs', async () => {
    const challenge = await seedChallenge({
      ...input,
      organizerId: organizer.userId,
      entrantIds: [ada.userId],
      firstDay: '2025-06-01',
      lastDay: '2025-06-30',
      utcOffsetMinutes: -7 * 60,
    });
    const sendAt = (route, moment) =>
      logAscent(ada, route.id, { date: moment.slice(0, 10), createdAt: Date.parse(moment) });
    await sendAt(arete, '2025-06-30T20:30:00-07:00');
    await sendAt(groove, '2025-07-01T00:30:00-07:00');
    await expectProgress(challenge, [arete]);
  });
});
