import { uniqBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { NameResults } from '@/components/shared/NameResults';
import { useKnownCrags } from '@/components/shared/useKnownCrags';
import { LIMITS } from '@/domain/limits';
import { indexByName } from '@/domain/search';
import { useSettled } from '@/lib/useSettled';
import { useServerSearch } from '@/store/nameSearch';
import { useCrewsAt, useCrewsNamed } from '../api';
import { CrewRow } from './CrewRow';

/** The crews whose own name or whose home crag's matches. With no text, those of the nearest crags. */
export function CrewResults({ text, empty }: { text: string; empty: ReactNode }) {
  const named = useCrewsNamed(text);
  const farCrags = useServerSearch('crags', text);
  const settledText = useSettled(text);
  const cragIds = useKnownCrags(settledText, LIMITS.idsPerQuery).map(({ id }) => id);
  const local = useCrewsAt(cragIds);
  const crews = [
    ...indexByName(named.found ?? [])(text),
    ...(local.data ?? []).filter(({ cragId }) => cragId && cragIds.includes(cragId)),
  ];
  const search = {
    searching: named.searching || farCrags.searching || local.isFetching || settledText !== text,
    error: named.error ?? farCrags.error ?? local.error,
    refetch: () => [named, farCrags, local].forEach(({ refetch }) => void refetch()),
  };
  return (
    <NameResults
      search={search}
      heading={text.trim() ? 'Matching crews' : 'Crews at crags near you'}
      empty={empty}
    >
      {uniqBy(crews, ({ id }) => id).map((crew) => (
        <CrewRow key={crew.id} crew={crew} />
      ))}
    </NameResults>
  );
}
