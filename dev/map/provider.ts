import { deferredSurface } from '@/services/map/deferredSurface';
import type { MapProvider } from '@/services/map/port';
import { PAGE_TYPEFACES } from './typefaces';

export const mapLibreProvider: MapProvider = {
  Surface: deferredSurface(async () => (await import('./MapLibreSurface')).MapLibreSurface),
  typefaces: PAGE_TYPEFACES,
  basemaps: ['paper'],
};
