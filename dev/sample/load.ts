import { type Guide, routesOf } from '@/domain/guide';
import { accounts, database } from '../../functions/src/core/database';
import { publishStars } from '../../functions/src/people/stars';
import { loadValleyCatalogue } from './catalogue';
import { loadChallenges } from './challenges';
import { CLIMBERS } from './climbers';
import { accountWrites, commitAll, routeWrites, saveWrites } from './documents';
import { logbookOf } from './logbooks';
import { SAMPLE_LOGINS } from './logins';
import { renewReports } from './reports';
import { loadTeams } from './teams';

async function loadClimbers(guides: Guide[]) {
  const now = Date.now();
  const climbers = Object.values(CLIMBERS).map((climber) => ({
    ...climber,
    logbook: logbookOf(climber, guides, now),
  }));
  await Promise.all([
    accounts().importUsers(
      climbers.map(({ userId, email }) => ({ uid: userId, email, emailVerified: true })),
    ),
    commitAll([
      ...climbers.flatMap((climber) => accountWrites(climber, climber.logbook, now)),
      ...routeWrites(climbers.flatMap(({ logbook }) => logbook)),
      ...saveWrites(now),
    ]),
  ]);
}

function showStars(guide: Guide) {
  const routeIds = routesOf(guide).map(({ id }) => id);
  return publishStars(guide.crag.id, routeIds);
}

/**
 * Fills the emulators with the sample valley and its climbers, once. Every id is fixed and the mark is made
 * last, so an interrupted load is completed by the next. Later starts only renew the expired reports.
 */
export async function loadSampleWorld(): Promise<void> {
  const mark = database().doc('sampleWorld/loaded');
  if ((await mark.get()).exists) return renewReports();
  const guides = await loadValleyCatalogue(SAMPLE_LOGINS.steward.userId);
  await loadClimbers(guides);
  await Promise.all([...guides.map(showStars), loadTeams(), loadChallenges(), renewReports()]);
  await mark.set({});
}
