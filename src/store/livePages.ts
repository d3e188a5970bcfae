import type { Query } from 'firebase/firestore';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { answerIn, answersOf } from '@/services/answers/answers';
import type { Slot } from '@/services/answers/slots';
import { useAccount } from '@/services/context';
import { followAfterPaint } from '@/services/live';
import { type ListHead, livePages } from '@/services/livePages';

type Answer<Doc> = Partial<ListHead<Doc>> & { error?: unknown };

interface PagedList<Doc> {
  queryFor(id: string): Query<Doc>;
  pageSize: number;
  /** Where the device keeps the first page. */
  slotFor?: (id: string) => Slot<Doc[]>;
}

/** Follows the head of one list for each id. Both arguments must be memoised. A list whose id goes is dropped at once. */
export function useLivePages<Doc>(ids: readonly string[], { queryFor, pageSize, slotFor }: PagedList<Doc>) {
  const device = answersOf(useAccount());
  const kept = useStore(
    device.state,
    useShallow((known) => ids.map((id) => slotFor && answerIn(known, slotFor(id)))),
  );
  const heads = useMemo(
    () => ids.map((id) => ({ id, ...livePages(queryFor(id), pageSize) })),
    [ids, queryFor, pageSize],
  );
  const [attempt, setAttempt] = useState(0);
  const [answers, setAnswers] = useState<ReadonlyMap<string, Answer<Doc>>>(new Map());

  useEffect(() => {
    const stops = heads.map(({ id, source }) => {
      const note = (next: (earlier?: Answer<Doc>) => Answer<Doc>) =>
        setAnswers((known) => new Map(known).set(id, next(known.get(id))));
      return followAfterPaint(source, {
        onData({ docs, hasMore }) {
          const head = slotFor && device.note(slotFor(id), docs.slice(0, pageSize));
          note(() => ({ docs: head?.length === docs.length ? head : docs, hasMore }));
        },
        onOffline: (error) => note((earlier) => ({ ...earlier, error })),
        onRefused: (error) => note(() => ({ error })),
      });
    });
    return () => stops.forEach((stop) => stop());
  }, [device, heads, slotFor, pageSize, attempt]);

  // Steady, so that an answer which only confirms the device's page redraws no row.
  const lists = useShallow(() => ids.map((id, at) => answers.get(id)?.docs ?? kept[at]))(null);
  const goOn = useShallow(() =>
    ids.map((id, at) => answers.get(id)?.hasMore ?? kept[at]?.length === pageSize),
  )(null);

  /** `undefined` until every list has answered. */
  const pages = useMemo(() => {
    const answered = lists.flatMap((docs, at) => (docs ? { docs, hasMore: Boolean(goOn[at]) } : []));
    return answered.length === lists.length ? answered : undefined;
  }, [lists, goOn]);

  return {
    pages,
    error: ids.map((id) => answers.get(id)?.error).find(Boolean),
    retry: () => setAttempt(attempt + 1),
    showMore: () => pages && heads.forEach(({ showMore }) => showMore()),
  };
}
