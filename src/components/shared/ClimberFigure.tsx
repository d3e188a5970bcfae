import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { useClimber } from '@/store/climbers';
import { Climber } from '../art/climber';
import { AT_REST, type Pose } from '../art/climber/poses';

const STANCES = {
  resting: AT_REST,
  proud: { ...AT_REST, arms: ['onHip', 'onHip'], headTilt: -3 },
  waving: { ...AT_REST, arms: ['loose', 'raised'], face: 'joy', headTilt: 4 },
  cheering: { ...AT_REST, arms: ['raised', 'raised'], face: 'joy' },
} satisfies Record<string, Pose>;

/** Shoulder to shoulder: arms reach beyond it. */
const WIDTH_SHARE = 0.42;

interface ClimberFigureProps {
  userId: string;
  height: number;
  stance: keyof typeof STANCES;
}

/** Anyone's character from head to toe, holding still. Decoration, like an avatar. */
export const ClimberFigure = memo(function ClimberFigure({ userId, height, stance }: ClimberFigureProps) {
  // A figure is hundreds of shapes, so the rest of its screen is painted first.
  const climber = useDeferredValue(useClimber(userId), null);
  return (
    <View aria-hidden style={{ height, width: height * WIDTH_SHARE, alignItems: 'center' }}>
      {climber && (
        <Climber
          look={climber.look}
          equipped={climber.equipped}
          height={height}
          pose={STANCES[stance]}
          breathing={false}
        />
      )}
    </View>
  );
});
