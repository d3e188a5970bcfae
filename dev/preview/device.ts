import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Point } from '@/domain/geo';
import { VALLEY_CENTRE } from '../valley/geography';
import { DEVICE_KEY } from './deviceKey';

export interface PretendDevice {
  position: Point;
  /** Off, as with location services switched off, the position is never found. */
  hasFix: boolean;
  heading: number;
  allowLocation: boolean;
  allowCamera: boolean;
  allowNotifications: boolean;
}

/** The phone that the browser pretends to be. The panel and the browser tests set it. */
export const usePretendDevice = create<PretendDevice>()(
  persist(
    (): PretendDevice => ({
      position: VALLEY_CENTRE,
      hasFix: true,
      heading: 35,
      allowLocation: true,
      allowCamera: true,
      allowNotifications: true,
    }),
    { name: DEVICE_KEY },
  ),
);
