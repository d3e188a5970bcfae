import { randomUUID } from 'node:crypto';
import { latestDayOnEarth } from '@/domain/days';
import { Refusal } from '@/domain/refusal';
import { ascentInput, editAscent, logAscent, removeAscent, sendAscent } from '../../dev/drive/ascents';
import { newClimber } from '../../dev/drive/climbers';
import { seedCrag } from '../../dev/drive/crags';
import { collection } from '../../functions/src/core/database';
import { putAscent } from '../../functions/src/people/logbook';

let climber, crag, route;

beforeEach(async () => {
  [
    climber,
    {
      crag,
      routes: [route],
    },
  ] = await Promise.all([
    newClimber(),
    seedCrag({ name: 'Raven Tor', routes: [{ name: 'Sardine', grade: '6a' }] }),
  ]);
});
afterEach(() => jest.restoreAllMocks());

const logbookOf = async ({ userId }) =>
  (await collection('ascents').where('userId', '==', userId).get()).docs.map((doc) => doc.data());
const changeRoute = (changes) => collection('routes').doc(route.id).update(changes);

describe('logging', () => {
  test('an onsight at 6a earns 120 XP, level 2 and the helmet, and deleting it takes all three', async () => {
    const logged = await logAscent(climber, route.id, { style: 'onsight' });
    expect(logged).toMatchObject({
      ascent: {
        routeName: 'Sardine',
        cragId: crag.id,
        cragName: 'Raven Tor',
        gradeIndex: 10,
        xpAwarded: 120,
      },
      character: { xp: 120, level: 2, equipped: ['first-lid'] },
      revision: 1,
    });
    expect(await logbookOf(climber)).toEqual([{ ...logged.ascent, userId: climber.userId, revision: 1 }]);

    const deleted = await removeAscent(climber, logged.ascent.id);
    expect(deleted).toMatchObject({
      ascent: null,
      character: { xp: 0, level: 1, equipped: [] },
      revision: 2,
    });
    expect(await logbookOf(climber)).toEqual([]);
    expect((await collection('characters').doc(climber.userId).get()).data()).toEqual(deleted.character);
    const tombstone = await collection('users/*/deletedAscents', climber.userId).doc(logged.ascent.id).get();
    expect(tombstone.data()).toMatchObject({ revision: 2 });
  });

  test('the grade and the XP come from the server, whatever the device claims', async () => {
    const { ascent } = await logAscent(climber, route.id, { gradeIndex: 30, xpAwarded: 9999 });
    expect(ascent).toMatchObject({ gradeIndex: 10, xpAwarded: 60 });
  });

  test('an edit keeps the route as it was, even when the route has since changed or gone', async () => {
    const { ascent } = await logAscent(climber, route.id);
    await changeRoute({ name: 'Tin Of', gradeIndex: 20 });
    const flashed = await editAscent(climber, ascent, { style: 'flash' });
    expect(flashed).toMatchObject({
      ascent: { routeName: 'Sardine', gradeIndex: 10 },
      character: { xp: 90 },
    });

    await collection('routes').doc(route.id).delete();
    const noted = await editAscent(climber, flashed.ascent, { notes: 'Polished' });
    expect(noted.ascent).toMatchObject({ routeName: 'Sardine', notes: 'Polished' });
  });

  test('a route that was archived while the device was offline is accepted', async () => {
    await changeRoute({ status: 'archived' });
    expect((await logAscent(climber, route.id)).character.xp).toBe(60);
  });

  test.each([
    ['pending', null],
    ['rejected', 'A duplicate'],
    ['archived', 'Removed before approval.'],
  ])('a submission that is %s can be logged by its author alone', async (status, rejectionReason) => {
    await changeRoute({ status, rejectionReason, createdBy: climber.userId });
    expect((await logAscent(climber, route.id)).character.xp).toBe(60);
    await expect(logAscent(await newClimber(), route.id)).rejects.toThrow('no longer in the guide');
  });
});

describe('limits', () => {
  test('each is refused in words, and nothing is stored', async () => {
    const refusals = [
      [{ date: latestDayOnEarth(Date.now() + 25 * 3_600_000) }, 'can’t be dated in the future'],
      [{ date: '2025-02-30' }, 'Pick a date'],
      [{ attempts: 0 }, 'Attempts must be a whole number from 1 to 999'],
      [{ attempts: 1000 }, 'Attempts must be a whole number from 1 to 999'],
      [{ style: 'flash', attempts: 2 }, 'exactly 1 attempt'],
      [{ rating: 6 }, 'A rating must be a whole number from 1 to 5'],
      [{ notes: 'x'.repeat(4001) }, 'Notes can have at most 4,000 characters'],
      [{ routeId: randomUUID() }, 'no longer in the guide'],
    ];
    for (const [fields, words] of refusals) {
      await expect(logAscent(climber, route.id, fields)).rejects.toMatchObject({
        name: 'Refusal',
        message: expect.stringContaining(words),
      });
    }
    expect(await logbookOf(climber)).toEqual([]);
  });

  test('onsight and flash share one slot, which edits respect and deleting frees', async () => {
    const { ascent: onsight } = await logAscent(climber, route.id, { style: 'onsight' });
    const { ascent: repeat } = await logAscent(climber, route.id);
    await expect(logAscent(climber, route.id, { style: 'onsight' })).rejects.toThrow('already onsighted');
    await expect(logAscent(climber, route.id, { style: 'flash' })).rejects.toThrow('already onsighted');

    await editAscent(climber, onsight, { style: 'flash' });
    await expect(editAscent(climber, repeat, { style: 'flash' })).rejects.toThrow('already flashed');

    await removeAscent(climber, onsight.id);
    expect((await editAscent(climber, repeat, { style: 'flash' })).character.xp).toBe(90);
  });

  test('an ascent stays on its route', async () => {
    const { ascent } = await logAscent(climber, route.id);
    await expect(editAscent(climber, ascent, { routeId: randomUUID() })).rejects.toThrow('another route');
  });

  test.each([
    ['Auckland at 00:30', '2026-01-10T00:30+13:00'],
    ['Kiritimati at midnight', '2026-01-10T00:00+14:00'],
    ['Los Angeles at 20:30', '2026-01-10T20:30-08:00'],
  ])('today in %s is accepted, and stored as that day', async (_, now) => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(now));
    await putAscent(climber.userId, ascentInput(route.id, { date: '2026-01-10' }));
    await expect(putAscent(climber.userId, ascentInput(route.id, { date: '2026-01-12' }))).rejects.toThrow(
      'future',
    );
    expect(await logbookOf(climber)).toMatchObject([{ date: '2026-01-10' }]);
  });
});

describe('replays', () => {
  test('a repeated log, an outdated edit and a repeated deletion change nothing', async () => {
    const input = ascentInput(route.id, { style: 'onsight' });
    const logged = await sendAscent(climber, input);
    expect(await sendAscent(climber, input)).toEqual({ ...logged, revision: null });

    const edited = await editAscent(climber, input, { style: 'redpoint' });
    expect(await sendAscent(climber, input)).toEqual({ ...edited, revision: null });

    const deleted = await removeAscent(climber, input.id);
    expect(await removeAscent(climber, input.id)).toEqual({ ...deleted, revision: null });
    expect(deleted.revision).toBe(3);
  });

  test('an ascent deleted on another device stays deleted, however new the edit', async () => {
    const { ascent } = await logAscent(climber, route.id);
    await removeAscent(climber, ascent.id);
    const late = await sendAscent(climber, { ...ascent, editedAt: ascent.editedAt + 60_000 });
    expect(late).toMatchObject({ ascent: null, character: { xp: 0 }, revision: null });
  });

  test('a deletion that overtakes its ascent wins', async () => {
    const input = ascentInput(route.id);
    await removeAscent(climber, input.id);
    await sendAscent(climber, input);
    expect(await logbookOf(climber)).toEqual([]);
  });
});

describe('other climbers', () => {
  test('nobody edits, deletes or reads another’s ascent by sending its id', async () => {
    const { ascent } = await logAscent(climber, route.id, { notes: 'Private' });
    const other = await newClimber();
    await expect(sendAscent(other, ascent)).rejects.toThrow(Refusal);
    await expect(editAscent(other, ascent, { notes: 'Mine' })).rejects.toThrow(Refusal);
    await expect(removeAscent(other, ascent.id)).rejects.toThrow(Refusal);
    expect(await logbookOf(climber)).toMatchObject([ascent]);
  });

  test('one user’s queue sent with another’s token fails without a refusal, so it is kept', async () => {
    const other = await newClimber();
    await expect(logAscent({ ...other, userId: climber.userId }, route.id)).rejects.toThrow(
      'UNAUTHENTICATED',
    );
    expect([...(await logbookOf(climber)), ...(await logbookOf(other))]).toEqual([]);
  });
});
