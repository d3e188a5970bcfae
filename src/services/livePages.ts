import { uniqBy } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { endAt, limit, query, type Query, type QueryDocumentSnapshot, startAfter } from 'firebase/firestore';
import { contentOf, liveSnapshots, type LiveSource } from './live';
import type { Stop } from './ports';

export interface ListHead<Doc> {
  docs: Doc[];
  hasMore: boolean;
}

/**
 * Follows the head of a list with a listener for each page, because Firestore takes in an answer without a
 * break, and a long one would stall a scroll. A page that has a successor ends at a fixed place in the order
 * and not at a count, so that nothing falls between two pages.
 */
export function livePages<Doc>(list: Query<Doc>, pageSize: number) {
  let wanted = 1;
  let answered = 1;
  let turnPage = noop;

  const source: LiveSource<ListHead<Doc>> = (listener) => {
    const pages: { place: QueryDocumentSnapshot<Doc>; doc: Doc }[][] = [];
    const stops: Stop[] = [];
    const lastPage = () => pages[stops.length - 1];
    let rest = list;

    function stopAll() {
      turnPage = noop;
      stops.forEach((stop) => stop());
    }

    function follow(at: number, page: Query<Doc>) {
      stops[at]?.();
      stops[at] = liveSnapshots(page)({
        onData(found) {
          pages[at] = found.map((place) => ({ place, doc: contentOf(place) }));
          answered = pages.length;
          listener.onData({
            // A document that moves is in two pages until both have heard of it.
            docs: uniqBy(pages.flat(), ({ place }) => place.id).map(({ doc }) => doc),
            hasMore: (lastPage()?.length ?? pageSize) === pageSize,
          });
          turnPage();
        },
        onOffline: listener.onOffline,
        onRefused(error) {
          stopAll();
          listener.onRefused(error);
        },
      });
    }

    turnPage = () => {
      const end = lastPage()?.[pageSize - 1]?.place;
      if (!end || stops.length >= wanted) return;
      follow(stops.length - 1, query(rest, endAt(end)));
      rest = query(list, startAfter(end));
      follow(stops.length, query(rest, limit(pageSize)));
    };
    follow(0, query(list, limit(pageSize)));
    return stopAll;
  };

  function showMore() {
    wanted = answered + 1;
    turnPage();
  }
  return { source, showMore };
}
