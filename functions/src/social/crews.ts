import type { Transaction } from 'firebase-admin/firestore';
import { LIMITS } from '@/domain/limits';
import { Refusal } from '@/domain/refusal';
import { nameSearchFields } from '@/domain/search';
import { admittedAs, type CrewInput, type Team } from '@/domain/teams';
import { climberCallable } from '../core/callable';
import { collection, database } from '../core/database';
import { holdAccount } from './account';
import { followMembership } from './crewHistory';
import { expectSteward, membershipRef, openMembership, readTeam } from './memberships';
import { dissolveCrew } from './succession';

/** Waiting requests count too, so that an approval never has to be refused. */
export async function takeCrewPlace(transaction: Transaction, userId: string) {
  // Reading and deleting a document that never exists makes one climber's simultaneous joins take turns.
  const turn = membershipRef({ teamKind: 'crew', teamId: '' }, userId);
  await transaction.get(turn);
  const places = await collection('memberships')
    .where('userId', '==', userId)
    .where('teamKind', '==', 'crew')
    .where('status', 'in', ['active', 'requested'])
    .count()
    .get();
  if (places.data().count >= LIMITS.crewsPerClimber) {
    throw new Refusal(
      `You can be in at most ${LIMITS.crewsPerClimber} crews. Leave one or withdraw a request first.`,
    );
  }
  transaction.delete(turn);
}

/** The id comes from the device, so a retry finds its own crew and adds nothing. */
export async function foundCrew(userId: string, crewId: string, crew: CrewInput) {
  const team: Team = { teamKind: 'crew', teamId: crewId };
  if (crew.cragId) await readTeam({ teamKind: 'crag', teamId: crew.cragId });
  await database().runTransaction(async (transaction) => {
    await holdAccount(transaction, userId);
    const { exists, ref } = await transaction.get(collection('crews').doc(crewId));
    if (exists) return expectSteward(transaction, team, userId);

    const founder = await openMembership(transaction, team, userId);
    await takeCrewPlace(transaction, userId);
    transaction.create(ref, {
      ...crew,
      ...nameSearchFields(crew.name),
      id: crewId,
      memberCount: 0,
      createdAt: Date.now(),
    });
    await founder.put(admittedAs('steward'));
  });
  await followMembership(crewId, userId);
}

export const createCrew = climberCallable('createCrew', async ({ crewId, crew }, userId) => {
  await foundCrew(userId, crewId, crew);
  return null;
});

export async function editCrew(actorId: string, team: Team, { name, cragId }: Omit<CrewInput, 'gateMode'>) {
  if (team.teamKind === 'crag') throw new Refusal('A crag’s details are changed in its guidebook.');
  if (cragId) await readTeam({ teamKind: 'crag', teamId: cragId });
  await database().runTransaction(async (transaction) => {
    await expectSteward(transaction, team, actorId);
    transaction.update(collection('crews').doc(team.teamId), { name, cragId, ...nameSearchFields(name) });
  });
}

export async function dissolve(actorId: string, team: Team) {
  if (team.teamKind === 'crag') throw new Refusal('Only a crew can be dissolved.');
  await database().runTransaction(async (transaction) => {
    const crew = (await transaction.get(collection('crews').doc(team.teamId))).data();
    if (!crew) return;
    await expectSteward(transaction, team, actorId);
    if (crew.memberCount > 1) throw new Refusal('A crew with other members can’t be dissolved.');
    await dissolveCrew(transaction, crew.id);
  });
  await followMembership(team.teamId, actorId);
}
