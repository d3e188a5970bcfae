import { memo, useMemo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { GradeKind } from '@/domain/grades';
import { useTheme } from '@/lib/theme';
import { useIsPainted } from '@/lib/useIsPainted';
import { SceneDrawing } from './Drawing';
import { cragScene } from './scenery/cragScene';

interface CragSceneryProps {
  /** The crag's id: each one has a landscape of its own. */
  seed: string;
  /** What is climbed there. */
  kind: GradeKind;
  style?: StyleProp<ViewStyle>;
}

/** The picture of a crag that has no photo. It fills its parent, from a thumbnail to a hero. */
export const CragScenery = memo(function CragScenery({ seed, kind, style }: CragSceneryProps) {
  const isDusk = useTheme().scheme === 'dark';
  const isPainted = useIsPainted();
  const scene = useMemo(() => isPainted && cragScene(seed, kind, isDusk), [isPainted, seed, kind, isDusk]);
  return scene && <SceneDrawing scene={scene} style={style} />;
});
