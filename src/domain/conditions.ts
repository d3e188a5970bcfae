import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import { z } from 'zod';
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
