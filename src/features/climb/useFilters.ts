import { type Filters, filtersSchema, FIRST_FILTERS } from '@/domain/filters';
import type { Choice } from '@/services/account/choices';
import { useChoice } from '@/store/choice';

const FILTERS: Choice<Filters> = { name: 'filters', schema: filtersSchema, initial: FIRST_FILTERS };

export function useFilters() {
  const [filters, setFilters] = useChoice(FILTERS);
  return [filters, (changes: Partial<Filters>) => setFilters({ ...filters, ...changes })] as const;
}
