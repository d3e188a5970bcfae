import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { GearPicture } from '@/components/art/climber';
import type { GearPiece } from '@/domain/gear';
import { xpAtLevel } from '@/domain/xp';
import { useTheme } from '@/lib/theme';

const SIZE = 68;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: SIZE / 2 - 2, strokeWidth: 3, fill: 'none' };
const RING_LENGTH = 2 * Math.PI * RING.r;

interface Props {
  piece: GearPiece;
  xp: number;
  faint?: boolean;
}

/** A piece on a disc or, while it is locked, inside a ring that fills as its level comes nearer. */
export const GearMedallion = memo(function GearMedallion({ piece, xp, faint }: Props) {
  const { colors, scheme } = useTheme();
  const earned = xp / xpAtLevel(piece.unlockLevel);
  const locked = earned < 1;
  return (
    <View aria-hidden style={styles.medallion}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {locked ? (
          <Circle {...RING} stroke={colors.line} />
        ) : (
          <Circle {...RING} fill={colors.accent} opacity={scheme === 'dark' ? 0.28 : 0.15} />
        )}
        {locked && earned > 0 && (
          <Circle
            {...RING}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[earned * RING_LENGTH, RING_LENGTH]}
            transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
          />
        )}
      </Svg>
      <View style={faint && styles.faint}>
        <GearPicture piece={piece} size={locked ? 48 : 60} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  medallion: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  faint: { opacity: 0.45 },
});
