import { useEffect, useState } from 'react';
import type { LiveSource } from '@/services/live';

interface Latest<Value> {
  source: LiveSource<Value> | null;
  data?: Value;
  error?: unknown;
}

/** Follows a memoised live source. `data` is the last thing that the server said, and `error` is set while it is silent. */
export function useLive<Value>(source: LiveSource<Value> | null) {
  const [latest, setLatest] = useState<Latest<Value>>({ source });
  const [attempt, setAttempt] = useState(0);
  useEffect(
    () =>
      source?.({
        onData: (data) => setLatest({ source, data }),
        onOffline: (error) =>
          setLatest((known) => ({ ...(known.source === source && known), source, error })),
        onRefused: (error) => setLatest({ source, error }),
      }),
    [source, attempt],
  );
  const { data, error } = latest.source === source ? latest : { data: undefined, error: undefined };
  return { data, error, retry: () => setAttempt(attempt + 1) };
}
