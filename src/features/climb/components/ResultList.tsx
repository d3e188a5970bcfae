import { useScrollToTop } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { List } from '@/components/ui/List';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Txt } from '@/components/ui/Txt';
import { cardsIn, type CragMatch, leadingRoutes } from '@/domain/finding';
import { SPACE } from '@/lib/theme';
import { useGuideLoading } from '@/store/catalogue';
import type { Finder } from '../useFinder';
import { NoMatches } from './NoMatches';
import { type Result, ResultCard, resultKey } from './ResultCard';

const PAGE = 40;
const GUIDES_AHEAD = 10;
const FARTHER_AWAY = 'Farther away';

/** The cards of these matches. Route cards come a page at a time, their guides loading as the list scrolls. */
function useResults({ search, text }: Finder, matches: CragMatch[]) {
  const listKey = JSON.stringify([text, search.filters]);
  const [paging, setPaging] = useState({ listKey, wanted: PAGE });
  const wanted = paging.listKey === listKey ? paging.wanted : PAGE;
  const byRoute = search.filters.view === 'routes';

  const page = useMemo(
    () => (byRoute ? leadingRoutes(search, matches, wanted) : null),
    [byRoute, search, matches, wanted],
  );
  // Rounded up, so that guides are asked for in batches rather than one more with each that arrives.
  const reach = page && !search.nameHits ? (Math.floor(page.cragsUsed / GUIDES_AHEAD) + 1) * GUIDES_AHEAD : 0;
  const { error, refetch } = useGuideLoading(
    useMemo(() => matches.slice(0, reach).map(({ crag }) => crag), [matches, reach]),
  );
  const results = useMemo((): Result[] => {
    if (!page) return matches;
    return (error ? leadingRoutes(search, matches, wanted, true) : page).results;
  }, [page, error, search, matches, wanted]);

  return {
    listKey,
    results,
    unfinished: results.length < cardsIn(matches),
    retry: error && refetch,
    showMore: () => results.length === wanted && setPaging({ listKey, wanted: wanted * 2 }),
  };
}

type Item = Result | typeof FARTHER_AWAY;
const keyOf = (item: Item) => (item === FARTHER_AWAY ? item : resultKey(item));
const typeOf = (item: Item) => (item === FARTHER_AWAY ? 'heading' : 'route' in item ? 'route' : 'crag');

interface ResultListProps extends Partial<Omit<FlashListProps<Item>, 'data' | 'renderItem'>> {
  finder: Finder;
  /** All of the finder's matches, or a pin's share of them in the same order. */
  matches: CragMatch[];
  /** Lets the map add to each card. */
  wrapCard?: (card: ReactElement, match: CragMatch) => ReactElement;
}

export function ResultList({ finder, matches, wrapCard = (card) => card, ...listProps }: ResultListProps) {
  const list = useRef<FlashListRef<Item>>(null);
  const { listKey, results, unfinished, retry, showMore } = useResults(finder, matches);
  const items = useMemo((): Item[] => {
    const firstFar = results.findIndex(({ far }) => far);
    return firstFar < 0 ? results : [...results.slice(0, firstFar), FARTHER_AWAY, ...results.slice(firstFar)];
  }, [results]);

  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, skipFirstItemOffset: true }), [listKey]);

  const footer = retry ? (
    <Banner
      icon="cloud-offline-outline"
      message="Some of these crags aren’t stored on this phone."
      action={{ label: 'Retry', onPress: retry }}
    />
  ) : (
    <SkeletonRows count={results.length === 0 ? 5 : 1} />
  );
  return (
    <List
      ref={list}
      testID="results"
      data={items}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {item === FARTHER_AWAY ? (
            <Txt role="heading" aria-level={2} variant="label" style={styles.heading}>
              {item}
            </Txt>
          ) : (
            wrapCard(<ResultCard result={item} />, item)
          )}
        </View>
      )}
      ListEmptyComponent={matches.length === 0 ? <NoMatches finder={finder} /> : null}
      ListFooterComponent={unfinished ? footer : null}
      // Each keystroke redraws every mounted card.
      drawDistance={100}
      onEndReached={showMore}
      onEndReachedThreshold={2}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.section },
  item: { paddingBottom: SPACE.cardGap },
  heading: { paddingTop: SPACE.cardGap },
});
