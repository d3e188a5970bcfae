import type { CircleLayerStyle, LineLayerStyle, SymbolLayerStyle } from '@rnmapbox/maps';
import type { FeatureCollection } from 'geojson';
import type { ComponentType } from 'react';
import type { Point } from '@/domain/geo';
import type { MapScheme } from '@/lib/mapTheme';

export const ZOOM_RANGE = { min: 1, max: 18 };

export interface CameraPose {
  centre: Point;
  zoom: number;
  /** Degrees clockwise from north. */
  bearing: number;
  pitch: number;
}

export interface CameraMove {
  pose: CameraPose;
  durationMs: number;
}

export type Basemap = 'paper' | 'satellite' | 'terrain';

export type Typefaces = Record<'regular' | 'medium' | 'bold' | 'figures', string[]>;

/** A square drawing that symbol layers name. A name always stands for the same drawing. */
export interface MapIcon {
  name: string;
  /** A multiple of 4, because iOS pads other sizes on two sides, which moves the centre. */
  size: number;
  paths: { d: string; fill: string; opacity?: number }[];
}

export type OverlayLayer = { id: string } & (
  | { type: 'line'; style: LineLayerStyle }
  | { type: 'circle'; style: CircleLayerStyle }
  | { type: 'symbol'; style: SymbolLayerStyle }
);

/** A source and the layers that draw it. While a surface is mounted, only `features` and `icons` change. */
export interface Overlay {
  id: string;
  features: FeatureCollection;
  layers: OverlayLayer[];
  icons: MapIcon[];
  /** A press on one of its features reports that feature's `key` property. */
  pressable?: boolean;
}

/** A surface draws and reports gestures. It is mounted afresh for another scheme or basemap. */
export interface SurfaceProps {
  scheme: MapScheme;
  basemap: Basemap;
  initialPose: CameraPose;
  /** Each new value is carried out once. */
  move: CameraMove | null;
  /** Bottom to top. */
  overlays: Overlay[];
  interactive: boolean;
  /** How much of the bottom edge is covered. The logo and attribution sit above it. */
  coveredBottom: number;
  onLoad: () => void;
  /** There will be no basemap at all. */
  onFail: () => void;
  /** Some of what is in view did not arrive. */
  onGap: () => void;
  /** The surface may have lost its layers, and asks to be mounted again. */
  onStale: () => void;
  onPoseChange: (pose: CameraPose, byGesture: boolean) => void;
  onPress?: (at: Point, keys: string[]) => void;
  onLongPress?: (at: Point) => void;
}

export interface PackProgress {
  /** From 0 to 1. */
  fraction: number;
  bytes: number;
}

export interface PackedCrag extends Point {
  id: string;
  name: string;
}

export interface StoredPack extends PackProgress {
  /** Its crag's. */
  id: string;
  /** Its crag's too. The first release stored none. */
  name?: string;
}

/** The basemap around crags, kept on the phone. */
export interface MapPacks {
  list(): Promise<StoredPack[]>;
  /** Replaces any pack of that crag, and settles when the download ends, unless it is removed first. */
  download(crag: PackedCrag, radiusKm: number, onProgress: (progress: PackProgress) => void): Promise<void>;
  remove(cragId: string): Promise<void>;
}

export interface MapProvider {
  Surface: ComponentType<SurfaceProps>;
  typefaces: Typefaces;
  basemaps: Basemap[];
  packs?: MapPacks;
}
