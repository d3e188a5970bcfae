import { useEffect, useEffectEvent } from 'react';
import { useServices } from './context';

/** Takes over Android's Back button while `enabled`. */
export function useHardwareBack(onBack: () => void, enabled = true) {
  const { interceptBack } = useServices();
  const handle = useEffectEvent(onBack);
  useEffect(() => (enabled ? interceptBack(() => handle()) : undefined), [interceptBack, enabled]);
}
