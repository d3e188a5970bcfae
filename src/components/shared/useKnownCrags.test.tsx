import { renderHook } from '@testing-library/react-native';
import { useCatalogue, useCragsAround } from '@/store/catalogue';
import { useKnownCrags } from './useKnownCrags';
import { useOrigin } from './useOrigin';

jest.mock('@/store/catalogue', () => ({ useCatalogue: jest.fn(), useCragsAround: jest.fn() }));
jest.mock('./useOrigin', () => ({ useOrigin: jest.fn() }));

test('the crags nearby follow a late fix and a journey, but keep their order on a walk', () => {
  const latitudes = { South: 45, North: 45.004, Abroad: 48 };
  const crags = Object.entries(latitudes).map(([name, lat]) => ({ id: name, name, lat, lon: 5 }));
  useCragsAround.mockReturnValue({ crags });
  useCatalogue.mockReturnValue(new Map());
  useOrigin.mockReturnValue({ origin: null });
  const { result, rerender } = renderHook(() => useKnownCrags('', 10));

  function namesSeenFrom(lat) {
    useOrigin.mockReturnValue({ origin: { lat, lon: 5 } });
    rerender();
    return result.current.map(({ name }) => name);
  }
  expect([45, 45.004, 48].map(namesSeenFrom)).toEqual([['South', 'North'], ['South', 'North'], ['Abroad']]);
});
