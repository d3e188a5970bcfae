import { View } from 'react-native';
import { PageName } from '@/components/ui/PageName';
import { Column, Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { BOULDER_SYSTEMS, ROUTE_SYSTEMS, showGrade } from '@/domain/grades';
import type { GuideCrag } from '@/domain/guide';
import { kindOf, type RouteFacts, TYPE_NAMES } from '@/domain/routes';
import { joinFacts } from '@/lib/format';
import { SPACE, themedStyles, useTheme } from '@/lib/theme';
import { useGradeLabel, useGradeSystems } from '@/store/standing';
import { CragHero } from './CragHero';

/** The grade in the system that the viewer does not use, for comparing notes with visitors. */
function useOtherGrade({ gradeIndex, gradeLabel, type }: RouteFacts) {
  const mine = useGradeSystems();
  return showGrade({ index: gradeIndex, label: gradeLabel }, kindOf(type), {
    route: ROUTE_SYSTEMS.find((system) => system !== mine.route) ?? mine.route,
    boulder: BOULDER_SYSTEMS.find((system) => system !== mine.boulder) ?? mine.boulder,
  });
}

export function RouteHeading({ crag, route }: { crag: GuideCrag; route: RouteFacts }) {
  const styles = useStyles();
  const { colors, gradeTint } = useTheme();
  const tint = gradeTint(route.gradeIndex);
  const grade = useGradeLabel(route);
  const otherGrade = useOtherGrade(route);
  return (
    <>
      <CragHero crag={crag} />
      <Column gap={4} style={styles.words}>
        <View style={[styles.medallion, { backgroundColor: tint.fill }]}>
          <Txt variant="figure" style={{ color: tint.text }}>
            {grade}
          </Txt>
        </View>
        <PageName name={route.name} />
        <Row gap={6} align="baseline">
          <View style={[styles.dot, { backgroundColor: colors[route.type] }]} />
          <Txt color="muted" numberOfLines={3} style={styles.facts}>
            {joinFacts(TYPE_NAMES[route.type], route.pitches > 1 && 'Multi-pitch', otherGrade, crag.name)}
          </Txt>
        </Row>
      </Column>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  words: { paddingHorizontal: SPACE.gutter },
  medallion: {
    alignSelf: 'flex-start',
    minWidth: 78,
    minHeight: 70,
    marginTop: -42,
    marginLeft: -4,
    paddingHorizontal: 12,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
    borderWidth: 4,
    borderColor: colors.page,
  },
  dot: { width: 9, height: 9, borderRadius: 5 },
  facts: { flex: 1 },
}));
