import type { Transaction } from 'firebase-admin/firestore';
import { type Ascent, type AscentInput, ascentProblem, ascentSchema, isFirstGo } from '@/domain/ascents';
import type { AscentOutcome } from '@/domain/callables';
import { latestDayOnEarth } from '@/domain/days';
import type { RouteDoc } from '@/domain/documents';
import { gearAfterLevelChange } from '@/domain/gear';
import { Refusal } from '@/domain/refusal';
import { isPublic, type RouteStamp, stampOf } from '@/domain/routes';
import { ASCENT_STYLES, levelFor, xpFor } from '@/domain/xp';
import { livingUser } from '../core/callable';
import { collection, database, readAll } from '../core/database';

export interface LogChange extends AscentOutcome {
  /** The route that the ascent is or was on, if the server ever knew it. */
  routeId: string | null;
  /** Logged by this very call, rather than edited, deleted or replayed. */
  isNew: boolean;
}

/**
 * Reads what a change to one ascent depends on. Every change writes the user's document, so holding that
 * keeps the whole logbook still, and queries on it need no lock of their own.
 */
async function openEntry(transaction: Transaction, userId: string, ascentId: string) {
  const refs = {
    user: collection('users').doc(userId),
    character: collection('characters').doc(userId),
    ascent: collection('ascents').doc(ascentId),
    tombstone: collection('users/*/deletedAscents', userId).doc(ascentId),
  };
  const [user, character, stored, tombstone] = await readAll(
    transaction,
    refs.user,
    refs.character,
    refs.ascent,
    refs.tombstone,
  );
  const revision = livingUser(user).logRevision + 1;
  if (!character) throw new Error(`User ${userId} has no character.`);
  if (stored && stored.userId !== userId) throw new Refusal('That ascent is in someone else’s logbook.');

  const before = stored ? ascentSchema.parse(stored) : null;
  const routeId = before?.routeId ?? tombstone?.routeId ?? null;
  const unchanged: LogChange = { ascent: before, character, revision: null, routeId, isNew: false };

  const replaceWith = (ascent: Ascent | null): LogChange => {
    const xp = character.xp - (before?.xpAwarded ?? 0) + (ascent?.xpAwarded ?? 0);
    const level = levelFor(xp);
    const progress = {
      xp,
      level,
      equipped: gearAfterLevelChange(character.equipped, character.level, level),
    };
    transaction.update(refs.user, { logRevision: revision }).update(refs.character, progress);
    if (ascent) transaction.set(refs.ascent, { ...ascent, userId, revision });
    else transaction.delete(refs.ascent).set(refs.tombstone, { revision, routeId });
    return {
      ascent,
      character: { ...character, ...progress },
      revision,
      routeId: ascent?.routeId ?? routeId,
      isNew: ascent !== null && before === null,
    };
  };

  return { before, isDeleted: Boolean(tombstone), unchanged, replaceWith };
}

async function stampFor(userId: string, route: RouteDoc | undefined): Promise<RouteStamp> {
  const mayLog = route && (isPublic(route) || route.createdBy === userId);
  const crag = mayLog && (await collection('crags').doc(route.cragId).get()).data();
  if (!crag) throw new Refusal('This route is no longer in the guide.');
  return stampOf(route, crag.name);
}

async function firstGoesOn(userId: string, routeId: string) {
  const { docs } = await collection('ascents')
    .where('userId', '==', userId)
    .where('routeId', '==', routeId)
    .where('style', 'in', ASCENT_STYLES.filter(isFirstGo))
    .get();
  return docs.map((doc) => doc.data());
}

/** Logs or edits an ascent. An edit keeps the route as it was when the ascent was logged. */
export const putAscent = (userId: string, input: AscentInput): Promise<LogChange> =>
  database().runTransaction(async (transaction) => {
    // The route is read outside the transaction, so that its climbers do not wait for each other.
    const [{ before, isDeleted, unchanged, replaceWith }, route] = await Promise.all([
      openEntry(transaction, userId, input.id),
      collection('routes').doc(input.routeId).get(),
    ]);
    if (isDeleted || (before && before.editedAt >= input.editedAt)) return unchanged;
    if (before && before.routeId !== input.routeId)
      throw new Refusal('An ascent can’t move to another route.');

    const [stamp, firstGoes] = await Promise.all([
      before ?? stampFor(userId, route.data()),
      isFirstGo(input.style) ? firstGoesOn(userId, input.routeId) : [],
    ]);
    const problem = ascentProblem(input, firstGoes, latestDayOnEarth());
    if (problem) throw new Refusal(problem.message);
    return replaceWith({ ...stamp, ...input, xpAwarded: xpFor(stamp.gradeIndex, input.style) });
  });

/** An unknown id leaves a tombstone too, since its ascent may still be on its way. */
export const deleteAscent = (userId: string, ascentId: string): Promise<LogChange> =>
  database().runTransaction(async (transaction) => {
    const { isDeleted, unchanged, replaceWith } = await openEntry(transaction, userId, ascentId);
    return isDeleted ? unchanged : replaceWith(null);
  });
