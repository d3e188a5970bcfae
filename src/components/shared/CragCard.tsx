import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit/math';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { CragDigest, RouteTally } from '@/domain/area';
import { GRADE_KINDS, type GradeKind, type GradeSystems, spanLabel } from '@/domain/grades';
import { inWords } from '@/domain/limits';
import { kindOf, kindOfAll } from '@/domain/routes';
import { countOf, formatDistance } from '@/lib/format';
import { RADIUS } from '@/lib/theme';
import { useGradeSystems, useIsSaved, useUnits } from '@/store/standing';
import { TappableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';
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

export const CragCard = memo(function CragCard({ crag, km, matching }: CragCardProps) {
  const navigation = useNavigation();
  const systems = useGradeSystems();
  const units = useUnits();
  const saved = useIsSaved({ targetType: 'crag', targetId: crag.id, cragId: crag.id });
  const grades = GRADE_KINDS.flatMap((kind) => gradeRange(crag.tallies, kind, systems) || []).join(', ');
  return (
    <TappableCard
      testID="crag-card"
      style={styles.card}
      onPress={() => navigation.navigate('Crag', { cragId: crag.id })}
    >
      <CragPhoto crag={crag} style={styles.picture} />
      <Column fill gap={2}>
        <Row gap={4} align="flex-start">
          <Txt variant="strong" numberOfLines={2} style={styles.name}>
            {crag.name}
            {saved && (
              <>
                &nbsp;
                <Icon name="bookmark" size={13} color="accent" />
              </>
            )}
          </Txt>
          <Txt variant="mono" style={styles.distance}>
            {formatDistance(km, units)}
          </Txt>
        </Row>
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
        <ConditionPills crag={crag} />
      </Column>
    </TappableCard>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  picture: { width: 74, minHeight: 74, alignSelf: 'stretch', borderRadius: RADIUS.control },
  name: { flex: 1 },
  distance: { marginTop: 2 },
});
