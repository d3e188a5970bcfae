import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/lib/theme';
import { SceneDrawing } from './Drawing';
import { campScene, festivalScene } from './scenery/gatherings';

const SCENES = { crew: campScene, challenge: festivalScene };

/** The cover of a crew or a challenge, drawn from its id. It lies behind the rest of its parent. */
export const GatheringScenery = memo(function GatheringScenery({
  of,
  seed,
}: {
  of: keyof typeof SCENES;
  seed: string;
}) {
  const scene = SCENES[of](seed, useTheme().scheme === 'dark');
  return <SceneDrawing scene={scene} style={StyleSheet.absoluteFill} />;
});
