import type { ExpressionSpecification } from '@mapbox/mapbox-gl-style-spec';

export const VECTOR_SOURCE = 'composite';
export const RELIEF_SOURCE = 'relief';

export const from = (sourceLayer: string) => ({ source: VECTOR_SOURCE, 'source-layer': sourceLayer });

export const oneOf = (field: string, values: string[] | number[]): ExpressionSpecification => [
  'match',
  ['get', field],
  values,
  true,
  false,
];

export const ofClass = (...classes: string[]) => oneOf('class', classes);

/** Takes whole zoom levels, each with its value. */
export const byZoom = (stops: Record<number, number | ExpressionSpecification>): ExpressionSpecification => [
  'interpolate',
  ['linear'],
  ['zoom'],
  ...Object.entries(stops).flatMap(([zoom, value]) => [Number(zoom), value]),
];

/** Disputed borders and places come once for each world view. This keeps Mapbox's default one. */
export const IN_WORLD_VIEW: ExpressionSpecification = [
  'any',
  ['==', ['get', 'worldview'], 'all'],
  ['in', 'US', ['to-string', ['get', 'worldview']]],
];
