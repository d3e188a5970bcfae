import { useMemo } from 'react';
import { type Filters, filtersSchema, FIRST_FILTERS } from '@/domain/filters';
import type { Choice } from '@/services/account/choices';
import { useChoice } from '@/store/choice';
import { useUnits } from '@/store/standing';
import { nearestRadius } from './radii';

const FILTERS: Choice<Filters> = { name: 'filters', schema: filtersSchema, initial: FIRST_FILTERS };

export function useFilters() {
  const [stored, setFilters] = useChoice(FILTERS);
  const units = useUnits();
  const filters = useMemo(() => ({ ...stored, maxKm: nearestRadius(stored.maxKm, units) }), [stored, units]);
  return [filters, (changes: Partial<Filters>) => setFilters({ ...filters, ...changes })] as const;
}
