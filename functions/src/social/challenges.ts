import { mapAsync, uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import type { Transaction } from 'firebase-admin/firestore';
import type { ChallengeInput } from '@/domain/challenges';
import type { ChallengeDoc } from '@/domain/documents';
import { Refusal } from '@/domain/refusal';
import { type RouteStamp, stampOf } from '@/domain/routes';
import { climberCallable } from '../core/callable';
import { randomCode } from '../core/codes';
import { collection, database } from '../core/database';
import { holdAccount } from './account';
import { recountChallenge } from './entries';
import { readRoutes } from './readRoutes';

/** Targets must be published, but one that has left its guidebook since it was picked may stay. */
async function stampTargets(routeIds: string[], formerTargets: RouteStamp[] = []): Promise<RouteStamp[]> {
  const published = await readRoutes(routeIds, ({ status }) => status === 'published');
  const readCrag = memoize(async (cragId: string) => (await collection('crags').doc(cragId).get()).data());
  return mapAsync(routeIds, async (routeId) => {
    const route = published.get(routeId);
    const crag = route && (await readCrag(route.cragId));
    const stamp = crag
      ? stampOf(route, crag.name)
      : formerTargets.find((former) => former.routeId === routeId);
    if (!stamp) throw new Refusal('Only published routes can be in a challenge.');
    return stamp;
  });
}

async function claimCode(transaction: Transaction, challengeId: string, code: string): Promise<string> {
  const { exists, ref } = await transaction.get(collection('challengeCodes').doc(code));
  if (exists) return claimCode(transaction, challengeId, randomCode());
  transaction.create(ref, { challengeId });
  return code;
}

/** Creates a challenge, under `firstChoiceCode` if that is free, or lets its organizer correct it. */
export async function putChallenge(
  organizerId: string,
  challengeId: string,
  input: ChallengeInput,
  firstChoiceCode = randomCode(),
): Promise<ChallengeDoc> {
  const ref = collection('challenges').doc(challengeId);
  const routeIds = uniq(input.routeIds);
  const saved = await database().runTransaction(async (transaction) => {
    await holdAccount(transaction, organizerId);
    const former = (await transaction.get(ref)).data();
    if (former && former.organizerId !== organizerId)
      throw new Refusal('Only its organizer can change a challenge.');

    const challenge: ChallengeDoc = {
      ...input,
      id: challengeId,
      organizerId,
      routeIds,
      routes: await stampTargets(routeIds, former?.routes),
      code: former?.code ?? (await claimCode(transaction, challengeId, firstChoiceCode)),
      entrantCount: former?.entrantCount ?? 0,
      createdAt: former?.createdAt ?? Date.now(),
    };
    transaction.set(ref, challenge);
    return challenge;
  });
  await recountChallenge(saved);
  return saved;
}

export const saveChallenge = climberCallable('saveChallenge', async ({ challengeId, challenge }, userId) => ({
  challenge: await putChallenge(userId, challengeId, challenge),
}));
