import { isEqual } from 'es-toolkit/predicate';
import { useEffect } from 'react';
import { NEARBY_KM } from '@/domain/filters';
import type { Point } from '@/domain/geo';
import type { PlacedCrag } from '@/domain/nearness';
import { type Neighbourhood, neighbourhoodOf, neighbourhoodSchema } from '@/domain/neighbourhood';
import type { Choice } from '@/services/account/choices';
import { useAccount } from '@/services/context';

const NEIGHBOURHOOD: Choice<Neighbourhood | null> = {
  name: 'neighbourhood',
  schema: neighbourhoodSchema.nullable(),
  initial: null,
};

/** The list changes with each wave of guides. */
const SETTLED_AFTER_MS = 1000;

export const useNeighbourhood = () => useAccount().choice(NEIGHBOURHOOD);

/** Leaves the nearest crags for the next launch, which then need not unpack whole areas for its first cards. */
export function useNeighbourhoodUpkeep(centre: Point | null, placed: readonly PlacedCrag[]) {
  const stored = useNeighbourhood();
  useEffect(() => {
    if (!centre) return;
    const noting = setTimeout(() => {
      const value = neighbourhoodOf(centre, placed, NEARBY_KM);
      if (!isEqual(value, stored.getState().value)) stored.setState({ value });
    }, SETTLED_AFTER_MS);
    return () => clearTimeout(noting);
  }, [stored, centre, placed]);
}
