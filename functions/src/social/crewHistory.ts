import { compact, groupBy, uniq } from 'es-toolkit/array';
import { openProject, projectingSince } from '@/domain/ascents';
import { docIds } from '@/domain/documents';
import { isPublic } from '@/domain/routes';
import { collection } from '../core/database';
import { crewLogOf } from './feed';
import { ascentsOnRoutes, withSteadyLogbook } from './logbook';
import { membershipRef } from './memberships';
import { readRoutes } from './readRoutes';
import { deleteMatches } from './sweep';

/** How many of their latest ascents a new member brings into the feed. */
export const LOGS_ON_JOINING = 30;

async function latestAscents(userId: string) {
  const { docs } = await collection('ascents')
    .where('userId', '==', userId)
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .limit(LOGS_ON_JOINING)
    .get();
  return docs.map((doc) => doc.data());
}

async function openProjects(userId: string) {
  const { docs } = await collection('ascents')
    .where('userId', '==', userId)
    .where('style', '==', 'project')
    .where('date', '>=', projectingSince())
    .get();
  const ascents = await ascentsOnRoutes(userId, uniq(docs.map((doc) => doc.data().routeId)));
  return compact(Object.values(groupBy(ascents, ({ routeId }) => `on ${routeId}`)).map(openProject));
}

/** Brings a member's recent logs and open projects into a crew, or takes all of a former member's out. */
export async function followMembership(crewId: string, userId: string): Promise<void> {
  const membership = membershipRef({ teamKind: 'crew', teamId: crewId }, userId);
  if ((await membership.get()).data()?.status !== 'active') {
    await Promise.all([
      deleteMatches(collection('crews/*/feed', crewId).where('userId', '==', userId)),
      deleteMatches(collection('crews/*/projects', crewId).where('userId', '==', userId)),
    ]);
  }

  // Also after a removal, since they may have joined again while their logs were being taken out.
  await withSteadyLogbook(userId, async (transaction) => {
    if ((await transaction.get(membership)).data()?.status !== 'active') return;
    const [logs, projects] = await Promise.all([latestAscents(userId), openProjects(userId)]);
    const routeIds = [...logs, ...projects].map(({ routeId }) => routeId);
    const shown = await readRoutes(routeIds, isPublic);
    for (const log of logs.filter(({ routeId }) => shown.has(routeId))) {
      transaction.set(collection('crews/*/feed', crewId).doc(log.id), crewLogOf(log));
    }
    for (const project of projects.filter(({ routeId }) => shown.has(routeId))) {
      const id = docIds.crewProject(project.routeId, userId);
      transaction.set(collection('crews/*/projects', crewId).doc(id), crewLogOf(project));
    }
  });
}
