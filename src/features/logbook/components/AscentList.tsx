import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { memo, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { OfflineLine } from '@/components/shared/SyncStatus';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/Field';
import { List, useRowsFromFirstFrame } from '@/components/ui/List';
import { Column } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import type { Ascent } from '@/domain/ascents';
import { inWords } from '@/domain/limits';
import { kindOf } from '@/domain/routes';
import { statisticsOf } from '@/domain/statistics';
import { countOf } from '@/lib/format';
import { SPACE } from '@/lib/theme';
import { useLogbookSetback } from '@/store/standing';
import { type LogbookFilter, useMatchingAscents, WHOLE_LOGBOOK } from '../useMatchingAscents';
import { DraftCards } from './DraftCards';
import { LogbookChips } from './LogbookChips';
import { LogbookEntry, type LogbookEntryProps } from './LogbookEntry';
import { StatisticsCard } from './StatisticsCard';

/** The list lays out every row that it is handed, so it gets them a page at a time. */
const PAGE_SIZE = 200;
const ROWS_UNDER_STATISTICS = 2;
/** A longer logbook paints its newest rows first, and its statistics a frame later. */
const ASCENTS_IN_FIRST_FRAME = 5000;

const renderEntry: ListRenderItem<LogbookEntryProps> = ({ item }) => <LogbookEntry {...item} />;
const keyOfEntry = ({ ascent }: LogbookEntryProps) => ascent.id;

export const AscentList = memo(function AscentList({
  ascents: logbook,
  complete,
}: {
  ascents: Ascent[];
  complete: boolean;
}) {
  const list = useRef<FlashListRef<LogbookEntryProps>>(null);
  useScrollToTop(list);
  const setback = useLogbookSetback();
  const [filter, setFilter] = useState(WHOLE_LOGBOOK);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const ascents = useRowsFromFirstFrame(logbook, ASCENTS_IN_FIRST_FRAME);
  const isTallied = ascents.length === logbook.length;
  const statistics = useMemo(() => statisticsOf(ascents), [ascents]);
  const matches = useMatchingAscents(ascents, filter);
  const entries = useMemo(
    () =>
      matches.slice(0, rowCount).map((ascent, at) => ({
        ascent,
        startsVisit: ascent.date !== matches[at - 1]?.date || ascent.cragId !== matches[at - 1]?.cragId,
        isNewBest: isTallied && statistics[kindOf(ascent.routeType)].records.indexOf(ascent) > 0,
      })),
    [matches, rowCount, statistics, isTallied],
  );
  const rows = useRowsFromFirstFrame(entries, ROWS_UNDER_STATISTICS);

  function narrow(changes: Partial<LogbookFilter>) {
    setFilter({ ...filter, ...changes });
    setRowCount(PAGE_SIZE);
  }

  return (
    <List
      ref={list}
      data={rows}
      renderItem={renderEntry}
      keyExtractor={keyOfEntry}
      onEndReached={() => setRowCount(rows.length + PAGE_SIZE)}
      onEndReachedThreshold={4}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column>
          <OfflineLine />
          <SearchField
            label="Search your logbook"
            placeholder="Search"
            roomyPlaceholder="Route, crag, grade or note"
            value={filter.text}
            onChangeText={(text) => narrow({ text })}
          />
          {!complete && (
            <Banner
              icon="cloud-download-outline"
              message="Some of your logbook may not be on this phone yet."
              action={setback ? { label: 'Retry', onPress: setback.retry } : undefined}
            />
          )}
          <DraftCards />
          {/* Makes way, so that what a search finds is above the keyboard. */}
          <Column style={[filter.text !== '' && styles.hidden, !isTallied && styles.unseen]}>
            <StatisticsCard statistics={statistics} latestKind={kindOf(ascents[0]?.routeType ?? 'sport')} />
          </Column>
          <LogbookChips filter={filter} onChange={narrow} />
          {matches.length > 0 && matches.length < ascents.length && (
            <Txt testID="ascent-count" variant="small" aria-live="polite">
              {inWords(matches.length)} of {countOf(ascents.length, 'ascent')}
            </Txt>
          )}
        </Column>
      }
      ListEmptyComponent={
        <EmptyState drawing="search" title="No ascents match" message="Try other words, or fewer filters.">
          <Button variant="solid" label="Show all ascents" onPress={() => narrow(WHOLE_LOGBOOK)} />
        </EmptyState>
      }
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.section },
  unseen: { opacity: 0 },
  hidden: { display: 'none' },
});
