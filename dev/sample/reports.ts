import { subMinutes } from 'date-fns/subMinutes';
import { Timestamp } from 'firebase-admin/firestore';
import { docIds } from '@/domain/documents';
import { reportsValidAfter } from '@/domain/reports';
import { collection } from '../../functions/src/core/database';
import { CLIMBERS } from './climbers';
import { REPORTS } from './community';

/** Files each sample report that is missing or has expired, unless its author's account was deleted. */
export async function renewReports() {
  const now = Date.now();
  await Promise.all(
    REPORTS.map(async ({ by, minutesAgo, ...report }) => {
      const { userId } = CLIMBERS[by];
      const ref = collection('reports').doc(docIds.report(report.cragId, userId));
      const [filed, author] = await Promise.all([ref.get(), collection('users').doc(userId).get()]);
      const filedAt = filed.data()?.createdAt.toMillis() ?? 0;
      if (!author.exists || filedAt > reportsValidAfter(now).getTime()) return;
      await ref.set({ ...report, userId, createdAt: Timestamp.fromDate(subMinutes(now, minutesAgo)) });
    }),
  );
}
