import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import type { ChallengeInput } from '@/domain/challenges';
import { localDay } from '@/domain/days';
import type { CrewInput, Team } from '@/domain/teams';
import { collection } from '../../functions/src/core/database';
import { putChallenge } from '../../functions/src/social/challenges';
import { foundCrew } from '../../functions/src/social/crews';
import { enterChallenge } from '../../functions/src/social/invitations';
import { applyTeamChange } from '../../functions/src/social/teams';

export const dayFromToday = (days: number) => localDay(addDays(Date.now(), days));

interface CrewSeed extends Partial<CrewInput> {
  id?: string;
  stewardId: string;
  /** In the order that they join. */
  memberIds?: readonly string[];
}

/** Founds a crew and admits its members with the server's own code, so their logs come along. */
export async function seedCrew({ id = randomUUID(), stewardId, memberIds = [], ...details }: CrewSeed) {
  const crew: CrewInput = { name: 'Test Crew', cragId: null, gateMode: 'open', ...details };
  const team: Team = { teamKind: 'crew', teamId: id };
  await foundCrew(stewardId, id, crew);
  for (const userId of memberIds) {
    await applyTeamChange(userId, team, { action: 'join' });
    if (crew.gateMode === 'approval') await applyTeamChange(stewardId, team, { action: 'approve', userId });
  }
  return { ...crew, id, team };
}

interface ChallengeSeed extends Partial<ChallengeInput> {
  id?: string;
  organizerId: string;
  routeIds: string[];
  /** Taken from whichever challenge has it, so that a test can run twice on one database. */
  code?: string;
  entrantIds?: readonly string[];
}

/** A challenge that runs from a week ago to a week ahead, unless told. Even an ended one takes its entrants. */
export async function seedChallenge(seed: ChallengeSeed) {
  const { id = randomUUID(), organizerId, code, entrantIds = [], ...details } = seed;
  const claim = code && (await collection('challengeCodes').doc(code).get());
  if (claim && claim.data()?.challengeId !== id) await claim.ref.delete();
  const input: ChallengeInput = {
    title: 'Test Challenge',
    firstDay: dayFromToday(-7),
    lastDay: dayFromToday(7),
    utcOffsetMinutes: 0 - new Date().getTimezoneOffset(),
    rules: '',
    ...details,
  };
  const challenge = await putChallenge(organizerId, id, input, code);
  await Promise.all(entrantIds.map((userId) => enterChallenge(userId, challenge)));
  return challenge;
}
