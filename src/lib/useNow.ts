import { useEffect, useState } from 'react';

const TICK_MS = 20_000;

/** The time, moving on by itself, so that ages grow and reports expire without a reload. */
export function useNow(tickMs = TICK_MS): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const ticking = setInterval(() => setNow(Date.now()), tickMs);
    return () => clearInterval(ticking);
  }, [tickMs]);
  return now;
}
