import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { answersOf } from '@/services/answers/answers';
import { useLastAnswer } from '@/services/answers/hooks';
import { useAccount } from '@/services/context';
import { SILENCE } from '@/services/failure';
import { followAfterPaint, type KeptSource } from '@/services/live';

interface Latest<Value> {
  source: KeptSource<Value> | null;
  data?: Value;
  error?: unknown;
}

/** Follows a memoised live source. `data` is the last thing that the server said, and `error` is set while it is silent. */
export function useLive<Value>(source: KeptSource<Value> | null) {
  const account = useAccount();
  const kept = useLastAnswer(source?.slot);
  const [latest, setLatest] = useState<Latest<Value>>({ source });
  // On a hanging launch Firestore's listeners say nothing at all for a minute.
  const offline = useStore(account.connection.state, (connection) => connection.offline);
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    if (!source) return undefined;
    return followAfterPaint(source, {
      onData: (data) =>
        setLatest({ source, data: source.slot ? answersOf(account).note(source.slot, data) : data }),
      onOffline: (error) => setLatest((known) => ({ ...(known.source === source && known), source, error })),
      onRefused: (error) => setLatest({ source, error }),
    });
  }, [account, source, attempt]);
  const { data, error } = latest.source === source ? latest : { data: undefined, error: undefined };
  return {
    data: data === undefined ? kept : data,
    error: error ?? (source && offline ? SILENCE : undefined),
    retry: () => setAttempt(attempt + 1),
  };
}
