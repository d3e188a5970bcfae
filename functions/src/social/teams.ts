import type { Transaction } from 'firebase-admin/firestore';
import { LIMITS } from '@/domain/limits';
import { Refusal } from '@/domain/refusal';
import { nameSearchFields } from '@/domain/search';
import {
  admittedAs,
  type CrewInput,
  type GateMode,
  isActiveSteward,
  standingAfter,
  type StandingChange,
  type Team,
  type TeamChange,
} from '@/domain/teams';
import { climberCallable } from '../core/callable';
import { collection, database } from '../core/database';
import { holdAccount } from './account';
import { sendAlerts } from './alerts';
import { followMembership } from './crewHistory';
import { amendCrag, hasOtherSteward, membershipRef, openMembership, stewardIdsOf } from './memberships';
import { dissolveCrew } from './succession';

async function readTeam({ teamKind, teamId }: Team) {
  const team = (await collection(`${teamKind}s`).doc(teamId).get()).data();
  if (!team) throw new Refusal(`This ${teamKind} could not be found.`);
  return team;
}

async function expectSteward(transaction: Transaction, team: Team, userId: string) {
  const standing = (await transaction.get(membershipRef(team, userId))).data();
  if (!isActiveSteward(standing)) throw new Refusal(`Only a steward of this ${team.teamKind} can do that.`);
}

/** Waiting requests count too, so that an approval never has to be refused. */
async function takeCrewPlace(transaction: Transaction, userId: string) {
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

const setGate = (actorId: string, team: Team, gateMode: GateMode) =>
  database().runTransaction(async (transaction) => {
    await expectSteward(transaction, team, actorId);
    if (team.teamKind === 'crag') await amendCrag(transaction, team.teamId, () => ({ gateMode }));
    else transaction.update(collection('crews').doc(team.teamId), { gateMode });
  });

async function dissolve(actorId: string, team: Team) {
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

async function changeStanding(actorId: string, team: Team, change: StandingChange) {
  const userId = 'userId' in change ? change.userId : actorId;
  await database().runTransaction(async (transaction) => {
    const [{ name, gateMode }, { standing, put }] = await Promise.all([
      readTeam(team),
      openMembership(transaction, team, userId),
      holdAccount(transaction, actorId),
    ]);
    if ('userId' in change) await expectSteward(transaction, team, actorId);

    const next = standingAfter(change, standing, gateMode);
    if (next?.status === standing?.status && next?.role === standing?.role) return;
    if (isActiveSteward(standing) && !(await hasOtherSteward(transaction, team, userId))) {
      throw new Refusal('The last steward can’t leave or step down. Make someone else a steward first.');
    }
    const isNewcomer = change.action === 'join' && standing?.status !== 'requested';
    if (isNewcomer && team.teamKind === 'crew') await takeCrewPlace(transaction, userId);
    await put(next);

    const about = { ...team, teamName: name, actorId, createdAt: Date.now() };
    if (change.action === 'approve') sendAlerts(transaction, [userId], { ...about, kind: 'joinApproved' });
    if (next?.status === 'requested') {
      sendAlerts(transaction, await stewardIdsOf(team), { ...about, kind: 'joinRequested' });
    }
  });
  if (team.teamKind === 'crew' && change.action !== 'setRole') await followMembership(team.teamId, userId);
}

export async function applyTeamChange(actorId: string, team: Team, change: TeamChange) {
  if (change.action === 'setGate') await setGate(actorId, team, change.gateMode);
  else if (change.action === 'dissolve') await dissolve(actorId, team);
  else await changeStanding(actorId, team, change);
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

export const changeTeam = climberCallable('changeTeam', async ({ team, change }, userId) => {
  await applyTeamChange(userId, team, change);
  return { status: (await membershipRef(team, userId).get()).data()?.status ?? null };
});
