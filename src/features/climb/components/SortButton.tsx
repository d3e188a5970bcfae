import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { filtersSchema } from '@/domain/filters';
import { useFilters } from '../useFilters';

const SORTS = {
  distance: { name: 'Nearest', icon: 'navigate-outline' },
  easiest: { name: 'Easiest', icon: 'trending-down' },
  hardest: { name: 'Hardest', icon: 'trending-up' },
  stars: { name: 'Most stars', icon: 'star-outline' },
} as const;

const OPTIONS = filtersSchema.shape.sort.options.map((value) => ({
  value,
  icon: SORTS[value].icon,
  label: `${SORTS[value].name} first`,
}));

export function SortButton() {
  const [filters, change] = useFilters();
  const [choosing, setChoosing] = useState(false);
  const { name } = SORTS[filters.sort];
  return (
    <>
      <Button
        variant="plain"
        icon="swap-vertical"
        label={name}
        aria-label={`Sort: ${name}`}
        onPress={() => setChoosing(true)}
        style={{ paddingHorizontal: 0, gap: 4 }}
      />
      {choosing && (
        <ChoiceSheet
          title="Sort"
          options={OPTIONS}
          value={filters.sort}
          onChange={(sort) => change({ sort })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
