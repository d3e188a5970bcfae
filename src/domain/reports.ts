import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import { z } from 'zod';
import type { ReportDoc } from './documents';
import { longText } from './limits';

export const REPORT_VALID_HOURS = 6;
export const REPORT_GAP_MINUTES = 30;

export const reportInputSchema = z.object({
  crowd: z.enum(['empty', 'some', 'busy'], 'Say how busy it is.'),
  parking: z.enum(['free', 'filling', 'full'], 'Say how the parking is.'),
  note: longText('A note'),
});
export type ReportInput = z.infer<typeof reportInputSchema>;

/** A report is valid when it was made after this moment. */
export const reportsValidAfter = (now: Date | number): Date => subHours(now, REPORT_VALID_HOURS);

export const nextReportAt = (lastReportAt: Date | number): Date =>
  addMinutes(lastReportAt, REPORT_GAP_MINUTES);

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
