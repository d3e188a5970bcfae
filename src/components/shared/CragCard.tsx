import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit/math';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { CragDigest, RouteTally } from '@/domain/area';
import { GRADE_KINDS, type GradeKind, type GradeSystems, spanLabel } from '@/domain/grades';
import { inWords } from '@/domain/limits';
import { kindOf, kindOfAll } from '@/domain/routes';
import { countOf, formatDistance } from '@/lib/format';
import { RADIUS, themedStyles } from '@/lib/theme';
import { useGradeSystems, useIsSaved, useUnits } from '@/store/standing';
import { Card, TappableCard } from '../ui/Card';
import { InlineIcon } from '../ui/InlineIcon';
import { Txt, useIsCramped, useIsNarrow } from '../ui/Txt';
import { ConditionPills } from './ConditionPills';
import { CragPhoto } from './CragPhoto';

function gradeRange(tallies: RouteTally[], kind: GradeKind, systems: GradeSystems) {
  const indices = tallies.filter(({ type }) => kindOf(type) === kind).map(({ gradeIndex }) => gradeIndex);
  return indices.length > 0 && spanLabel([Math.min(...indices), Math.max(...indices)], systems[kind]);
}

function routeCount(tallies: RouteTally[], matching?: number) {
  const total = sumBy(tallies, ({ count }) => count);
  if (total === 0) return 'No routes yet';
  const all = countOf(total, kindOfAll(tallies));
  return matching === undefined || matching === total ? all : `${inWords(matching)} of ${all}`;
}

interface CragCardProps {
  crag: CragDigest;
  km: number;
  /** How many of its routes pass the filters. */
  matching?: number;
}

interface CragFactsProps extends CragCardProps {
  saved?: boolean;
  children: ReactNode;
}

function CragFacts({ crag, km, matching, saved, children }: CragFactsProps) {
  const styles = useStyles();
  const systems = useGradeSystems();
  const isNarrow = useIsNarrow();
  const grades = GRADE_KINDS.flatMap((kind) => gradeRange(crag.tallies, kind, systems) || []).join(', ');
  return (
    <View style={styles.facts}>
      <View style={!isNarrow && styles.topLine}>
        <Txt variant="strong" numberOfLines={isNarrow ? 3 : 2} style={!isNarrow && styles.name}>
          {crag.name}
          {saved && (
            <>
              &nbsp;
              <InlineIcon name="bookmark" size={13} color="accent" />
            </>
          )}
        </Txt>
        <Txt variant="mono" style={styles.distance}>
          {formatDistance(km, useUnits())}
        </Txt>
      </View>
      <Txt variant="small">
        {grades !== '' && (
          <>
            <Txt variant="mono" color="muted">
              {grades}
            </Txt>
            {' · '}
          </>
        )}
        {routeCount(crag.tallies, matching)}
      </Txt>
      {children}
    </View>
  );
}

/** Large text needs the card's whole width, so the picture then lies across its top. */
function useCardStyles() {
  const { card, picture, slim, stacked, banner } = useStyles();
  const isNarrow = useIsNarrow();
  return useIsCramped() ? { card: stacked, picture: banner } : { card, picture: [picture, isNarrow && slim] };
}

export const CragCard = memo(function CragCard(props: CragCardProps) {
  const { crag } = props;
  const navigation = useNavigation();
  const saved = useIsSaved({ targetType: 'crag', targetId: crag.id, cragId: crag.id });
  const { card, picture } = useCardStyles();
  return (
    <TappableCard
      testID="crag-card"
      style={card}
      onPress={() => navigation.navigate('Crag', { cragId: crag.id })}
    >
      <CragPhoto crag={crag} style={picture} />
      <CragFacts {...props} saved={saved}>
        <ConditionPills crag={crag} />
      </CragFacts>
    </TappableCard>
  );
});

/** The card's words, with blanks where its picture and its conditions will be. */
export function CragCardOutline(props: CragCardProps) {
  const { blankPills } = useStyles();
  const { card, picture } = useCardStyles();
  return (
    <Card testID="crag-outline" style={card}>
      <View style={picture} />
      <CragFacts {...props}>
        <View style={blankPills} />
      </CragFacts>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  picture: {
    width: 74,
    minHeight: 74,
    alignSelf: 'stretch',
    borderRadius: RADIUS.control,
    backgroundColor: colors.inset,
  },
  slim: { width: 56 },
  stacked: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  banner: { width: '100%', height: 74, borderRadius: RADIUS.control, backgroundColor: colors.inset },
  facts: { flex: 1, gap: 2 },
  topLine: { flexDirection: 'row', alignItems: 'flex-start', gap: 4 },
  name: { flex: 1, minWidth: 0 },
  distance: { flexShrink: 0, marginTop: 2 },
  blankPills: {
    width: '70%',
    height: 24,
    marginTop: 4,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inset,
  },
}));
