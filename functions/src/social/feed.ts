import { isEqual } from 'es-toolkit/predicate';
import type { CollectionReference, Transaction } from 'firebase-admin/firestore';
import { openProject } from '@/domain/ascents';
import { crewLogSchema } from '@/domain/crewFeed';
import { type AscentDoc, type CrewLogDoc, docIds } from '@/domain/documents';
import { isPublic } from '@/domain/routes';
import { collection } from '../core/database';
import { ascentsOnRoutes, withSteadyLogbook } from './logbook';

export const crewLogOf = (ascent: AscentDoc): CrewLogDoc => crewLogSchema.parse(ascent);

/** Brings the feed and projects of each of the climber's crews in line with their ascents on one route. */
export async function shareRouteWithCrews(userId: string, routeId: string): Promise<void> {
  const crews = await collection('memberships')
    .where('userId', '==', userId)
    .where('teamKind', '==', 'crew')
    .where('status', '==', 'active')
    .get();
  if (crews.empty) return;
  // A public route never turns private again, so one that is not public has no copies to take back.
  const route = (await collection('routes').doc(routeId).get()).data();
  if (!route || !isPublic(route)) return;

  async function replaceCopies(
    transaction: Transaction,
    copies: CollectionReference<CrewLogDoc>,
    wanted: Map<string, CrewLogDoc>,
  ) {
    const { docs } = await copies.where('userId', '==', userId).where('routeId', '==', routeId).get();
    const stored = new Map(docs.map((doc) => [doc.id, doc.data()]));
    for (const id of stored.keys()) if (!wanted.has(id)) transaction.delete(copies.doc(id));
    for (const [id, log] of wanted) if (!isEqual(stored.get(id), log)) transaction.set(copies.doc(id), log);
  }

  await withSteadyLogbook(userId, async (transaction) => {
    // The memberships are read again and held, so that nothing is written behind a member who is leaving.
    const [memberships, ascents] = await Promise.all([
      transaction.getAll(...crews.docs.map(({ ref }) => ref)),
      ascentsOnRoutes(userId, [routeId]),
    ]);
    const logs = ascents.map(crewLogOf);
    const project = openProject(logs);
    const feed = new Map(logs.map((log) => [log.id, log]));
    const projects = new Map(project && [[docIds.crewProject(routeId, userId), project]]);
    await Promise.all(
      memberships
        .flatMap((doc) => doc.data() ?? [])
        .filter(({ status }) => status === 'active')
        .flatMap(({ teamId }) => [
          replaceCopies(transaction, collection('crews/*/feed', teamId), feed),
          replaceCopies(transaction, collection('crews/*/projects', teamId), projects),
        ]),
    );
  });
}
