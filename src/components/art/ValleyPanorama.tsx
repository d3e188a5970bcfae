import { memo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useTheme } from '@/lib/theme';
import { SceneDrawing } from './Drawing';
import { valleyScene } from './scenery/valleyScene';

/** The artwork that welcomes a climber. It fills its parent. */
export const ValleyPanorama = memo(function ValleyPanorama({ style }: { style?: StyleProp<ViewStyle> }) {
  return <SceneDrawing scene={valleyScene(useTheme().scheme === 'dark')} style={style} />;
});
