import { useEffect, useState } from 'react';
import { useServices } from '@/services/context';

/** A compass trembles by a degree or two, and each change draws the map again. */
const STEP_DEGREES = 5;

export function useHeading(enabled: boolean): number | null {
  const { locator } = useServices();
  const [heading, setHeading] = useState<number | null>(null);
  useEffect(() => {
    if (enabled)
      return locator.watchHeading((degrees) => setHeading(Math.round(degrees / STEP_DEGREES) * STEP_DEGREES));
  }, [locator, enabled]);
  return heading;
}
