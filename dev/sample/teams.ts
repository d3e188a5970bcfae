import { subDays } from 'date-fns/subDays';
import type { CragEdit } from '@/domain/crags';
import type { Team } from '@/domain/teams';
import { applyCragEdit } from '../../functions/src/catalogue/editCrag';
import { membershipRef } from '../../functions/src/social/memberships';
import { applyTeamChange } from '../../functions/src/social/teams';
import { seedCrew } from '../drive/social';
import { CLIMBERS, idsOf } from './climbers';

const { amara, jonah, kenji, rosa, sam, tomas } = CLIMBERS;

const CREWS = [
  {
    id: 'heron-regulars',
    name: 'Heron Regulars',
    cragId: 'heron-buttress',
    stewardId: rosa.userId,
    memberIds: idsOf('sam', 'ines', 'omar', 'tomas', 'amara', 'leila', 'jonah', 'mei'),
  },
  {
    id: 'mill-rats',
    name: 'Mill Rats',
    cragId: 'mill-blocks',
    stewardId: kenji.userId,
    memberIds: idsOf('priya', 'mateo', 'rosa', 'wren'),
  },
  {
    id: 'alder-trad-club',
    name: 'Alder Trad Club',
    cragId: 'belfry-towers',
    stewardId: sam.userId,
    memberIds: idsOf('gus', 'freya', 'tomas'),
    requesterId: jonah.userId,
  },
];

const SUBMISSION: CragEdit = {
  action: 'addRoute',
  routeId: 'fish-out-of-water',
  sectorId: 'heron-buttress-the-jetty',
  route: {
    name: 'Fish out of Water',
    type: 'sport',
    grade: '6c+',
    lengthM: 18,
    pitches: 1,
    bolts: 8,
    description: 'The blunt rib right of Precarious Perch. Thin to the third bolt, then good pockets.',
  },
};

const DAYS_BETWEEN_JOINS = 20;

/** Spreads the members' joining over the past months, in the order given. */
const backdate = (team: Team, userIds: string[]) =>
  Promise.all(
    userIds.map((userId, place) => {
      const joinedAt = subDays(Date.now(), DAYS_BETWEEN_JOINS * (userIds.length - place));
      return membershipRef(team, userId).update({ createdAt: joinedAt.getTime() });
    }),
  );

async function leaveWaitingAtGate(team: Team, stewardId: string, requesterId: string) {
  await applyTeamChange(stewardId, team, { action: 'setGate', gateMode: 'approval' });
  await applyTeamChange(requesterId, team, { action: 'join' });
}

async function loadCrew({ requesterId, ...crew }: (typeof CREWS)[number]) {
  const { team } = await seedCrew(crew);
  await backdate(team, [crew.stewardId, ...crew.memberIds]);
  if (requesterId) await leaveWaitingAtGate(team, crew.stewardId, requesterId);
}

/** Two members, and a request and a route that wait for the steward. */
async function loadHeronButtressTeam() {
  const team: Team = { teamKind: 'crag', teamId: 'heron-buttress' };
  const memberIds = idsOf('tomas', 'leila');
  for (const userId of memberIds) await applyTeamChange(userId, team, { action: 'join' });
  await backdate(team, [sam.userId, ...memberIds]);
  await leaveWaitingAtGate(team, sam.userId, amara.userId);
  await applyCragEdit(tomas.userId, team.teamId, SUBMISSION);
}

export async function loadTeams(): Promise<void> {
  // One crew at a time, since they share members, whose joins would wait for each other.
  for (const crew of CREWS) await loadCrew(crew);
  await loadHeronButtressTeam();
}
