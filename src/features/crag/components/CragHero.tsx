import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CragPhoto } from '@/components/shared/CragPhoto';
import type { GuideCrag } from '@/domain/guide';

/** Below the status bar, which the picture also runs under. */
export const HERO_HEIGHT = 176;

export const useHeroHeight = () => HERO_HEIGHT + useSafeAreaInsets().top;

export function CragHero({ crag }: { crag: GuideCrag }) {
  return <CragPhoto crag={crag} style={{ height: useHeroHeight() }} />;
}
