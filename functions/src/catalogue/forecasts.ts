/** The operator's weather service, which speaks the Open-Meteo forecast format. */
import { z } from 'zod';
import type { Point } from '@/domain/geo';
import { type Forecast, skyOf } from '@/domain/weather';

export interface WeatherService {
  /** The address that `/v1/forecast` follows. Its query, such as an API key, is kept. */
  url: string;
  attribution: string;
  timeoutMs: number;
}

const FORECAST_DAYS = 3;

const reading = z.number().nullish();
const readings = z.array(reading).nullish();

const locationSchema = z.object({
  current: z.object({ temperature_2m: reading, weather_code: reading }).nullish(),
  daily: z
    .object({
      time: z.array(z.iso.date()),
      weather_code: readings,
      temperature_2m_max: readings,
      temperature_2m_min: readings,
      precipitation_sum: readings,
    })
    .nullish(),
});

function requestUrl(service: WeatherService, points: Point[]): URL {
  const url = new URL(service.url);
  url.pathname = url.pathname.replace(/(\/v1\/forecast)?\/?$/, '/v1/forecast');
  const query = {
    latitude: points.map(({ lat }) => lat.toFixed(4)).join(),
    longitude: points.map(({ lon }) => lon.toFixed(4)).join(),
    current: 'temperature_2m,weather_code',
    daily: 'weather_code,temperature_2m_max,temperature_2m_min,precipitation_sum',
    timezone: 'auto',
  };
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
  return url;
}

const skyIn = (code?: number | null) => (typeof code === 'number' ? skyOf(code) : null);

function forecastOf(
  { current, daily }: z.infer<typeof locationSchema>,
  attribution: string,
): Forecast | null {
  const days = (daily?.time ?? []).slice(0, FORECAST_DAYS).map((date, day) => ({
    date,
    code: skyIn(daily?.weather_code?.[day]),
    highC: daily?.temperature_2m_max?.[day] ?? null,
    lowC: daily?.temperature_2m_min?.[day] ?? null,
    rainMm: daily?.precipitation_sum?.[day] ?? null,
  }));
  const tempC = current?.temperature_2m ?? days[0]?.highC ?? null;
  const code = skyIn(current?.weather_code) ?? days[0]?.code ?? null;
  return tempC === null ? null : { fetchedAt: Date.now(), tempC, code, days, attribution };
}

/** One request for all the points. A point for which the service has no temperature gets `null`. */
export async function fetchForecasts(service: WeatherService, points: Point[]): Promise<(Forecast | null)[]> {
  const response = await fetch(requestUrl(service, points), {
    signal: AbortSignal.timeout(service.timeoutMs),
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`Status ${response.status}: ${body.slice(0, 200)}`);
  const locations = z
    .array(locationSchema)
    .length(points.length)
    .parse([JSON.parse(body)].flat());
  return locations.map((location) => forecastOf(location, service.attribution));
}
