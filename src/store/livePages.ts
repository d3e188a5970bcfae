import type { Query } from 'firebase/firestore';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { answerIn, answersOf } from '@/services/answers/answers';
import type { Slot } from '@/services/answers/slots';
import { useAccount } from '@/services/context';
import { followAfterPaint, liveQuery } from '@/services/live';

interface Answer<Doc> {
  docs?: Doc[];
  /** The limit that `docs` were read with. */
  most?: number;
  error?: unknown;
}

interface PagedList<Doc> {
  queryFor(id: string, most: number): Query<Doc>;
  firstPage: number;
  /** Where the device keeps the first page. */
  slotFor?: (id: string) => Slot<Doc[]>;
}

/**
 * Follows the head of one list for each id. Both arguments must be memoised. `showMore` doubles the head, so
 * however far someone scrolls, they cost at most twice the reads of what they hold. A list whose id goes is
 * dropped at once.
 */
export function useLivePages<Doc>(ids: readonly string[], { queryFor, firstPage, slotFor }: PagedList<Doc>) {
  const device = answersOf(useAccount());
  const kept = useStore(
    device.state,
    useShallow((known) => ids.map((id) => slotFor && answerIn(known, slotFor(id)))),
  );
  const [most, setMost] = useState(firstPage);
  const [attempt, setAttempt] = useState(0);
  const [answers, setAnswers] = useState<ReadonlyMap<string, Answer<Doc>>>(new Map());

  useEffect(() => {
    const stops = ids.map((id) => {
      const note = (next: (earlier?: Answer<Doc>) => Answer<Doc>) =>
        setAnswers((known) => new Map(known).set(id, next(known.get(id))));
      return followAfterPaint(liveQuery(queryFor(id, most)), {
        onData(docs) {
          const head = slotFor && device.note(slotFor(id), docs.slice(0, firstPage));
          note(() => ({ docs: head?.length === docs.length ? head : docs, most }));
        },
        onOffline: (error) => note((earlier) => ({ ...earlier, error })),
        onRefused: (error) => note(() => ({ error })),
      });
    });
    return () => stops.forEach((stop) => stop());
  }, [device, ids, queryFor, slotFor, firstPage, most, attempt]);

  // Steady, so that an answer which only confirms the device's page redraws no row.
  const lists = useShallow(() => ids.map((id, at) => answers.get(id)?.docs ?? kept[at]))(null);
  const limits = useShallow(() => ids.map((id) => answers.get(id)?.most ?? firstPage))(null);

  /** `undefined` until every list has answered. */
  const pages = useMemo(() => {
    const answered = lists.flatMap((docs, at) => (docs ? { docs, hasMore: docs.length === limits[at] } : []));
    return answered.length === lists.length ? answered : undefined;
  }, [lists, limits]);

  return {
    pages,
    error: ids.map((id) => answers.get(id)?.error).find(Boolean),
    retry: () => setAttempt(attempt + 1),
    showMore() {
      if (pages?.some(({ docs }) => docs.length === most)) setMost(most * 2);
    },
  };
}
