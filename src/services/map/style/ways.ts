import type { LayerSpecification } from '@mapbox/mapbox-gl-style-spec';
import type { MapPalette } from '@/lib/mapTheme';
import { byZoom, from, IN_WORLD_VIEW, ofClass, oneOf } from './expressions';

const MAIN_ROADS = ['motorway', 'trunk', 'primary', 'secondary'];
const LANES = [
  'tertiary',
  'street',
  'street_limited',
  'service',
  ...MAIN_ROADS.map((road) => `${road}_link`),
];

function roadLayer(id: string, color: string, edge: number): LayerSpecification {
  const isMain = ofClass(...MAIN_ROADS);
  return {
    id,
    type: 'line',
    ...from('road'),
    filter: ['all', ofClass(...MAIN_ROADS, ...LANES), ['==', ['geometry-type'], 'LineString']],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': byZoom({
        6: ['case', isMain, 0.6, 0],
        12: ['case', isMain, 3.2 + edge, 1.8 + edge],
        15: ['case', isMain, 7 + edge, 4.5 + edge],
        18: ['case', isMain, 22 + edge, 14 + edge],
      }),
    },
  };
}

/** Borders, cliffs, roads and the paths that climbers walk in on. */
export const wayLayers = (palette: MapPalette): LayerSpecification[] => [
  {
    id: 'borders',
    type: 'line',
    ...from('admin'),
    filter: ['all', ['<=', ['get', 'admin_level'], 1], ['!=', ['get', 'maritime'], 'true'], IN_WORLD_VIEW],
    paint: { 'line-color': palette.border, 'line-width': ['match', ['get', 'admin_level'], 0, 1, 0.5] },
  },
  {
    id: 'buildings',
    type: 'fill',
    ...from('building'),
    minzoom: 13,
    paint: { 'fill-color': palette.border, 'fill-opacity': 0.45 },
  },
  {
    id: 'cliffs',
    type: 'line',
    ...from('structure'),
    minzoom: 13,
    filter: ofClass('cliff'),
    paint: {
      'line-color': palette.cliff,
      'line-width': byZoom({ 13: 4, 17: 9 }),
      'line-dasharray': [0.25, 0.45],
    },
  },
  {
    id: 'footpaths',
    type: 'line',
    ...from('road'),
    minzoom: 11,
    filter: ['all', ofClass('path', 'track'), ['!', oneOf('type', ['sidewalk', 'crossing'])]],
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': palette.path,
      'line-width': byZoom({ 11: 0.9, 17: 2.4 }),
      'line-dasharray': [2.5, 1.5],
    },
  },
  roadLayer('road-edges', palette.roadEdge, 1.5),
  roadLayer('roads', palette.road, 0),
];
