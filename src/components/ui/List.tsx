import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type RefAttributes, useDeferredValue, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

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
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

/** For a list under a tall header, which would mount a whole screen of rows before it first paints. */
export const useRowsFromFirstFrame = <Row,>(rows: Row[], inSight: number) =>
  useDeferredValue(true, false) ? rows : rows.slice(0, inSight);
