import type { Query } from 'firebase/firestore';
import { useEffect, useMemo, useState } from 'react';
import { liveQuery } from '@/services/live';

interface Answer<Doc> {
  docs?: Doc[];
  /** The limit that `docs` were read with. */
  most?: number;
  error?: unknown;
}

/**
 * Follows the head of one list for each id. `ids` and `queryFor` must be memoised. `showMore` doubles the
 * head, so however far someone scrolls, they cost at most twice the reads of what they hold. A list whose
 * id goes, or that the rules refuse, is dropped at once.
 */
export function useLivePages<Doc>(
  ids: readonly string[],
  queryFor: (id: string, most: number) => Query<Doc>,
  firstPage: number,
) {
  const [most, setMost] = useState(firstPage);
  const [attempt, setAttempt] = useState(0);
  const [answers, setAnswers] = useState<ReadonlyMap<string, Answer<Doc>>>(new Map());

  useEffect(() => {
    const stops = ids.map((id) => {
      const note = (next: (earlier?: Answer<Doc>) => Answer<Doc>) =>
        setAnswers((known) => new Map(known).set(id, next(known.get(id))));
      return liveQuery(queryFor(id, most))({
        onData: (docs) => note(() => ({ docs, most })),
        onOffline: (error) => note((earlier) => ({ ...earlier, error })),
        onRefused: (error) => note(() => ({ error })),
      });
    });
    return () => stops.forEach((stop) => stop());
  }, [ids, queryFor, most, attempt]);

  /** `undefined` until every list has answered. */
  const pages = useMemo(() => {
    const answered = ids.flatMap((id) => {
      const answer = answers.get(id);
      return answer?.docs ? { docs: answer.docs, hasMore: answer.docs.length === answer.most } : [];
    });
    return answered.length === ids.length ? answered : undefined;
  }, [ids, answers]);

  return {
    pages,
    error: ids.map((id) => answers.get(id)?.error).find(Boolean),
    retry: () => setAttempt(attempt + 1),
    showMore() {
      if (pages?.some(({ docs }) => docs.length === most)) setMost(most * 2);
    },
  };
}
