import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CragCardOutline } from '@/components/shared/CragCard';
import { routesIn } from '@/domain/finding';
import { afterFrame } from '@/lib/afterFrame';
import { SPACE, TARGET } from '@/lib/theme';
import { AtCragOutline } from '../components/AtCragCard';
import { useAreaRecall, useOpeningCrags } from './useOpeningCrags';

const HEIGHT_ABOVE_CARDS = 260;
const LEAST_CARD_HEIGHT = 106;

interface OpeningCardsProps {
  onShown(): void;
  /** Its cards have had their frame, or it has none. */
  onDone(): void;
}

/** Climb's first cards, from the device, for the moment that a launch takes to build the rest of the app. */
export function OpeningCards({ onShown, onDone }: OpeningCardsProps) {
  const fitting = Math.floor((useWindowDimensions().height - HEIGHT_ABOVE_CARDS) / LEAST_CARD_HEIGHT);
  const crags = useOpeningCrags(fitting);
  const recallAreas = useAreaRecall();
  const hasCards = crags && crags.matches.length > 0;
  useEffect(() => {
    if (hasCards === false) onDone();
    if (!hasCards) return;
    onShown();
    // With the areas in memory, the navigator's first frame has its cards too.
    void afterFrame().then(recallAreas).then(onDone);
  }, [hasCards, recallAreas, onShown, onDone]);

  if (!hasCards) return null;
  const { here, matches } = crags;
  return (
    <>
      {here && <AtCragOutline name={here.name} />}
      <View style={{ marginTop: TARGET, gap: SPACE.cardGap }}>
        {matches.slice(0, fitting - (here ? 1 : 0)).map(({ crag, km, byType }) => (
          <CragCardOutline key={crag.id} crag={crag} km={km} matching={routesIn(byType)} />
        ))}
      </View>
    </>
  );
}
