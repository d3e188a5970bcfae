import { useEffect } from 'react';
import type { QrScanner } from '@/services/ports';
import { usePretendDevice } from '../device';

const viewfinders = new Set<(text: string) => void>();

/** Holds a code in front of the pretend camera, which like a real one reports it several times. */
export function showToScanner(text: string) {
  for (let frame = 0; frame < 3; frame++) viewfinders.forEach((onScan) => onScan(text));
}

export const pretendScanner: QrScanner = {
  requestPermission: async () => usePretendDevice.getState().allowCamera,
  Viewfinder: function Viewfinder({ onScan }) {
    useEffect(() => {
      viewfinders.add(onScan);
      return () => void viewfinders.delete(onScan);
    }, [onScan]);
    return (
      <div
        data-testid="viewfinder"
        style={{ position: 'absolute', inset: 0, background: 'radial-gradient(#4b5450, #181b1a)' }}
      />
    );
  },
};
