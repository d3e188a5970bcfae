import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type RefAttributes, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { useIsPainted } from '@/lib/useIsPainted';

/**
 * A row's layout is reported late, and FlashList throws when that row has gone by then:
 * https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ onLayout, ref, style, children }: ViewProps & RefAttributes<View>) {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = undefined);
  }, [onLayout]);
  return (
    <View ref={ref} style={style} onLayout={(event) => report.current?.(event)}>
      {children}
    </View>
  );
}

/** When the rows change it is the header that must stay put, and not a row. */
const UNANCHORED = { disabled: true };

/** Every long list in the app. */
export function List<Item>(props: FlashListProps<Item> & RefAttributes<FlashListRef<Item>>) {
  // FlashList lays its rows out while it renders, so a deferred render that React drops would corrupt it.
  // It therefore gets only props that are committed, which is still before they are painted.
  const [committed, setCommitted] = useState(props);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- this second render is what cannot be dropped
  useLayoutEffect(() => setCommitted(props), [props]);
  return useMemo(
    () => (
      <FlashList
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={UNANCHORED}
        keyboardShouldPersistTaps="handled"
        {...committed}
      />
    ),
    [committed],
  );
}

/** For a list under a tall header, which would mount a whole screen of rows before it first paints. */
export const useRowsFromFirstFrame = <Row,>(rows: Row[], inSight: number) =>
  useIsPainted() || rows.length <= inSight ? rows : rows.slice(0, inSight);
