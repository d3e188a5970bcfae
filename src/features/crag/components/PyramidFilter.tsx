import { sumBy } from 'es-toolkit/math';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Segments } from '@/components/ui/Segments';
import { Column, Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import type { RouteTally } from '@/domain/area';
import { type CountedBand, cragPyramid } from '@/domain/cragPyramid';
import { GRADE_KIND_NAMES, type GradeKind } from '@/domain/grades';
import { kindOf } from '@/domain/routes';
import { countOf } from '@/lib/format';
import { useGradeSystems } from '@/store/standing';
import { describeBand } from '../words';
import { PyramidBar } from './PyramidBar';

interface PyramidFilterProps {
  tallies: RouteTally[];
  chosen?: CountedBand;
  onChoose(band?: CountedBand): void;
}

/** A bar filters the rows to its tier, and then offers that tier's single grades. */
export function PyramidFilter({ tallies, chosen, onChoose }: PyramidFilterProps) {
  const systems = useGradeSystems();
  const [wanted, setWanted] = useState<GradeKind>();
  const totalOf = (of: GradeKind) => sumBy(tallies, ({ type, count }) => (kindOf(type) === of ? count : 0));
  const hasBoth = totalOf('route') > 0 && totalOf('boulder') > 0;
  const commoner = totalOf('boulder') > totalOf('route') ? 'boulder' : 'route';
  const kind = hasBoth && wanted ? wanted : commoner;
  const tiers = useMemo(() => cragPyramid(tallies, kind, systems), [tallies, kind, systems]);
  const isChosen = ({ label }: CountedBand) => label === chosen?.label;
  const chosenTier = tiers.find((tier) => isChosen(tier) || tier.grades.some(isChosen));

  return (
    <Card gap={4} role="group" aria-label="Grade pyramid">
      {hasBoth && (
        <Column style={styles.kinds}>
          <Segments
            label="Grades of"
            options={GRADE_KIND_NAMES}
            value={kind}
            onChange={(next) => {
              setWanted(next);
              onChoose();
            }}
          />
        </Column>
      )}
      <Row wrap gap={0} justify="space-between">
        <Txt variant="label">{countOf(totalOf(kind), kind)} by grade</Txt>
        <Txt variant="small">Tap to filter</Txt>
      </Row>
      <Column gap={0}>
        {tiers.map((tier) => (
          <PyramidBar
            key={tier.label}
            tier={tier}
            tiers={tiers}
            selected={tier === chosenTier}
            onPress={() => onChoose(tier === chosenTier ? undefined : tier)}
          />
        ))}
      </Column>
      {chosenTier && chosenTier.grades.length > 1 && (
        <Row wrap gap={5} justify="center">
          {chosenTier.grades.map((grade) => (
            <Chip
              key={grade.label}
              label={`${grade.label} · ${grade.count}`}
              spoken={describeBand(grade)}
              selected={isChosen(grade)}
              onPress={() => onChoose(isChosen(grade) ? chosenTier : grade)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ kinds: { marginBottom: 6 } });
