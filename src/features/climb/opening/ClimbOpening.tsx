import { useEffect } from 'react';
import { afterFrame } from '@/lib/afterFrame';
import { ClimbOutline } from './ClimbOutline';
import { useOpeningCrags } from './useOpeningCrags';

interface ClimbOpeningProps {
  onShown(): void;
  /** Its cards have had their frame, or it has none. */
  onDone(): void;
}

/** Climb's first cards, from the device, for the moment that a launch takes to build the rest of the app. */
export function ClimbOpening({ onShown, onDone }: ClimbOpeningProps) {
  const crags = useOpeningCrags();
  const hasCards = crags && crags.matches.length > 0;
  useEffect(() => {
    if (hasCards === false) onDone();
    if (!hasCards) return;
    onShown();
    void afterFrame().then(onDone);
  }, [hasCards, onShown, onDone]);
  return hasCards && <ClimbOutline {...crags} />;
}
