import { FieldValue } from 'firebase-admin/firestore';
import type { Invitation } from '@/domain/callables';
import { phaseOf, progressOf } from '@/domain/challenges';
import { type ChallengeDoc, docIds } from '@/domain/documents';
import { Refusal } from '@/domain/refusal';
import { climberCallable } from '../core/callable';
import { collection, database } from '../core/database';
import { type RateLimit, throttle } from '../core/throttle';
import { holdAccount } from './account';
import { recountEntry } from './entries';

/** Joining takes a code too, so it draws on the same allowance. */
export const CODE_LOOKUPS: RateLimit = { name: 'challenge codes', most: 30, minutes: 10 };

const ENTRANTS_SHOWN = 8;

async function challengeWithCode(code: string): Promise<ChallengeDoc> {
  const claim = (await collection('challengeCodes').doc(code).get()).data();
  const challenge = claim && (await collection('challenges').doc(claim.challengeId).get()).data();
  if (!challenge) throw new Refusal('Code not found');
  return challenge;
}

async function invitationFor(userId: string, code: string): Promise<Invitation> {
  const challenge = await challengeWithCode(code);
  const [entry, leaders] = await Promise.all([
    collection('entries').doc(docIds.entry(challenge.id, userId)).get(),
    collection('entries')
      .where('challengeId', '==', challenge.id)
      .orderBy('completedCount', 'desc')
      .orderBy('joinedAt')
      .limit(ENTRANTS_SHOWN)
      .get(),
  ]);
  return { challenge, entrantIds: leaders.docs.map((doc) => doc.data().userId), joined: entry.exists };
}

/** Enters a climber once, with the sends that they already have in the window. */
export async function enterChallenge(userId: string, challenge: ChallengeDoc): Promise<void> {
  const challengeId = challenge.id;
  await database().runTransaction(async (transaction) => {
    await holdAccount(transaction, userId);
    const { exists, ref } = await transaction.get(
      collection('entries').doc(docIds.entry(challengeId, userId)),
    );
    if (exists) return;
    transaction.create(ref, { challengeId, userId, joinedAt: Date.now(), ...progressOf(challenge, []) });
    transaction.update(collection('challenges').doc(challengeId), { entrantCount: FieldValue.increment(1) });
  });
  await recountEntry(challenge, userId);
}

export const findChallenge = climberCallable('findChallenge', async ({ code }, userId) => {
  await throttle(CODE_LOOKUPS, userId);
  return invitationFor(userId, code);
});

export const joinChallenge = climberCallable('joinChallenge', async ({ code }, userId) => {
  await throttle(CODE_LOOKUPS, userId);
  const { challenge, joined } = await invitationFor(userId, code);
  if (!joined && phaseOf(challenge, Date.now()) === 'ended') throw new Refusal('This challenge has ended.');
  await enterChallenge(userId, challenge);
  return invitationFor(userId, code);
});
