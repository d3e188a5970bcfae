import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import { chunk, uniq } from 'es-toolkit/array';
import { delay } from 'es-toolkit/promise';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { LIMITS } from '@/domain/limits';
import { type Forecast, isFresh } from '@/domain/weather';
import { collection, database } from '../core/database';
import { wasOvertaken } from '../core/optimistically';
import type { WeatherDoc } from '../core/serverDocuments';
import { fetchForecasts, type WeatherService } from './forecasts';

type Cached = DocumentSnapshot<WeatherDoc>;

const VIEWED_LATELY_HOURS = 24;
/** How long past the service's time-out a claim holds, in case its function dies. */
const CLAIM_GRACE_MS = 15_000;
const POLL_MS = 400;
const LONGEST_PAUSE_MINUTES = 30;

const isClaimed = (cached: Cached) => (cached.data()?.claimedUntil ?? 0) > Date.now();

function isDue(cached: Cached): boolean {
  const { forecast, retryAt = 0 } = cached.data() ?? {};
  return !(forecast && isFresh(forecast, Date.now())) && retryAt <= Date.now() && !isClaimed(cached);
}

/** Writes to all the documents, unless one has changed since it was read. Unlike a transaction, losers don't queue. */
async function writeIfFirst(snapshots: Cached[], fields: WeatherDoc): Promise<boolean> {
  if (snapshots.length === 0) return false;
  const batch = database().batch();
  for (const { ref, updateTime } of snapshots) {
    if (updateTime) batch.update(ref, fields, { lastUpdateTime: updateTime });
    else batch.create(ref, fields);
  }
  return batch.commit().then(
    () => true,
    (error) => (wasOvertaken(error) ? false : Promise.reject(error)),
  );
}

/** Fetches the forecasts that nobody else has just claimed. Gives back the ids that are not crags. */
async function refresh(service: WeatherService, due: Cached[], mark: WeatherDoc = {}): Promise<string[]> {
  const found = await database().getAll(...due.map(({ id }) => collection('crags').doc(id)), {
    fieldMask: ['lat', 'lon'],
  });
  const wanted = due.filter((_, index) => found[index]?.exists);
  const points = found
    .filter(({ exists }) => exists)
    .map((crag) => ({ lat: crag.get('lat'), lon: crag.get('lon') }));

  if (
    await writeIfFirst(wanted, { ...mark, claimedUntil: Date.now() + service.timeoutMs + CLAIM_GRACE_MS })
  ) {
    const forecasts = await fetchForecasts(service, points).catch((error: Error) => {
      warn(`The weather service failed. ${error.message}`);
      return [];
    });
    const batch = database().batch();
    wanted.forEach((cached, index) =>
      batch.set(cached.ref, outcomeOf(cached, forecasts[index]), { merge: true }),
    );
    await batch.commit();
  }
  return found.filter(({ exists }) => !exists).map(({ id }) => id);
}

/** A failure keeps the last forecast, and doubles the pause before the next try. */
function outcomeOf(cached: Cached, forecast?: Forecast | null): WeatherDoc {
  if (forecast) return { forecast, claimedUntil: 0, failures: 0 };
  const failures = cached.data()?.failures ?? 0;
  const retryAt = addMinutes(Date.now(), Math.min(2 ** failures, LONGEST_PAUSE_MINUTES)).getTime();
  return { claimedUntil: 0, failures: failures + 1, retryAt };
}

/** The newest forecast for each crag. Of all who ask at once, one fetches and the others wait for its answer. */
export async function forecastsFor(
  service: WeatherService,
  cragIds: string[],
): Promise<Record<string, Forecast>> {
  if (cragIds.length === 0) return {};
  const refs = uniq(cragIds).map((id) => collection('weather').doc(id));
  const all = (await database().getAll(...refs)) as Cached[];
  const viewed = { viewedAt: Date.now() };

  if (all.some(isDue)) {
    const unknownIds = await refresh(service, all.filter(isDue), viewed);
    return forecastsFor(
      service,
      cragIds.filter((id) => !unknownIds.includes(id)),
    );
  }
  if (all.some(isClaimed)) {
    await delay(POLL_MS);
    return forecastsFor(service, cragIds);
  }

  const anHourAgo = subHours(Date.now(), 1).getTime();
  await writeIfFirst(
    all.filter((cached) => (cached.data()?.viewedAt ?? 0) < anHourAgo),
    viewed,
  );
  return Object.fromEntries(
    all.flatMap((cached) => {
      const forecast = cached.data()?.forecast;
      return forecast ? [[cached.id, forecast]] : [];
    }),
  );
}

/** Each location counts against the operator's quota, so only crags that people looked at are kept fresh. */
export async function refreshViewed(service: WeatherService): Promise<void> {
  const since = subHours(Date.now(), VIEWED_LATELY_HOURS).getTime();
  const { docs } = await collection('weather').where('viewedAt', '>=', since).get();
  for (const due of chunk(docs.filter(isDue), LIMITS.idsPerQuery)) await refresh(service, due);
}
