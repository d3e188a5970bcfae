import { range } from 'es-toolkit/math';
import type { Point } from '@/domain/geo';
import { MAP_PALETTES } from '@/lib/mapTheme';
import type { Theme } from '@/lib/theme';
import { collectionOf, featureOf, pointFeature, positionOf, travel } from '@/services/map/geometry';
import type { Overlay } from '@/services/map/port';
import { headingIcon, markerIcon } from './icons';

const CIRCLE_STEP_DEGREES = 3;

/** The distance filter. */
export function reachOverlay(centre: Point, radiusKm: number, { colors }: Theme): Overlay {
  const ring = range(360, -1, -CIRCLE_STEP_DEGREES).map((bearing) =>
    positionOf(travel(centre, bearing % 360, radiusKm)),
  );
  return {
    id: 'reach',
    features: collectionOf([featureOf({ type: 'LineString', coordinates: ring })]),
    icons: [],
    layers: [
      { id: 'reach-glow', type: 'line', style: { lineColor: colors.accent, lineWidth: 8, lineOpacity: 0.1 } },
      {
        id: 'reach-edge',
        type: 'line',
        style: { lineColor: colors.accent, lineWidth: 1.5, lineDasharray: [3, 2] },
      },
    ],
  };
}

/** The climber, and the way that the phone points when it knows. */
export function positionOverlay(position: Point | null, heading: number | null, theme: Theme): Overlay {
  const palette = MAP_PALETTES[theme.scheme];
  return {
    id: 'position',
    features: collectionOf(position ? [pointFeature(position, heading === null ? {} : { heading })] : []),
    icons: [headingIcon(theme)],
    layers: [
      {
        id: 'position-glow',
        type: 'circle',
        style: { circleRadius: 16, circleColor: palette.position, circleOpacity: 0.16 },
      },
      {
        id: 'position-heading',
        type: 'symbol',
        style: {
          iconImage: ['case', ['has', 'heading'], 'heading', ''],
          iconRotate: ['number', ['get', 'heading'], 0],
          iconSize: 1.3,
          iconRotationAlignment: 'map',
          iconAllowOverlap: true,
          iconIgnorePlacement: true,
        },
      },
      {
        id: 'position-dot',
        type: 'circle',
        style: {
          circleRadius: 6,
          circleColor: palette.position,
          circleStrokeWidth: 2.5,
          circleStrokeColor: palette.positionRim,
        },
      },
    ],
  };
}

/** The climber's dot lies under the pins. This blank lies over them, and makes their names step aside. */
export const clearingOverlay = (position: Point | null): Overlay => ({
  id: 'clearing',
  features: collectionOf(position ? [pointFeature(position)] : []),
  icons: [{ name: 'blank', size: 12, paths: [] }],
  layers: [{ id: 'clearing', type: 'symbol', style: { iconImage: 'blank', iconAllowOverlap: true } }],
});

/** One crag, or the spot for a new one. */
export const markerOverlay = (point: Point | null, theme: Theme): Overlay => ({
  id: 'marker',
  features: collectionOf(point ? [pointFeature(point)] : []),
  icons: [markerIcon(theme)],
  layers: [
    {
      id: 'marker',
      type: 'symbol',
      style: { iconImage: 'marker', iconAllowOverlap: true, iconIgnorePlacement: true },
    },
  ],
});
