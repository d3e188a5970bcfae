import { clamp } from 'es-toolkit/math';
import type { Point } from '@/domain/geo';
import { RADIANS } from './geometry';

/** A place on the square Web Mercator world: from 0 to 1 eastwards, and from 0 to 1 southwards. */
interface WorldPoint {
  x: number;
  y: number;
}

const LAST_LATITUDE = 85.051;

export const toWorld = ({ lat, lon }: Point): WorldPoint => ({
  x: lon / 360 + 0.5,
  y: 0.5 - Math.atanh(Math.sin(clamp(lat, -LAST_LATITUDE, LAST_LATITUDE) * RADIANS)) / (2 * Math.PI),
});

export const fromWorld = ({ x, y }: WorldPoint): Point => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS,
  lon: (x - 0.5) * 360,
});

/** The world's width on screen, in points. */
export const worldSize = (zoom: number) => 512 * 2 ** zoom;
