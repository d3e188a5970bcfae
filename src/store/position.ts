import { noop } from 'es-toolkit/function';
import { withTimeout } from 'es-toolkit/promise';
import { useEffect } from 'react';
import { create } from 'zustand';
import type { Point } from '@/domain/geo';
import { Refusal } from '@/domain/refusal';
import { useServices } from '@/services/context';
import type { Locator } from '@/services/ports';

/** After this long without a fix the app asks for a place, while it goes on listening. */
const FIRST_FIX_PATIENCE_MS = 8000;

interface DevicePosition {
  position: Point | null;
  status: 'locating' | 'found' | 'denied' | 'unavailable';
  attempt: number;
}

export const useDevicePosition = create<DevicePosition>(() => ({
  position: null,
  status: 'locating',
  attempt: 0,
}));

function nextPosition(): Promise<Point> {
  let stop = noop;
  const found = new Promise<Point>((resolve) => {
    stop = useDevicePosition.subscribe(({ position }) => position && resolve(position));
  });
  return withTimeout(() => found, FIRST_FIX_PATIENCE_MS)
    .catch(() => Promise.reject(new Refusal('No position yet. Is your phone’s location on?')))
    .finally(stop);
}

/** Asks for permission again, for someone who has changed their mind. Gives the position, or refuses. */
export async function locateAgain(locator: Locator): Promise<Point> {
  if (!(await locator.requestPermission()))
    throw new Refusal('Allow location for Cragling in your phone’s settings first.');
  useDevicePosition.setState(({ attempt }) => ({ attempt: attempt + 1 }));
  return useDevicePosition.getState().position ?? nextPosition();
}

/** Keeps `useDevicePosition` up to date. Mounted once. */
export function usePositionTracking() {
  const { locator } = useServices();
  const attempt = useDevicePosition((state) => state.attempt);
  useEffect(() => {
    const { setState } = useDevicePosition;
    const tracking = locator.requestPermission().then((granted) => {
      if (!granted) return void setState({ position: null, status: 'denied' });
      const givingUp = setTimeout(() => setState({ status: 'unavailable' }), FIRST_FIX_PATIENCE_MS);
      const stopWatching = locator.watchPosition((position) => {
        clearTimeout(givingUp);
        setState({ position, status: 'found' });
      });
      return () => {
        clearTimeout(givingUp);
        stopWatching();
      };
    });
    return () => void tracking.then((stop) => stop?.());
  }, [locator, attempt]);
}
