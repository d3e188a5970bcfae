import { mapKeys, omitBy, pickBy } from 'es-toolkit/object';
import { kebabCase } from 'es-toolkit/string';
import type { Overlay } from '@/services/map/port';

const PAINT =
  /^(fill|circle)-|-(color|opacity|halo-width|translate|translate-anchor)$|^line-(width|dasharray)$/;
const isPaint = (_: unknown, property: string) => PAINT.test(property);

/** Overlays are written as @rnmapbox/maps takes them. This gives the same in the style specification's terms. */
export const overlaySpec = (overlays: Overlay[]) => ({
  sources: Object.fromEntries(overlays.map(({ id, features }) => [id, { type: 'geojson', data: features }])),
  layers: overlays.flatMap((overlay) =>
    overlay.layers.map(({ id, type, style }) => {
      const properties = mapKeys({ ...style }, (_, property) => kebabCase(property));
      return {
        id,
        type,
        source: overlay.id,
        paint: pickBy(properties, isPaint),
        layout: omitBy(properties, isPaint),
      };
    }),
  ),
});
