import type { LayerSpecification } from '@mapbox/mapbox-gl-style-spec';
import type { MapPalette } from '@/lib/mapTheme';
import { byZoom, from, ofClass, oneOf, RELIEF_SOURCE } from './expressions';

export const IS_INDEX_CONTOUR = oneOf('index', [5, 10]);

/** What a satellite photograph replaces: cover, relief and water. */
export const groundLayers = (palette: MapPalette): LayerSpecification[] => [
  {
    id: 'land-cover',
    type: 'fill',
    ...from('landcover'),
    maxzoom: 12,
    filter: ofClass('wood', 'scrub', 'snow'),
    paint: {
      'fill-color': ['match', ['get', 'class'], 'wood', palette.wood, 'snow', palette.ice, palette.meadow],
      'fill-opacity': byZoom({ 9: 0.45, 12: 0 }),
      'fill-antialias': false,
    },
  },
  {
    id: 'land-use',
    type: 'fill',
    ...from('landuse'),
    filter: ofClass('wood', 'scrub', 'grass', 'rock', 'glacier', 'residential', 'parking'),
    paint: {
      'fill-color': [
        'match',
        ['get', 'class'],
        ...['wood', palette.wood],
        ...[['scrub', 'grass'], palette.meadow],
        ...['rock', palette.rock],
        ...['glacier', palette.ice],
        palette.settlement,
      ],
      'fill-opacity': byZoom({ 7: 0.35, 12: 0.7 }),
    },
  },
  {
    id: 'hillshade',
    type: 'hillshade',
    source: RELIEF_SOURCE,
    paint: {
      'hillshade-shadow-color': palette.shade,
      'hillshade-accent-color': palette.shade,
      'hillshade-highlight-color': palette.sunlight,
      'hillshade-illumination-anchor': 'map',
      'hillshade-illumination-direction': 315,
      'hillshade-exaggeration': byZoom({ 12: 0.3, 17: 0.15 }),
    },
  },
  {
    id: 'contours',
    type: 'line',
    ...from('contour'),
    minzoom: 10,
    filter: ['!=', ['get', 'index'], -1],
    paint: {
      'line-color': palette.contour,
      'line-width': ['case', IS_INDEX_CONTOUR, 1, 0.6],
      'line-opacity': byZoom({ 10: 0.14, 13: ['case', IS_INDEX_CONTOUR, 0.42, 0.28] }),
    },
  },
  {
    id: 'waterways',
    type: 'line',
    ...from('waterway'),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': palette.water,
      'line-width': byZoom({
        7: ['case', ofClass('river', 'canal'), 1, 0],
        12: ['case', ofClass('river', 'canal'), 4, 1.2],
        17: ['case', ofClass('river', 'canal'), 12, 3],
      }),
    },
  },
  { id: 'water', type: 'fill', ...from('water'), paint: { 'fill-color': palette.water } },
];
