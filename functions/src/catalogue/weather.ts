import { defineString } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';
import { climberCallable } from '../core/callable';
import type { WeatherService } from './forecasts';
import { forecastsFor, refreshViewed } from './weatherCache';

const url = defineString('WEATHER_URL', {
  description: 'The address of a weather service that speaks the Open-Meteo forecast format.',
});
const attribution = defineString('WEATHER_ATTRIBUTION', {
  description: 'The credit that the app shows beside the weather.',
});

const service = (): WeatherService => ({
  url: url.value(),
  attribution: attribution.value(),
  timeoutMs: 6000,
});

export const getWeather = climberCallable('getWeather', ({ cragIds }) => forecastsFor(service(), cragIds));

export const refreshWeather = onSchedule({ schedule: 'every 15 minutes', timeoutSeconds: 540 }, () =>
  refreshViewed(service()),
);
