import DataLoader from 'dataloader';
import { LIMITS } from '@/domain/limits';
import type { Server } from './server';

/** Long enough for a list to mount its visible rows. */
const GATHER_MS = 60;

/** Lets each row ask for its own id, while the server gets one request for all the rows on screen. */
export function batched<Value>(
  loadMany: (server: Server, ids: string[]) => Promise<ReadonlyMap<string, Value>>,
) {
  const loaders = new WeakMap<Server, DataLoader<string, Value | null>>();

  const newLoader = (server: Server) =>
    new DataLoader(
      async (ids: readonly string[]) => {
        const found = await loadMany(server, [...new Set(ids)]);
        return ids.map((id) => found.get(id) ?? null);
      },
      {
        cache: false,
        maxBatchSize: LIMITS.idsPerQuery,
        batchScheduleFn: (run) => setTimeout(run, GATHER_MS),
      },
    );

  return (server: Server, id: string): Promise<Value | null> => {
    const loader = loaders.get(server) ?? newLoader(server);
    loaders.set(server, loader);
    return loader.load(id);
  };
}
