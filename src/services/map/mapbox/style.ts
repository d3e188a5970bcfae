import type { StyleSpecification } from '@mapbox/mapbox-gl-style-spec';
import { MAP_PALETTES, type MapScheme } from '@/lib/mapTheme';
import type { Basemap, Typefaces } from '../port';
import { basemapLayers } from '../style';
import { RELIEF_SOURCE, VECTOR_SOURCE } from '../style/expressions';

/**
 * A pack can only be made for a hosted style, and serves ours only where both ask for the same things.
 * So the vector source and the font stacks below are exactly those of this one.
 */
export const PACKED_STYLE = 'mapbox://styles/mapbox/outdoors-v12';
export const VECTOR_TILESETS =
  'mapbox.mapbox-streets-v8,mapbox.mapbox-terrain-v2,mapbox.mapbox-bathymetry-v2';
export const ELEVATION_TILES = 'mapbox://mapbox.mapbox-terrain-dem-v1';

const BOLD = ['DIN Pro Bold', 'Arial Unicode MS Bold'];
export const MAPBOX_TYPEFACES: Typefaces = {
  regular: ['DIN Pro Regular', 'Arial Unicode MS Regular'],
  medium: ['DIN Pro Medium', 'Arial Unicode MS Regular'],
  bold: BOLD,
  figures: BOLD,
};

export function mapboxStyle(scheme: MapScheme, basemap: Basemap): StyleSpecification {
  const elevation = { type: 'raster-dem', url: ELEVATION_TILES, tileSize: 512, maxzoom: 14 } as const;
  const paper: StyleSpecification = {
    version: 8,
    glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
    sources: {
      [VECTOR_SOURCE]: { type: 'vector', url: `mapbox://${VECTOR_TILESETS}` },
      [RELIEF_SOURCE]: elevation,
    },
    layers: basemapLayers(MAP_PALETTES[scheme], MAPBOX_TYPEFACES),
  };

  switch (basemap) {
    case 'paper':
      return paper;
    case 'terrain':
      // Terrain that shares a source with the hillshade lowers the hillshade's resolution.
      return {
        ...paper,
        sources: { ...paper.sources, elevation },
        terrain: { source: 'elevation', exaggeration: 1.2 },
      };
    case 'satellite':
      return {
        ...paper,
        sources: {
          ...paper.sources,
          photos: { type: 'raster', url: 'mapbox://mapbox.satellite', tileSize: 256 },
        },
        // Photographs are dark whatever the theme, so they take the light lettering.
        layers: basemapLayers(MAP_PALETTES.dark, MAPBOX_TYPEFACES, [
          { id: 'photos', type: 'raster', source: 'photos' },
        ]),
      };
  }
}
