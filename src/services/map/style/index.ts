import type { LayerSpecification } from '@mapbox/mapbox-gl-style-spec';
import type { MapPalette } from '@/lib/mapTheme';
import type { Typefaces } from '../port';
import { groundLayers } from './ground';
import { labelLayers } from './labels';
import { wayLayers } from './ways';

/** The basemap, for any tiles in the schema of Mapbox Streets v8 and Mapbox Terrain v2. */
export const basemapLayers = (
  palette: MapPalette,
  typefaces: Typefaces,
  ground = groundLayers(palette),
): LayerSpecification[] => [
  { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
  ...ground,
  ...wayLayers(palette),
  ...labelLayers(palette, typefaces),
];
