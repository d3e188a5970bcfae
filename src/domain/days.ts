import { addHours } from 'date-fns/addHours';
import { lightFormat } from 'date-fns/lightFormat';
import { z } from 'zod';

/** A calendar day, `YYYY-MM-DD`. Days compare as strings and are never shifted by a time zone. */
export type Day = string;

export const daySchema = z.iso.date('Pick a date.');

export const localDay = (moment: Date | number = Date.now()): Day => lightFormat(moment, 'yyyy-MM-dd');

/** Today at UTC+14: the latest day that is not in the future for somebody. */
export const latestDayOnEarth = (moment: Date | number = Date.now()): Day =>
  addHours(moment, 14).toISOString().slice(0, 10);
