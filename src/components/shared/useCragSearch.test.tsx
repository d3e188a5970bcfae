import { renderHook } from '@testing-library/react-native';
import { useCatalogue, useCragsAround } from '@/store/catalogue';
import { useCragSearch } from './useCragSearch';
import { useOrigin } from './useOrigin';

jest.mock('@/store/catalogue', () => ({ useCatalogue: jest.fn(), useCragsAround: jest.fn() }));
jest.mock('@/store/nameSearch', () => ({
  ...jest.requireActual('@/store/nameSearch'),
  useServerSearch: () => ({ searching: false }),
}));
jest.mock('firebase/firestore', () => ({}));
jest.mock('firebase/functions', () => ({}));
jest.mock('./useOrigin', () => ({ useOrigin: jest.fn() }));

test('the crags nearby follow a late fix and a journey, but keep their order on a walk', () => {
  const latitudes = { South: 45, North: 45.004, Abroad: 48 };
  const crags = Object.entries(latitudes).map(([name, lat]) => ({ id: name, name, lat, lon: 5 }));
  useCragsAround.mockReturnValue({ crags });
  useCatalogue.mockReturnValue(new Map());
  useOrigin.mockReturnValue({ origin: null });
  const { result, rerender } = renderHook(() => useCragSearch('', 10));

  function namesSeenFrom(lat) {
    useOrigin.mockReturnValue({ origin: { lat, lon: 5 } });
    rerender();
    return result.current.crags.map(({ name }) => name);
  }
  expect([45, 45.004, 48].map(namesSeenFrom)).toEqual([['South', 'North'], ['South', 'North'], ['Abroad']]);
});

test.each([
  ['are loading', { complete: false, error: null }, { searching: true, error: undefined }],
  ['are out of reach', { complete: false, error: 'offline' }, { searching: false, error: 'offline' }],
  [
    'are stored, though not refreshed',
    { complete: true, error: 'offline' },
    { searching: false, error: undefined },
  ],
])('with no crags to show while the areas %s', (_, areas, progress) => {
  useCragsAround.mockReturnValue({ crags: [], ...areas });
  useCatalogue.mockReturnValue(new Map());
  useOrigin.mockReturnValue({ origin: { lat: 45, lon: 5 } });
  expect(renderHook(() => useCragSearch('', 10)).result.current).toMatchObject(progress);
});
