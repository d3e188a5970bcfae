/** The sample climbers' own documents, and what the server would derive from them, as bulk writes. */
import { subDays } from 'date-fns/subDays';
import { chunk, groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { CollectionReference, WriteBatch } from 'firebase-admin/firestore';
import { diceFor } from '@/components/art/scenery/dice';
import { openProject } from '@/domain/ascents';
import { type AscentDoc, docIds } from '@/domain/documents';
import { GEAR_SLOTS, gearBetween } from '@/domain/gear';
import { FIRST_PREFERENCES } from '@/domain/people';
import { levelFor } from '@/domain/xp';
import { collection, database } from '../../functions/src/core/database';
import { CLIMBERS, idsOf, type SampleClimber } from './climbers';
import { REGULARS_SAVES } from './community';

type Write = (batch: WriteBatch) => void;

const WRITES_PER_BATCH = 500;

export const put =
  <Doc>(into: CollectionReference<Doc>, id: string, doc: NoInfer<Doc>): Write =>
  (batch) =>
    batch.set(into.doc(id), doc);

export async function commitAll(writes: Write[]): Promise<void> {
  await Promise.all(
    chunk(writes, WRITES_PER_BATCH).map((some) => {
      const batch = database().batch();
      for (const write of some) write(batch);
      return batch.commit();
    }),
  );
}

const BAREHEADED = idsOf('kenji', 'amara', 'priya', 'wren', 'mateo', 'ines', 'omar');

/** One of the two newest pieces in each slot, so that climbers of one level still differ. */
function gearFor(userId: string, level: number) {
  const dice = diceFor(userId);
  return GEAR_SLOTS.filter((slot) => slot !== 'helmet' || !BAREHEADED.includes(userId)).flatMap((slot) => {
    const unlocked = gearBetween(0, level).filter((piece) => piece.slot === slot);
    return unlocked.length > 0 ? dice.pick(unlocked.slice(-2)).id : [];
  });
}

export function accountWrites(
  { userId, email, name, look }: SampleClimber,
  logbook: AscentDoc[],
  now: number,
): Write[] {
  const xp = sumBy(logbook, ({ xpAwarded }) => xpAwarded);
  const level = levelFor(xp);
  const createdAt = logbook[0]?.createdAt ?? now;
  return [
    put(collection('users'), userId, {
      ...FIRST_PREFERENCES,
      email,
      createdAt,
      logRevision: logbook.length,
      deleting: false,
    }),
    put(collection('characters'), userId, {
      displayName: name,
      look,
      equipped: gearFor(userId, level),
      xp,
      level,
    }),
    ...logbook.map((ascent) => put(collection('ascents'), ascent.id, ascent)),
  ];
}

/** Ratings and projecting, from every climber's ascents, each logbook oldest first. */
export const routeWrites = (ascents: AscentDoc[]): Write[] =>
  Object.entries(groupBy(ascents, ({ routeId }) => routeId)).flatMap(([routeId, onRoute]) => {
    const climbers = Object.entries(groupBy(onRoute, ({ userId }) => userId));
    const projects = climbers.flatMap(([, own]) => openProject(own) ?? []);
    const ratings = climbers.flatMap(([userId, own]) => {
      const rating = own.findLast((ascent) => ascent.rating)?.rating;
      return rating ? { userId, rating } : [];
    });
    const totals = { ratingSum: sumBy(ratings, ({ rating }) => rating), ratingCount: ratings.length };
    return [
      ...ratings.map((rating) => put(collection('routes/*/ratings', routeId), rating.userId, rating)),
      ...projects.map(({ userId, date }) =>
        put(collection('routes/*/projecting', routeId), userId, { userId, date }),
      ),
      (batch: WriteBatch) => batch.update(collection('routes').doc(routeId), totals),
    ];
  });

export const saveWrites = (now: number): Write[] =>
  REGULARS_SAVES.map((target, place) => {
    const { userId } = CLIMBERS.rosa;
    const createdAt = subDays(now, 3 + 9 * place).getTime();
    return put(collection('saves'), docIds.save(userId, target), { ...target, userId, createdAt });
  });
