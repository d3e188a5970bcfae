import { validate } from '@mapbox/mapbox-gl-style-spec';
import { MAP_PALETTES } from '@/lib/mapTheme';
import { labelIcons } from '../style/labels';
import { mapboxStyle } from './style';

const STYLES = ['light', 'dark'].flatMap((scheme) =>
  ['paper', 'satellite', 'terrain'].map((basemap) => [scheme, basemap]),
);

describe.each(STYLES)('the %s %s style', (scheme, basemap) => {
  const style = mapboxStyle(scheme, basemap);

  test('passes the Mapbox validator', () => {
    expect(validate(style)).toEqual([]);
  });

  test('shows the walk in', () => {
    expect(style.layers.map(({ id }) => id)).toEqual(
      expect.arrayContaining(['footpaths', 'car-parks', 'peaks', 'settlements']),
    );
  });

  test('names only icons that the surface registers', () => {
    const named = style.layers.flatMap(({ layout }) => layout?.['icon-image'] ?? []);
    expect(named).toEqual(labelIcons(MAP_PALETTES[scheme]).map(({ name }) => name));
  });
});
