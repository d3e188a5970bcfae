import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { FIRST_FILTERS, wantsKind } from '@/domain/filters';
import { GRADE_KINDS } from '@/domain/grades';
import { ROUTE_TYPES, TYPE_NAMES } from '@/domain/routes';
import { formatRadius } from '@/lib/format';
import { useUnits } from '@/store/standing';
import { matchCount } from '../matchCount';
import { RADII_KM } from '../radii';
import { useFilters } from '../useFilters';
import type { Finder } from '../useFinder';
import { GradeSpanPicker } from './GradeSpanPicker';
import { StopSlider } from './StopSlider';

export function FilterSheet({ finder, onClose }: { finder: Finder; onClose(): void }) {
  const [filters, change] = useFilters();
  const { types, view, sort, maxKm } = filters;
  const units = useUnits();
  const radius = formatRadius(maxKm, units);
  const isUnknown = finder.loading || (Boolean(finder.error) && finder.matches.length === 0);
  const footer = (
    <Row>
      <Button variant="plain" label="Reset" onPress={() => change({ ...FIRST_FILTERS, view, sort })} />
      <Column fill>
        <Button
          variant="main"
          label={isUnknown ? 'Show matches' : `Show ${matchCount(finder.matches, view)}`}
          onPress={onClose}
        />
      </Column>
    </Row>
  );
  return (
    <Sheet title="Filters" footer={footer} onClose={onClose}>
      <Column gap={2}>
        <Txt variant="label">Discipline</Txt>
        <Row wrap style={{ rowGap: 0 }}>
          {ROUTE_TYPES.map((type) => (
            <Chip
              key={type}
              label={TYPE_NAMES[type]}
              selected={types.includes(type)}
              onPress={() =>
                change({ types: ROUTE_TYPES.filter((other) => types.includes(other) !== (other === type)) })
              }
            />
          ))}
        </Row>
      </Column>
      {GRADE_KINDS.filter((kind) => wantsKind({ ...FIRST_FILTERS, types }, kind)).map((kind) => (
        <GradeSpanPicker key={kind} kind={kind} />
      ))}
      <Column gap={0}>
        <Row justify="space-between">
          <Txt variant="label">Within</Txt>
          <Txt variant="mono" color="accent">
            {radius}
          </Txt>
        </Row>
        <StopSlider
          label="Greatest distance"
          stops={RADII_KM[units]}
          value={maxKm}
          spokenValue={radius}
          onChange={(km) => change({ maxKm: km })}
        />
      </Column>
    </Sheet>
  );
}
