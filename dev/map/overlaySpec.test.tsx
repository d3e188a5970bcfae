import { validate } from '@mapbox/mapbox-gl-style-spec';
import { chosenPinOverlay, pinsOverlay } from '@/components/shared/map/pinOverlays';
import {
  clearingOverlay,
  markerOverlay,
  positionOverlay,
  reachOverlay,
} from '@/components/shared/map/placeOverlays';
import { THEMES } from '@/lib/theme';
import { MAPBOX_TYPEFACES, mapboxStyle } from '@/services/map/mapbox/style';
import { overlaySpec } from './overlaySpec';

test.each(['light', 'dark'])(
  'every %s overlay passes the Mapbox validator on top of the basemap',
  (scheme) => {
    const theme = THEMES[scheme];
    const look = { theme, typefaces: MAPBOX_TYPEFACES, savedCragIds: new Set() };
    const here = { lat: 45, lon: 5 };
    const style = mapboxStyle(scheme, 'paper');
    const { sources, layers } = overlaySpec([
      reachOverlay(here, 50, theme),
      positionOverlay(here, 90, theme),
      pinsOverlay([], look),
      chosenPinOverlay(undefined, look),
      clearingOverlay(here),
      markerOverlay(here, theme),
    ]);

    expect(
      validate({ ...style, sources: { ...style.sources, ...sources }, layers: [...style.layers, ...layers] }),
    ).toEqual([]);
  },
);
