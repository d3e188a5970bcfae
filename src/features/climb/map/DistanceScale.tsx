import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { MapCamera } from '@/components/shared/map/camera';
import { metresPerPoint } from '@/components/shared/map/framing';
import { Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { RADIUS, themedStyles } from '@/lib/theme';
import { useUnits } from '@/store/standing';
import { roundDistanceWithin } from './scale';

const WIDEST_BAR = 72;

export function DistanceScale({ camera }: { camera: MapCamera }) {
  const styles = useStyles();
  const units = useUnits();
  const { label, width } = useStore(
    camera.store,
    useShallow(({ pose }) => {
      const distance = roundDistanceWithin(metresPerPoint(pose) * WIDEST_BAR, units);
      return { label: distance.label, width: Math.round(distance.metres / metresPerPoint(pose)) };
    }),
  );
  return (
    <Row accessible role="img" aria-label={`Scale: ${label}`} gap={6} style={styles.plate}>
      <View style={[styles.bar, { width }]} />
      <Txt variant="mono" style={styles.label}>
        {label}
      </Txt>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  plate: {
    paddingHorizontal: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
    opacity: 0.88,
    pointerEvents: 'none',
  },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.text },
  label: { fontSize: 11 },
}));
