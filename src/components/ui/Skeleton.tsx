import { range } from 'es-toolkit/math';
import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { RADIUS, useTheme } from '@/lib/theme';
import { Card } from './Card';
import { Column, Row } from './Stack';

const PULSE = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function Bone({
  width = '100%',
  height = 14,
  radius = 7,
}: {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}) {
  const backgroundColor = useTheme().colors.line;
  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor }, !useReducedMotion() && PULSE]}
    />
  );
}

/** Cards with a square picture of `lead` points and two lines: the shape of most rows in the app. */
export function SkeletonRows({ count = 5, lead = 46 }: { count?: number; lead?: number }) {
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {range(count).map((row) => (
        <Card key={row}>
          <Row gap={12}>
            <Bone width={lead} height={lead} radius={RADIUS.control} />
            <Column fill>
              <Bone width={row % 2 ? '48%' : '64%'} />
              <Bone width="36%" height={11} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
