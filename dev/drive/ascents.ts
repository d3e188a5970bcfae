import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import { chunk } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { AscentInput } from '@/domain/ascents';
import { localDay } from '@/domain/days';
import type { AscentDoc } from '@/domain/documents';
import { gearAfterLevelChange } from '@/domain/gear';
import type { RouteStamp } from '@/domain/routes';
import { levelFor, xpFor } from '@/domain/xp';
import { collection, database, readAll } from '../../functions/src/core/database';
import type { TestClimber } from './climbers';

type Caller = Pick<TestClimber, 'userId' | 'call'>;

/** What "+" and "Save ascent" send: today, redpoint, unrated. */
export const ascentInput = (routeId: string, overrides: Partial<AscentInput> = {}): AscentInput => ({
  id: randomUUID(),
  routeId,
  date: localDay(),
  style: 'redpoint',
  attempts: 1,
  rating: null,
  feltGradeIndex: null,
  notes: '',
  createdAt: Date.now(),
  editedAt: Date.now(),
  ...overrides,
});

export const sendAscent = ({ userId, call }: Caller, ascent: AscentInput) =>
  call('changeAscent', { action: 'put', userId, ascent });

export async function logAscent(climber: Caller, routeId: string, overrides?: Partial<AscentInput>) {
  const { ascent, ...outcome } = await sendAscent(climber, ascentInput(routeId, overrides));
  if (!ascent) throw new Error('That ascent has been deleted.');
  return { ascent, ...outcome };
}

export const editAscent = (climber: Caller, ascent: AscentInput, changes: Partial<AscentInput>) =>
  logAscent(climber, ascent.routeId, { ...ascent, editedAt: ascent.editedAt + 1, ...changes });

export const removeAscent = ({ userId, call }: Caller, ascentId: string) =>
  call('changeAscent', { action: 'delete', userId, ascentId });

const HISTORY_DAYS = 5 * 365;
const BATCH_SIZE = 500;

function styleAt(position: number, isFirstVisit: boolean) {
  if (isFirstVisit && position % 3 === 0) return position % 2 === 0 ? 'onsight' : 'flash';
  return position % 7 === 6 ? 'attempt' : 'redpoint';
}

/**
 * Writes five years of ascents, up to yesterday, straight into a new climber's logbook, going round `routes`.
 * XP, level, gear and revisions agree with them. They hold no rating or project, so routes stay as they are.
 */
export async function writeHistory(userId: string, routes: readonly RouteStamp[], count: number) {
  const [userRef, characterRef] = [collection('users').doc(userId), collection('characters').doc(userId)];
  const [user, character] = await readAll(database(), userRef, characterRef);
  if (!character || user?.logRevision !== 0) throw new Error('A history needs a climber who has none.');

  const rounds = Array.from({ length: Math.ceil(count / routes.length) }, () => routes);
  const ascents = rounds
    .flat()
    .slice(0, count)
    .map((stamp, position): AscentDoc => {
      const createdAt =
        subDays(Date.now(), Math.ceil(HISTORY_DAYS * (1 - position / count))).getTime() + position;
      const style = styleAt(position, position < routes.length);
      return {
        ...ascentInput(stamp.routeId, { style, date: localDay(createdAt), createdAt, editedAt: createdAt }),
        ...stamp,
        xpAwarded: xpFor(stamp.gradeIndex, style),
        userId,
        revision: position + 1,
      };
    });
  for (const some of chunk(ascents, BATCH_SIZE)) {
    const batch = database().batch();
    for (const ascent of some) batch.set(collection('ascents').doc(ascent.id), ascent);
    await batch.commit();
  }

  const xp = sumBy(ascents, (ascent) => ascent.xpAwarded);
  const level = levelFor(xp);
  await characterRef.update({
    xp,
    level,
    equipped: gearAfterLevelChange(character.equipped, character.level, level),
  });
  await userRef.update({ logRevision: count });
  return ascents;
}
