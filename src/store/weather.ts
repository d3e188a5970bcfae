import { useQuery } from '@tanstack/react-query';
import { type Forecast, forecastSchema } from '@/domain/weather';
import { batched } from '@/services/batched';
import { useAccount } from '@/services/context';

const ASK_AGAIN_MS = 10 * 60_000;

const loadForecast = batched(
  async (server, cragIds) => new Map(Object.entries(await server.call('getWeather', { cragIds }))),
);

/** The server's forecast, or else the last one on this device: `undefined` while it loads, `null` without any. */
export function useForecast(cragId: string): Forecast | null | undefined {
  const { server, shelf, keys } = useAccount();
  const key = keys.weather + cragId;
  const stored = useQuery({
    queryKey: ['stored weather', cragId],
    queryFn: () => shelf.read([key], forecastSchema),
    staleTime: Infinity,
  });
  const fetched = useQuery({
    queryKey: ['weather', cragId],
    async queryFn() {
      const forecast = await loadForecast(server, cragId);
      if (forecast) await shelf.cache({ [key]: forecast });
      return forecast;
    },
    staleTime: ASK_AGAIN_MS,
    refetchInterval: ASK_AGAIN_MS,
  });
  return fetched.data ?? stored.data?.[0] ?? (fetched.isFetched && stored.isFetched ? null : undefined);
}
