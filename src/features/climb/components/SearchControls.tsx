import { useState } from 'react';
import { Chip, ChipLine } from '@/components/ui/Chip';
import { SearchField } from '@/components/ui/Field';
import { Segments } from '@/components/ui/Segments';
import { type Filters, wantsKind } from '@/domain/filters';
import { GRADE_KINDS, type GradeSystems, spanLabel } from '@/domain/grades';
import { TYPE_NAMES } from '@/domain/routes';
import { formatRadius, joinFacts } from '@/lib/format';
import { useGradeSystems, useUnits } from '@/store/standing';
import { useFilters } from '../useFilters';
import type { Finder } from '../useFinder';
import { FilterSheet } from './FilterSheet';

export function ViewSegments() {
  const [filters, change] = useFilters();
  return (
    <Segments
      label="Show"
      options={{ crags: 'Crags', routes: 'Routes' }}
      value={filters.view}
      onChange={(view) => change({ view })}
    />
  );
}

export function SearchBox({ finder, onFocus }: { finder: Finder; onFocus?: () => void }) {
  const example = useGradeSystems().route === 'yds' ? '5.10a' : '7a';
  return (
    <SearchField
      label="Search by name or grade"
      placeholder="Name or grade"
      roomyPlaceholder={`A name, or a grade like ${example}`}
      value={finder.text}
      onChangeText={finder.setText}
      onFocus={onFocus}
    />
  );
}

const gradesLabel = (filters: Filters, systems: GradeSystems) =>
  joinFacts(
    ...GRADE_KINDS.map((kind) => {
      const span = filters.grades[kind];
      return span && wantsKind(filters, kind) && spanLabel(span, systems[kind]);
    }),
  );

export function FilterChips({ finder }: { finder: Finder }) {
  const { reading, switchReading, setText } = finder;
  const [filters, change] = useFilters();
  const [filtering, setFiltering] = useState(false);
  const grades = gradesLabel(filters, useGradeSystems());
  const types = filters.types.map((type) => TYPE_NAMES[type]).join(', ');
  const radius = formatRadius(filters.maxKm, useUnits());
  const open = () => setFiltering(true);
  return (
    <>
      <ChipLine>
        {reading && (
          <Chip
            selected
            icon={switchReading ? 'swap-horizontal' : 'close'}
            label={`${reading.label} ${reading.kind}s`}
            onPress={switchReading ?? (() => setText(''))}
          />
        )}
        <Chip label={types || 'All types'} selected={types !== ''} onPress={open} />
        {!reading && <Chip label={grades || 'Any grade'} selected={grades !== ''} onPress={open} />}
        <Chip label={radius} selected onPress={open} />
        <Chip
          label="Saved"
          selected={filters.savedOnly}
          onPress={() => change({ savedOnly: !filters.savedOnly })}
        />
        <Chip
          label="Not climbed yet"
          selected={filters.unclimbedOnly}
          onPress={() => change({ unclimbedOnly: !filters.unclimbedOnly })}
        />
      </ChipLine>
      {filtering && <FilterSheet finder={finder} onClose={() => setFiltering(false)} />}
    </>
  );
}
