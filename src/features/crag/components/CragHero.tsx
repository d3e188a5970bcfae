import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Photo } from '@/components/shared/Photo';
import type { GuideCrag } from '@/domain/guide';

/** Below the status bar, which the picture also runs under. */
export const HERO_HEIGHT = 176;

export const useHeroHeight = () => HERO_HEIGHT + useSafeAreaInsets().top;

export function CragHero({ crag }: { crag: GuideCrag }) {
  return <Photo photoKey={crag.heroPhotoKey} seed={crag.id} style={{ height: useHeroHeight() }} />;
}
