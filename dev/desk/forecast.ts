import { addDays } from 'date-fns/addDays';
import { zip } from 'es-toolkit/array';
import { localDay } from '@/domain/days';

const WMO_CODES = [0, 1, 0, 2, 3, 1, 61, 0, 2, 80, 1];

/** Made-up weather that stays the same for a place. */
function forecastAt(latitude: number, longitude: number) {
  const seed = Math.abs(Math.round(latitude * 173 + longitude * 89));
  const days = [0, 1, 2].map((day) => ({
    date: localDay(addDays(Date.now(), day)),
    code: WMO_CODES[(seed + day * 3) % WMO_CODES.length] ?? 0,
    high: 13 + ((seed + day * 2) % 6),
  }));
  return {
    latitude,
    longitude,
    current: { temperature_2m: 11.4 + (seed % 6), weather_code: days[0]?.code },
    daily: {
      time: days.map(({ date }) => date),
      weather_code: days.map(({ code }) => code),
      temperature_2m_max: days.map(({ high }) => high),
      temperature_2m_min: days.map(({ high }) => high - 9),
      precipitation_sum: days.map(({ code }) => (code > 60 ? 2.4 + (seed % 5) : 0)),
    },
  };
}

/** Answers in the Open-Meteo forecast format: an object for one location, an array for several. */
export function forecastReply(query: URLSearchParams): { status: number; body: unknown } {
  const numbers = (name: string) => (query.get(name) ?? '').split(',').map(parseFloat);
  const locations = zip(numbers('latitude'), numbers('longitude'));
  if (!locations.flat().every(Number.isFinite)) {
    return { status: 400, body: { error: true, reason: 'Each latitude needs a longitude.' } };
  }
  const forecasts = locations.map(([latitude, longitude]) => forecastAt(latitude, longitude));
  return { status: 200, body: forecasts.length === 1 ? forecasts[0] : forecasts };
}
