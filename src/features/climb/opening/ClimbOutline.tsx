import type { ReactNode } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Pinned, Txt } from '@/components/ui/Txt';
import { HEADER_HEIGHT, RADIUS, SPACE, TAB_HEIGHT, TARGET, themedStyles } from '@/lib/theme';

const CHIP_WIDTHS = [82, 92, 66, 66];

/** The shapes of Climb's controls, drawn with React Native alone. */
export function ClimbOutline({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top = 0, bottom = 0 } = initialWindowMetrics?.insets ?? {};
  return (
    <View aria-hidden testID="opening" style={[styles.page, { paddingTop: top }]}>
      <View style={styles.header}>
        <Pinned as="header">
          <Txt variant="hero">Climb</Txt>
        </Pinned>
      </View>
      <View style={styles.segments} />
      <View style={styles.search} />
      <View style={styles.chips}>
        {CHIP_WIDTHS.map((width, at) => (
          <View key={at} style={[styles.chip, { width }]} />
        ))}
      </View>
      {children}
      <View style={[styles.tabs, { height: TAB_HEIGHT + bottom }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    paddingHorizontal: SPACE.gutter,
    backgroundColor: colors.page,
  },
  header: { minHeight: HEADER_HEIGHT, paddingTop: 2, justifyContent: 'center' },
  segments: { height: TARGET, borderRadius: RADIUS.control, backgroundColor: colors.inset },
  search: {
    height: 47,
    marginTop: SPACE.cardGap,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  chips: { height: TARGET, marginTop: 4, flexDirection: 'row', alignItems: 'center', gap: 6 },
  chip: { height: 35, borderRadius: RADIUS.pill, backgroundColor: colors.card },
  tabs: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.card },
}));
