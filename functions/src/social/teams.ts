import { Refusal } from '@/domain/refusal';
import {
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
import { dissolve, editCrew, takeCrewPlace } from './crews';
import {
  amendCrag,
  expectSteward,
  hasOtherSteward,
  membershipRef,
  openMembership,
  readTeam,
  stewardIdsOf,
} from './memberships';

const setGate = (actorId: string, team: Team, gateMode: GateMode) =>
  database().runTransaction(async (transaction) => {
    await expectSteward(transaction, team, actorId);
    if (team.teamKind === 'crag') await amendCrag(transaction, team.teamId, () => ({ gateMode }));
    else transaction.update(collection('crews').doc(team.teamId), { gateMode });
  });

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
  else if (change.action === 'editCrew') await editCrew(actorId, team, change);
  else if (change.action === 'dissolve') await dissolve(actorId, team);
  else await changeStanding(actorId, team, change);
}

export const changeTeam = climberCallable('changeTeam', async ({ team, change }, userId) => {
  await applyTeamChange(userId, team, change);
  return { status: (await membershipRef(team, userId).get()).data()?.status ?? null };
});
