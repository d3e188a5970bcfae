import { uniqBy } from 'es-toolkit/array';
import { type ReactNode, useMemo } from 'react';
import { NameResults } from '@/components/shared/NameResults';
import { useCragSearch } from '@/components/shared/useCragSearch';
import { LIMITS } from '@/domain/limits';
import { indexByName } from '@/domain/search';
import { useSettled } from '@/lib/useSettled';
import { progressOfAll } from '@/store/nameSearch';
import { useCrewsAt, useCrewsNamed } from '../api';
import { CrewRow } from './CrewRow';

/** The crews whose own name or whose home crag's matches. With no text, those of the nearest crags. */
export function CrewResults({ text, empty }: { text: string; empty: ReactNode }) {
  const named = useCrewsNamed(text);
  const { crags, ...cragSearch } = useCragSearch(text, LIMITS.idsPerQuery);
  const cragIds = useMemo(() => crags.map(({ id }) => id), [crags]);
  const settledIds = useSettled(cragIds);
  const askedIds = text ? settledIds : cragIds;
  const local = useCrewsAt(askedIds);
  const crews = [
    ...indexByName(named.found ?? [])(text),
    ...(local.data ?? []).filter(({ cragId }) => cragId && cragIds.includes(cragId)),
  ];
  const search = progressOfAll(named, cragSearch, {
    searching: local.isFetching || askedIds !== cragIds,
    error: local.error,
    refetch: local.refetch,
  });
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
