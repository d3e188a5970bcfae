import { lazy } from 'react';
import type { MapProvider } from '@/services/map/port';
import { PAGE_TYPEFACES } from './typefaces';

export const mapLibreProvider: MapProvider = {
  Surface: lazy(() => import('./MapLibreSurface')),
  typefaces: PAGE_TYPEFACES,
  basemaps: ['paper'],
};
