import { chunk, forEachAsync, groupBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { progressOf, sentRouteIds } from '@/domain/challenges';
import { type ChallengeDoc, docIds } from '@/domain/documents';
import { LIMITS } from '@/domain/limits';
import { collection } from '../core/database';
import { ascentsOnRoutes, withSteadyLogbook } from './logbook';

const readChallenge = async (id: string) => (await collection('challenges').doc(id).get()).data();

const termsOf = (challenge: ChallengeDoc) => pick(challenge, ['firstDay', 'lastDay', 'routeIds']);

/** Works out an entrant's progress afresh from their ascents: on one route, or on all the targets. */
export async function recountEntry(
  challenge: ChallengeDoc,
  userId: string,
  onlyRouteId?: string,
): Promise<void> {
  const ref = collection('entries').doc(docIds.entry(challenge.id, userId));
  await withSteadyLogbook(userId, async (transaction) => {
    const entry = (await transaction.get(ref)).data();
    if (!entry) return;
    const ascents = await ascentsOnRoutes(userId, onlyRouteId ? [onlyRouteId] : challenge.routeIds);
    const untouched = onlyRouteId ? entry.completedRouteIds.filter((id) => id !== onlyRouteId) : [];
    const progress = progressOf(challenge, [...untouched, ...sentRouteIds(challenge, ascents)]);
    if (!isEqual(progress.completedRouteIds, entry.completedRouteIds)) transaction.update(ref, progress);
  });

  // Holding the challenge would make joins wait for every recount, so a correction is looked for afterwards.
  const current = await readChallenge(challenge.id);
  if (current && !isEqual(termsOf(current), termsOf(challenge))) await recountEntry(current, userId);
}

/** Recounts the route in each challenge that the climber has entered and that targets it. */
export async function recountRoute(userId: string, routeId: string): Promise<void> {
  const entries = await collection('entries').where('userId', '==', userId).get();
  await Promise.all(
    entries.docs.map(async (entry) => {
      const challenge = await readChallenge(entry.data().challengeId);
      if (challenge?.routeIds.includes(routeId)) await recountEntry(challenge, userId, routeId);
    }),
  );
}

/** After a correction. It reads in bulk, and opens a transaction only for the entries that are now wrong. */
export async function recountChallenge(challenge: ChallengeDoc): Promise<void> {
  const entries = await collection('entries').where('challengeId', '==', challenge.id).get();
  if (entries.empty) return;
  const pages = await Promise.all(
    chunk(challenge.routeIds, LIMITS.idsPerQuery).map((ids) =>
      collection('ascents')
        .where('routeId', 'in', ids)
        .where('date', '>=', challenge.firstDay)
        .where('date', '<=', challenge.lastDay)
        .get(),
    ),
  );
  const ascents = pages.flatMap(({ docs }) => docs.map((doc) => doc.data()));
  const ascentsByEntry = groupBy(ascents, ({ userId }) => docIds.entry(challenge.id, userId));
  const wrong = entries.docs.filter((entry) => {
    const progress = progressOf(challenge, sentRouteIds(challenge, ascentsByEntry[entry.id] ?? []));
    return !isEqual(progress.completedRouteIds, entry.data().completedRouteIds);
  });
  await forEachAsync(wrong, (entry) => recountEntry(challenge, entry.data().userId), { concurrency: 20 });
}
