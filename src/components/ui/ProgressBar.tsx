import { clamp } from 'es-toolkit/math';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { RADIUS, themedStyles } from '@/lib/theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  const transitionDuration = useReducedMotion() ? 0 : 400;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View
        style={[styles.bar, { width: `${percent}%`, transitionProperty: 'width', transitionDuration }]}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.line, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
