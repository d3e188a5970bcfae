import { Column, Row } from '@/components/ui/Stack';
import { Txt, useTextScale } from '@/components/ui/Txt';
import { wantsKind } from '@/domain/filters';
import { type GradeKind, gradeSteps, labelAt, spanAt, spanLabel, TOP_GRADE_INDEX } from '@/domain/grades';
import { useGradeSystems } from '@/store/standing';
import { useFilters } from '../useFilters';
import { StopSlider } from './StopSlider';

const END_NAME_WIDTH = 40;

export function GradeSpanPicker({ kind }: { kind: GradeKind }) {
  const [filters, change] = useFilters();
  const system = useGradeSystems()[kind];
  const nameWidth = END_NAME_WIDTH * useTextScale();
  const span = filters.grades[kind];
  const [low, high] = span ?? [0, TOP_GRADE_INDEX];

  function choose(easiest: number, hardest: number) {
    const chosen = [spanAt(easiest, system)[0], spanAt(hardest, system)[1]] as const;
    const isEverything = chosen[0] === 0 && chosen[1] === TOP_GRADE_INDEX;
    change({ grades: { ...filters.grades, [kind]: isEverything ? null : chosen } });
  }

  const ends = [
    { name: 'From', value: low, fillAbove: true, onChange: (to: number) => choose(to, Math.max(to, high)) },
    { name: 'Up to', value: high, onChange: (to: number) => choose(Math.min(low, to), to) },
  ];
  return (
    <Column gap={0}>
      <Row wrap gap={0} justify="space-between">
        <Txt variant="label">{kind} grades</Txt>
        <Txt variant="mono" color={span ? 'accent' : 'muted'}>
          {span ? spanLabel(span, system) : wantsKind(filters, kind) ? 'Any' : 'Left out'}
        </Txt>
      </Row>
      {ends.map(({ name, ...end }) => (
        <Row key={name}>
          <Txt variant="small" aria-hidden style={{ minWidth: nameWidth }}>
            {name}
          </Txt>
          <StopSlider
            {...end}
            label={`${name} ${kind} grade`}
            stops={gradeSteps(system)}
            spokenValue={labelAt(end.value, system)}
          />
        </Row>
      ))}
    </Column>
  );
}
