import { useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { AtCragOutline } from '@/components/shared/AtCragCard';
import { CragCardOutline } from '@/components/shared/CragCard';
import { Pinned, Txt } from '@/components/ui/Txt';
import { routesIn } from '@/domain/finding';
import { HEADER_HEIGHT, RADIUS, SPACE, TAB_HEIGHT, TARGET, themedStyles } from '@/lib/theme';
import type { OpeningCrags } from './useOpeningCrags';

const CHIP_WIDTHS = [82, 92, 66, 66];
const HEIGHT_ABOVE_CARDS = 260;
const LEAST_CARD_HEIGHT = 106;

/** Climb with real cards and only the shapes of its controls, which is drawn with React Native alone. */
export function ClimbOutline({ matches, here }: OpeningCrags) {
  const styles = useStyles();
  const { top = 0, bottom = 0 } = initialWindowMetrics?.insets ?? {};
  const fitting = Math.ceil((useWindowDimensions().height - HEIGHT_ABOVE_CARDS) / LEAST_CARD_HEIGHT);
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
      {here && <AtCragOutline name={here.name} />}
      <View style={styles.cards}>
        {matches.slice(0, fitting - (here ? 1 : 0)).map(({ crag, km, byType }) => (
          <CragCardOutline key={crag.id} crag={crag} km={km} matching={routesIn(byType)} />
        ))}
      </View>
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
  cards: { marginTop: TARGET, gap: SPACE.cardGap },
}));
