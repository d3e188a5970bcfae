import type { LayerSpecification } from '@mapbox/mapbox-gl-style-spec';
import { attempt } from 'es-toolkit/util';
import type { Map as MapLibre, StyleSpecification } from 'maplibre-gl';
import { MAP_PALETTES, type MapPalette } from '@/lib/mapTheme';
import { pointAt, positionOf } from '@/services/map/geometry';
import { type CameraPose, type SurfaceProps, ZOOM_RANGE } from '@/services/map/port';
import { basemapLayers } from '@/services/map/style';
import { from, RELIEF_SOURCE, VECTOR_SOURCE } from '@/services/map/style/expressions';
import { groundLayers } from '@/services/map/style/ground';
import { portsFrom } from '../ports';
import { overlaySpec } from './overlaySpec';
import { ThriftyMap } from './ThriftyMap';
import { RELIEF_TILES, VECTOR_MAX_ZOOM } from './tiles/coverage';
import { PAGE_TYPEFACES } from './typefaces';

/** Mapbox draws seas on a background of land. The atlas here has land to draw on a sea. */
const coastLayers = ({ water, land }: MapPalette): LayerSpecification[] => [
  { id: 'sea', type: 'fill', ...from('sea'), paint: { 'fill-color': water } },
  { id: 'shore', type: 'fill', ...from('shore'), paint: { 'fill-color': land } },
];

function styleOf({ scheme, overlays }: SurfaceProps) {
  const tiles = `http://${location.hostname}:${portsFrom(Number(location.port)).desk}/map`;
  const { sources, layers } = overlaySpec(overlays);
  const palette = MAP_PALETTES[scheme];
  const ground = [...coastLayers(palette), ...groundLayers(palette)];
  // Mapbox and MapLibre each have their own types for the specification that they share.
  return {
    version: 8,
    sources: {
      [VECTOR_SOURCE]: { type: 'vector', tiles: [`${tiles}/{z}/{x}/{y}.mvt`], maxzoom: VECTOR_MAX_ZOOM },
      [RELIEF_SOURCE]: { type: 'raster-dem', tiles: [`${tiles}/{z}/{x}/{y}.png`], ...RELIEF_TILES },
      ...sources,
    },
    layers: [...basemapLayers(palette, PAGE_TYPEFACES, ground), ...layers],
  } as StyleSpecification;
}

export const cameraAt = ({ centre, ...angles }: CameraPose) => ({ center: positionOf(centre), ...angles });

export const poseOf = (map: MapLibre): CameraPose => ({
  centre: pointAt(map.getCenter().toArray()),
  zoom: map.getZoom(),
  bearing: map.getBearing(),
  pitch: map.getPitch(),
});

/** Gives `null` in a browser without WebGL. */
export const createMap = (container: HTMLElement, props: SurfaceProps) =>
  attempt(
    () =>
      new ThriftyMap({
        container,
        style: styleOf(props),
        ...cameraAt(props.initialPose),
        minZoom: ZOOM_RANGE.min,
        maxZoom: ZOOM_RANGE.max,
        maxPitch: 0,
        interactive: props.interactive,
        attributionControl: false,
        // A fade draws the whole map for many frames, which is slow without a graphics card.
        fadeDuration: 0,
      }),
  )[1];
