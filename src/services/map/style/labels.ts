import type { ExpressionSpecification, LayerSpecification } from '@mapbox/mapbox-gl-style-spec';
import type { MapPalette } from '@/lib/mapTheme';
import type { MapIcon, Typefaces } from '../port';
import { byZoom, from, IN_WORLD_VIEW, ofClass, oneOf } from './expressions';
import { IS_INDEX_CONTOUR } from './ground';

const NAME: ExpressionSpecification = ['coalesce', ['get', 'name_en'], ['get', 'name']];

export const labelIcons = (palette: MapPalette): MapIcon[] => [
  { name: 'summit', size: 12, paths: [{ d: 'M6 1.5 11 10H1Z', fill: palette.cliff }] },
  {
    name: 'car-park',
    size: 16,
    paths: [
      { d: 'M4 0h8a4 4 0 0 1 4 4v8a4 4 0 0 1-4 4H4a4 4 0 0 1-4-4V4a4 4 0 0 1 4-4Z', fill: palette.parking },
      {
        d: 'M5.2 3.5h3.4a3 3 0 0 1 0 6H7v3H5.2ZM7 5.1v2.8h1.5a1.4 1.4 0 0 0 0-2.8Z',
        fill: palette.onParking,
      },
    ],
  },
];

/** What helps to find a crag, and no shops. Later layers win the space. */
export function labelLayers(palette: MapPalette, typefaces: Typefaces): LayerSpecification[] {
  const inked = (color: string) => ({
    'text-color': color,
    'text-halo-color': palette.halo,
    'text-halo-width': 1.2,
  });
  const alongLine = {
    'symbol-placement': 'line',
    'text-font': typefaces.regular,
    'text-field': NAME,
    'text-size': 11,
  } as const;

  return [
    {
      id: 'contour-heights',
      type: 'symbol',
      ...from('contour'),
      minzoom: 13,
      filter: IS_INDEX_CONTOUR,
      layout: {
        ...alongLine,
        'text-field': ['concat', ['get', 'ele'], ' m'],
        'text-size': 9.5,
        'text-padding': 24,
      },
      paint: inked(palette.minorLabel),
    },
    {
      id: 'way-names',
      type: 'symbol',
      ...from('road'),
      minzoom: 13,
      filter: ['has', 'name'],
      layout: alongLine,
      paint: inked(palette.minorLabel),
    },
    {
      id: 'river-names',
      type: 'symbol',
      ...from('natural_label'),
      minzoom: 11,
      filter: ofClass('river', 'stream', 'canal'),
      layout: { ...alongLine, 'text-letter-spacing': 0.08, 'symbol-spacing': 400 },
      paint: inked(palette.waterLabel),
    },
    {
      id: 'peaks',
      type: 'symbol',
      ...from('natural_label'),
      minzoom: 10,
      filter: oneOf('maki', ['mountain', 'volcano']),
      layout: {
        'icon-image': 'summit',
        'text-field': [
          'case',
          ['has', 'elevation_m'],
          ['concat', NAME, '\n', ['get', 'elevation_m'], ' m'],
          NAME,
        ],
        'text-font': typefaces.regular,
        'text-size': 10.5,
        'text-anchor': 'top',
        'text-offset': [0, 0.65],
      },
      paint: inked(palette.minorLabel),
    },
    {
      id: 'car-parks',
      type: 'symbol',
      ...from('poi_label'),
      minzoom: 12,
      filter: oneOf('maki', ['parking']),
      layout: { 'icon-image': 'car-park' },
    },
    {
      id: 'settlements',
      type: 'symbol',
      ...from('place_label'),
      filter: ['all', ofClass('settlement'), IN_WORLD_VIEW, ['<=', ['get', 'filterrank'], 3]],
      layout: {
        'text-field': NAME,
        'text-font': typefaces.medium,
        'text-size': byZoom({ 4: 11, 13: ['step', ['get', 'symbolrank'], 17, 11, 15, 14, 13] }),
        'text-padding': 10,
        'symbol-sort-key': ['get', 'symbolrank'],
      },
      paint: inked(palette.label),
    },
    {
      id: 'countries',
      type: 'symbol',
      ...from('place_label'),
      maxzoom: 7,
      filter: ['all', ofClass('country'), IN_WORLD_VIEW],
      layout: {
        'text-field': NAME,
        'text-font': typefaces.medium,
        'text-size': 11,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.14,
      },
      paint: inked(palette.minorLabel),
    },
  ];
}
