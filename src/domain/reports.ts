import { nextReportAt, type ReportInput, reportsValidAfter } from './conditions';
import type { ReportDoc } from './documents';

export interface ConditionReport extends ReportInput {
  cragId: string;
  userId: string;
  createdAt: number;
}

export const reportOf = (stored: ReportDoc): ConditionReport => ({
  ...stored,
  createdAt: stored.createdAt.toMillis(),
});

/** Those that have not expired, newest first. */
export const validReports = (reports: readonly ConditionReport[], now: number): ConditionReport[] =>
  reports
    .filter(({ createdAt }) => createdAt > reportsValidAfter(now).getTime())
    .sort((a, b) => b.createdAt - a.createdAt);

/** Of one crag's reports, the climber's own while it still holds back their next. */
export const reportHoldingBack = (userId: string, reports: readonly ConditionReport[], now: number) =>
  reports.find((report) => report.userId === userId && now < nextReportAt(report.createdAt).getTime());
