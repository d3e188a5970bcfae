import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { range } from 'es-toolkit/math';
import { callFunction, newClimber } from '../../dev/drive/climbers';
import { seedCrag } from '../../dev/drive/crags';
import { startWeatherService } from '../../dev/drive/weather';
import { refreshWeather } from '../../functions/src/catalogue/weather';
import { forecastsFor } from '../../functions/src/catalogue/weatherCache';
import { collection } from '../../functions/src/core/database';
import { stored } from '../support/guides';

jest.mock('firebase-functions/logger');

let upstream;
beforeEach(async () => (upstream = await startWeatherService()));
afterEach(() => upstream.stop());

const newCrags = (count) => Promise.all(range(count).map(async () => (await seedCrag()).crag));
const view = (...crags) =>
  forecastsFor(
    upstream.service,
    crags.map(({ id }) => id),
  );
const replying = (status, body) => (response) => response.writeHead(status).end(JSON.stringify(body));
const change = ({ id }, fields) => collection('weather').doc(id).update(fields);
const age = (crag, minutes) =>
  change(crag, { 'forecast.fetchedAt': subMinutes(Date.now(), minutes).getTime() });

const reply = (current, daily = {}) => ({
  current: { temperature_2m: 14.2, weather_code: 61, ...current },
  daily: {
    time: ['2027-01-07', '2027-01-08', '2027-01-09', '2027-01-10'],
    weather_code: [3, 0, 95, 1],
    temperature_2m_max: [15, 16, 17, 18],
    temperature_2m_min: [5, 6, 7, 8],
    precipitation_sum: [2.5, 0, 11, 0],
    ...daily,
  },
});

test('a signed-in climber gets the weather of the crags that exist', async () => {
  const [{ call }, [crag]] = await Promise.all([newClimber(), newCrags(1)]);
  const cragIds = [crag.id, 'no-such-crag', crag.id];
  expect(await call('getWeather', { cragIds })).toEqual({
    [crag.id]: expect.objectContaining({ attribution: 'Sample forecast' }),
  });
  expect(await stored('weather', 'no-such-crag')).toBeUndefined();
  await expect(callFunction('getWeather', { cragIds })).rejects.toThrow('UNAUTHENTICATED');
});

test('one location is asked for at the operator’s address, and gives now and three days', async () => {
  const [crag] = await newCrags(1);
  upstream.service.url += '/meteo/?apikey=key';
  upstream.answer = replying(200, reply({ temperature_2m: 0 }));

  expect((await view(crag))[crag.id]).toMatchObject({
    tempC: 0,
    code: 'rain',
    days: [
      { date: '2027-01-07', code: 'overcast', highC: 15, lowC: 5, rainMm: 2.5 },
      { date: '2027-01-08', code: 'clear', rainMm: 0 },
      { date: '2027-01-09', code: 'thunder', rainMm: 11 },
    ],
  });
  expect(upstream.requests[0].pathname).toBe('/meteo/v1/forecast');
  expect(Object.fromEntries(upstream.requests[0].searchParams)).toEqual({
    apikey: 'key',
    latitude: crag.lat.toFixed(4),
    longitude: crag.lon.toFixed(4),
    current: 'temperature_2m,weather_code',
    daily: 'weather_code,temperature_2m_max,temperature_2m_min,precipitation_sum',
    timezone: 'auto',
  });
});

test('many locations take one request, and nulls never become zeros', async () => {
  const crags = await newCrags(3);
  const unknown = { temperature_2m: null, weather_code: null };
  upstream.answer = replying(200, [
    reply({ weather_code: null }, { weather_code: [null], precipitation_sum: [null] }),
    reply(unknown),
    reply(unknown, { temperature_2m_max: [null] }),
  ]);
  const forecasts = await view(...crags);

  expect(crags.map(({ id }) => forecasts[id])).toMatchObject([
    { tempC: 14.2, code: null, days: [{ code: null, rainMm: null }, {}, {}] },
    { tempC: 15, code: 'overcast' },
    undefined,
  ]);
  expect(upstream.requests).toHaveLength(1);
});

test('a forecast is kept for 60 minutes', async () => {
  const [fresh, stale] = await newCrags(2);
  await view(fresh, stale);
  await Promise.all([age(fresh, 58), age(stale, 61)]);
  await view(fresh, stale);
  expect(upstream.latitudesAsked()).toEqual([fresh.lat, stale.lat, stale.lat]);
});

test('50 viewers at once cause one fetch a crag, and all get the answer', async () => {
  const crags = await newCrags(4);
  const answers = await Promise.all(
    range(50).map((viewer) => view(crags[viewer % 4], crags[(viewer + 1) % 4])),
  );
  expect(answers.map((answer) => Object.keys(answer).length)).toEqual(Array(50).fill(2));
  expect(upstream.latitudesAsked().sort()).toEqual(crags.map(({ lat }) => lat).sort());
});

test.each([
  ['a 400', replying(400, { error: true, reason: 'Latitude is out of range' })],
  ['a 429', replying(429, { error: true, reason: 'Limit exceeded' })],
  ['a hang', () => {}],
  ['a reply that is not JSON', (response) => response.end('<html>')],
  ['a reply of the wrong shape', replying(200, [reply({ temperature_2m: 'warm' }), reply()])],
  ['a reply for too few locations', replying(200, reply())],
])('%s leaves the last forecast or none, and is not asked again at once', async (_, failure) => {
  const [known, unknown] = await newCrags(2);
  await view(known);
  await age(known, 90);
  const last = { [known.id]: (await stored('weather', known.id)).forecast };
  upstream.answer = failure;
  upstream.service.timeoutMs = 500;

  expect([await view(known, unknown), await view(known, unknown)]).toEqual([last, last]);
  expect(upstream.requests).toHaveLength(2);
});

test('the pause doubles with each failure, up to half an hour, and a success ends it', async () => {
  const [crag] = await newCrags(1);
  upstream.answer = replying(429, {});
  const pauses = [];
  while (pauses.length < 7) {
    await view(crag);
    pauses.push(Math.round(((await stored('weather', crag.id)).retryAt - Date.now()) / 60_000));
    await change(crag, { retryAt: 0 });
  }
  expect(pauses).toEqual([1, 2, 4, 8, 16, 30, 30]);

  upstream.answer = replying(200, reply());
  await view(crag);
  expect(await stored('weather', crag.id)).toMatchObject({ failures: 0, forecast: { tempC: 14.2 } });
});

test('the schedule refreshes only stale forecasts that people looked at lately', async () => {
  const [wanted, fresh, forgotten] = await newCrags(3);
  await view(wanted, fresh, forgotten);
  await Promise.all([age(wanted, 61), age(forgotten, 61)]);
  await change(forgotten, { viewedAt: subHours(Date.now(), 25).getTime() });
  const { viewedAt } = await stored('weather', wanted.id);

  process.env.WEATHER_URL = upstream.service.url;
  await refreshWeather.run({});
  const timesAsked = ({ lat }) => upstream.latitudesAsked().filter((asked) => asked === lat).length;
  expect([wanted, fresh, forgotten].map(timesAsked)).toEqual([2, 1, 1]);
  expect(await stored('weather', wanted.id)).toMatchObject({ viewedAt });
});
