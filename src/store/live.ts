import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/services/context';
import { SILENCE } from '@/services/failure';
import type { LiveSource } from '@/services/live';

interface Latest<Value> {
  source: LiveSource<Value> | null;
  data?: Value;
  error?: unknown;
}

/** Follows a memoised live source. `data` is the last thing that the server said, and `error` is set while it is silent. */
export function useLive<Value>(source: LiveSource<Value> | null) {
  const [latest, setLatest] = useState<Latest<Value>>({ source });
  // On a hanging launch Firestore's listeners say nothing at all for a minute.
  const offline = useStore(useAccount().connection.state, (connection) => connection.offline);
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
  return {
    data,
    error: error ?? (source && offline ? SILENCE : undefined),
    retry: () => setAttempt(attempt + 1),
  };
}
