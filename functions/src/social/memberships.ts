import { union, without } from 'es-toolkit/array';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { docIds, type MembershipDoc } from '@/domain/documents';
import type { GuideCrag } from '@/domain/guide';
import { Refusal } from '@/domain/refusal';
import { isActiveSteward, type Team, type TeamStanding } from '@/domain/teams';
import { openGuide } from '../catalogue/guides';
import { collection } from '../core/database';

export const membershipRef = (team: Team, userId: string) =>
  collection('memberships').doc(docIds.membership(team, userId));

export async function readTeam({ teamKind, teamId }: Team) {
  const team = (await collection(`${teamKind}s`).doc(teamId).get()).data();
  if (!team) throw new Refusal(`This ${teamKind} could not be found.`);
  return team;
}

export async function expectSteward(transaction: Transaction, team: Team, userId: string) {
  const standing = (await transaction.get(membershipRef(team, userId))).data();
  if (!isActiveSteward(standing)) throw new Refusal(`Only a steward of this ${team.teamKind} can do that.`);
}

export async function stewardIdsOf({ teamKind, teamId }: Team): Promise<string[]> {
  const { docs } = await collection('memberships')
    .where('teamKind', '==', teamKind)
    .where('teamId', '==', teamId)
    .where('status', '==', 'active')
    .where('role', '==', 'steward')
    .get();
  return docs.map((doc) => doc.data().userId);
}

/** Holds the steward that it finds, so that two who step down at once cannot each count on the other. */
export async function hasOtherSteward(transaction: Transaction, team: Team, userId: string) {
  for (const otherId of without(await stewardIdsOf(team), userId)) {
    if (isActiveSteward((await transaction.get(membershipRef(team, otherId))).data())) return true;
  }
  return false;
}

/** Changes a crag and its guide together. It is the transaction's last read. */
export async function amendCrag(
  transaction: Transaction,
  cragId: string,
  changesTo: (crag: GuideCrag) => Partial<Pick<GuideCrag, 'gateMode' | 'stewardIds'>>,
) {
  const { guide, save } = await openGuide(transaction, cragId);
  const changes = changesTo(guide.crag);
  Object.assign(guide.crag, changes);
  transaction.update(collection('crags').doc(cragId), changes);
  save();
}

const headCount = (standing: TeamStanding | undefined) => (standing?.status === 'active' ? 1 : 0);

/**
 * Reads a climber's standing with a team. `put` replaces it, along with what is derived from it: a crew's
 * member count or a crag's list of stewards. Call it after the transaction's other reads.
 */
export async function openMembership(transaction: Transaction, { teamKind, teamId }: Team, userId: string) {
  const ref = membershipRef({ teamKind, teamId }, userId);
  const standing = (await transaction.get(ref)).data();

  async function put(next: TeamStanding | undefined) {
    if (teamKind === 'crew') {
      // An increment needs no read, so a crowd can join at once. It fails if the crew has just dissolved.
      const memberCount = FieldValue.increment(headCount(next) - headCount(standing));
      transaction.update(collection('crews').doc(teamId), { memberCount });
    } else if (isActiveSteward(next) !== isActiveSteward(standing)) {
      await amendCrag(transaction, teamId, ({ stewardIds }) => ({
        stewardIds: isActiveSteward(next) ? union(stewardIds, [userId]).sort() : without(stewardIds, userId),
      }));
    }
    if (next) {
      const createdAt = next.status === standing?.status ? standing.createdAt : Date.now();
      transaction.set(ref, { ...next, teamKind, teamId, userId, createdAt } satisfies MembershipDoc);
    } else {
      transaction.delete(ref);
    }
  }
  return { standing, put };
}
