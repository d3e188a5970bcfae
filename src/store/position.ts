import { useEffect } from 'react';
import { create } from 'zustand';
import type { Point } from '@/domain/geo';
import { useServices } from '@/services/context';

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

/** Asks for permission again, for someone who has changed their mind. */
export const locateAgain = () => useDevicePosition.setState(({ attempt }) => ({ attempt: attempt + 1 }));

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
