import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import type { MapCamera } from '@/components/shared/map/camera';
import { Tappable } from '@/components/ui/Tappable';
import { RADIUS, SHADOW, TARGET, themedStyles, useTheme } from '@/lib/theme';

export function CompassButton({ camera }: { camera: MapCamera }) {
  const { colors } = useTheme();
  const bearing = useStore(camera.store, ({ pose }) => Math.round(pose.bearing));
  return (
    <Tappable
      aria-label="Face north"
      style={useStyles().dial}
      onPress={() => camera.moveTo({ ...camera.aim(), bearing: 0 })}
    >
      <View aria-hidden style={{ transform: [{ rotate: `${-bearing}deg` }] }}>
        <Svg width={TARGET} height={TARGET} viewBox="-22 -22 44 44">
          <Path d="M0-13 5 0H-5Z" fill={colors.danger} />
          <Path d="M0 13 5 0H-5Z" fill={colors.outline} />
        </Svg>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  dial: { borderRadius: RADIUS.pill, backgroundColor: colors.card, boxShadow: SHADOW.floating },
}));
