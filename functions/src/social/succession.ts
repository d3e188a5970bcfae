/** What becomes of the teams, crags and challenges of an account that is being deleted. */
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { isActiveSteward, type Team } from '@/domain/teams';
import { collection, database } from '../core/database';
import { hasOtherSteward, openMembership } from './memberships';
import { sweep } from './sweep';

/** Passes a crew from its last steward to its oldest member. Says whether there was one. */
async function promoteHeir(transaction: Transaction, crewId: string): Promise<boolean> {
  const { docs } = await collection('memberships')
    .where('teamKind', '==', 'crew')
    .where('teamId', '==', crewId)
    .where('status', '==', 'active')
    .orderBy('createdAt')
    .limit(2)
    .get();
  const heir = docs.find((doc) => doc.data().role === 'member');
  if (heir) transaction.update(heir.ref, { role: 'steward' });
  return Boolean(heir);
}

export async function dissolveCrew(transaction: Transaction, crewId: string) {
  const { docs } = await collection('memberships')
    .where('teamKind', '==', 'crew')
    .where('teamId', '==', crewId)
    .get();
  for (const { ref } of docs) transaction.delete(ref);
  transaction.delete(collection('crews').doc(crewId));
}

const leaveForGood = (team: Team, userId: string) =>
  database().runTransaction(async (transaction) => {
    const { standing, put } = await openMembership(transaction, team, userId);
    if (!standing) return;
    if (team.teamKind === 'crew' && isActiveSteward(standing)) {
      // Every change of membership writes the crew, so holding it keeps the members still.
      await transaction.get(collection('crews').doc(team.teamId));
      const carriesOn =
        (await hasOtherSteward(transaction, team, userId)) || (await promoteHeir(transaction, team.teamId));
      if (!carriesOn) return dissolveCrew(transaction, team.teamId);
    }
    await put(undefined);
  });

export async function leaveTeams(userId: string): Promise<void> {
  const memberships = await collection('memberships').where('userId', '==', userId).get();
  for (const membership of memberships.docs) await leaveForGood(membership.data(), userId);

  const created = await collection('crags').where('createdBy', '==', userId).get();
  for (const { ref } of created.docs) {
    await database().runTransaction(async (transaction) => {
      transaction.update(ref, { createdBy: (await transaction.get(ref)).data()?.stewardIds[0] ?? null });
    });
  }
}

/** Their own challenges carry on for the other entrants, without an organizer. */
export async function leaveChallenges(userId: string): Promise<void> {
  const entries = await collection('entries').where('userId', '==', userId).get();
  for (const entry of entries.docs) {
    const challenge = collection('challenges').doc(entry.data().challengeId);
    await database().runTransaction(async (transaction) => {
      if (!(await transaction.get(entry.ref)).exists) return;
      transaction.delete(entry.ref).update(challenge, { entrantCount: FieldValue.increment(-1) });
    });
  }
  await sweep(collection('challenges').where('organizerId', '==', userId), (batch, { ref }) =>
    batch.update(ref, { organizerId: null }),
  );
}
