import { useScrollToTop } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/lib/theme';
import { List, useRowsFromFirstFrame } from '../ui/List';
import { Column } from '../ui/Stack';
import { Txt } from '../ui/Txt';

interface Keyed {
  key: string;
  /** Rows of one kind are recycled into each other. */
  kind?: string;
}

const keyOf = ({ key }: Keyed) => key;
const kindOf = ({ kind }: Keyed) => kind;

export const Gutter = ({ children }: { children: ReactNode }) => (
  <Column style={styles.gutter}>{children}</Column>
);

export const ListLabel = ({ children }: { children: string }) => (
  <Txt role="heading" aria-level={2} variant="label" style={styles.label}>
    {children}
  </Txt>
);

interface CardListProps<Item> extends Pick<
  FlashListProps<Item>,
  'onScroll' | 'onEndReached' | 'onEndReachedThreshold'
> {
  rows: Item[];
  /** How many show under the header before any scrolling. */
  inSight: number;
  renderRow(row: Item, at: number): ReactNode;
  /** Runs from edge to edge. */
  header: ReactElement;
  footer?: ReactNode;
}

/** A whole page that is a long list of cards under a header. */
export function CardList<Item extends Keyed>({
  rows,
  inSight,
  renderRow,
  header,
  footer,
  onScroll,
  onEndReached,
  onEndReachedThreshold = 0.3,
}: CardListProps<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTop(list);
  const shown = useRowsFromFirstFrame(rows, inSight);
  const isWhole = shown.length === rows.length;
  return (
    <List
      ref={list}
      data={shown}
      renderItem={({ item, index }) => (
        <Column style={[styles.gutter, styles.row]}>{renderRow(item, index)}</Column>
      )}
      keyExtractor={keyOf}
      getItemType={kindOf}
      onEndReachedThreshold={onEndReachedThreshold}
      ListHeaderComponent={header}
      ListFooterComponent={
        <Column style={[styles.gutter, styles.row, styles.end]}>{isWhole && footer}</Column>
      }
      onScroll={onScroll}
      onEndReached={isWhole ? onEndReached : undefined}
    />
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: SPACE.gutter },
  row: { paddingTop: SPACE.cardGap },
  label: { marginTop: 8 },
  end: { paddingBottom: SPACE.section },
});
