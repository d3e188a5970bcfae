import { compact, uniqBy } from 'es-toolkit/array';
import { range, round, sum } from 'es-toolkit/math';
import { z } from 'zod';
import { type Point, pointSchema } from './geo';

const EXAMPLE = '48.40, 2.62';
const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE = new RegExp(
  `^([NSEW])? ?([+-])?${NUMBER}(?:(?: ?° ?| )${NUMBER}(?:(?: ?' ?| )${NUMBER} ?"?| ?')?| ?°)? ?([NSEW])?$`,
);
/** No position is longer, and reading takes time by the square of the length. */
const LONGEST = 80;

const tidy = (text: string) =>
  text
    .replace(/[º˚]/g, '°')
    .toUpperCase()
    .replace(/^\s*GEO:|[()]/g, '')
    .replace(/[–—−]/g, '-')
    .replace(/[′’´]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim();

function readAngle(text: string) {
  const [, before, sign, degrees, minutes, seconds, after] = ANGLE.exec(text) ?? [];
  const letter = before ?? after;
  if (!degrees || (before && after) || (letter && sign)) return null;
  // Bare numbers in a row could as well be decimals that lost their points.
  if (minutes && !letter && !text.includes('°')) return null;

  const typed = compact([degrees, minutes, seconds]);
  const parts = typed.map((part) => Number(part.replace(',', '.')));
  if (/[.,]/.test(typed.slice(0, -1).join('')) || parts.slice(1).some((part) => part >= 60)) return null;
  const size = sum(parts.map((part, place) => part / 60 ** place));
  return {
    value: sign === '-' || letter === 'S' || letter === 'W' ? -size : size,
    axis: letter && ('NS'.includes(letter) ? 'lat' : 'lon'),
  };
}

function readSplitAt(text: string, at: number): Point | null {
  if (/[\d.][\d.-]/.test(text.slice(at - 1, at + 1))) return null;
  const first = readAngle(text.slice(0, at));
  const second = readAngle(text.slice(at).replace(/^ ?[,;/]? ?/, ''));
  if (!first || !second) return null;
  if (first.axis === 'lon' && second.axis === 'lat') return { lat: second.value, lon: first.value };
  const inOrder = first.axis ? first.axis === 'lat' && second.axis === 'lon' : !second.axis;
  return inOrder ? { lat: first.value, lon: second.value } : null;
}

/** A comma may part two numbers or start decimals, so every split is tried, and only one may make sense. */
function readPosition(text: string): Point | string {
  if (text === '') return 'Use your location, tap the map or type coordinates.';
  if (/(^|[^A-Z])O([^A-Z]|$)/.test(text))
    return '“O” is east in some languages and west in others. Use E or W.';
  if (readAngle(text)) return `That could be one coordinate. Give latitude and longitude, like ${EXAMPLE}.`;

  const splits = range(1, Math.min(text.length, LONGEST)).map((at) => readSplitAt(text, at));
  const [point, other] = uniqBy(compact(splits), writePosition);
  if (other) return `That can be read in more than one way. Use points for decimals, like ${EXAMPLE}.`;
  if (!point) return `That doesn’t read as coordinates. Type them like ${EXAMPLE} or 48°24′N 2°37′E.`;
  return pointSchema.safeParse(point).error?.issues[0]?.message ?? point;
}

/** Coordinates as people type and paste them. */
export const typedPositionSchema = z.string().transform((text, context) => {
  const reading = readPosition(tidy(text));
  if (typeof reading !== 'string') return reading;
  context.addIssue(reading);
  return z.NEVER;
});

/** To about a metre. */
export const writePosition = ({ lat, lon }: Point) => `${round(lat, 5)}, ${round(lon, 5)}`;
