import { addMinutes } from 'date-fns/addMinutes';
import { isBefore } from 'date-fns/isBefore';
import { z } from 'zod';

const WEATHER_FRESH_MINUTES = 60;

/** Each sky with the highest WMO weather code that means it. */
const SKIES = [
  ['clear', 0],
  ['partly-cloudy', 2],
  ['overcast', 3],
  ['fog', 48],
  ['drizzle', 57],
  ['rain', 67],
  ['snow', 77],
  ['showers', 82],
  ['snow', 86],
  ['thunder', 99],
] as const;

const skySchema = z.enum(SKIES.map(([sky]) => sky));
export type Sky = z.infer<typeof skySchema>;

export const skyOf = (wmoCode: number): Sky | null =>
  SKIES.find(([, highest]) => wmoCode >= 0 && wmoCode <= highest)?.[0] ?? null;

export const forecastSchema = z.object({
  fetchedAt: z.number(),
  tempC: z.number(),
  code: skySchema.nullable(),
  /** Today and the next two days, in the crag's own time zone. */
  days: z.array(
    z.object({
      date: z.string(),
      code: skySchema.nullable(),
      highC: z.number().nullable(),
      lowC: z.number().nullable(),
      rainMm: z.number().nullable(),
    }),
  ),
  /** The operator's credit for the data, to be shown beside it. */
  attribution: z.string(),
});
export type Forecast = z.infer<typeof forecastSchema>;

export const isFresh = (forecast: Forecast, now: Date | number) =>
  isBefore(now, addMinutes(forecast.fetchedAt, WEATHER_FRESH_MINUTES));
