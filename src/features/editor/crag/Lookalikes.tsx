import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Stack';
import { typedPositionSchema } from '@/domain/coordinates';
import { LOOKALIKE_KM, lookalikesOf } from '@/domain/lookalikes';
import { formatDistance } from '@/lib/format';
import { useCragsAround } from '@/store/catalogue';
import { useUnits } from '@/store/standing';
import type { CragForm } from './useCragForm';

const MOST_OFFERED = 3;

/** The crags nearby that the one in the form may be a second copy of. */
export function Lookalikes({ form, onOpen }: Pick<CragForm, 'form'> & { onOpen(cragId: string): void }) {
  const units = useUnits();
  const [name, typed] = useWatch({ control: form.control, name: ['name', 'position'] });
  const position = useMemo(() => typedPositionSchema.safeParse(typed).data ?? null, [typed]);
  const { crags } = useCragsAround(position, LOOKALIKE_KM);
  const found = position ? lookalikesOf(name, position, crags) : [];
  if (found.length === 0) return null;
  return (
    <Column>
      {found.slice(0, MOST_OFFERED).map(({ crag, km }) => (
        <Banner
          key={crag.id}
          tone="accent"
          icon="location"
          title={crag.name}
          message={`Already listed, ${formatDistance(km, units)} from this position`}
          action={{ label: 'Open', onPress: () => onOpen(crag.id) }}
        />
      ))}
    </Column>
  );
}
