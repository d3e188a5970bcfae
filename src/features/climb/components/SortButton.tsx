import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { filtersSchema } from '@/domain/filters';
import { useFilters } from '../useFilters';

const SORTS = {
  distance: { name: 'Nearest', icon: 'navigate-outline' },
  easiest: { name: 'Easiest', icon: 'trending-down' },
  hardest: { name: 'Hardest', icon: 'trending-up' },
  stars: { name: 'Most stars', icon: 'star-outline' },
} as const;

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
        <Sheet title="Sort" onClose={() => setChoosing(false)}>
          <Column role="radiogroup" aria-label="Sort">
            {filtersSchema.shape.sort.options.map((sort) => (
              <Button
                key={sort}
                role="radio"
                aria-checked={sort === filters.sort}
                variant={sort === filters.sort ? 'solid' : 'soft'}
                icon={SORTS[sort].icon}
                label={`${SORTS[sort].name} first`}
                style={{ minHeight: 52, justifyContent: 'flex-start' }}
                onPress={() => {
                  change({ sort });
                  setChoosing(false);
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
