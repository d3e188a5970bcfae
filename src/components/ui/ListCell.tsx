import { type RefAttributes, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of a FlashList that can shrink. A row's layout is reported late, and the list
 * throws when that row has gone by then: https://github.com/Shopify/flash-list/issues/2291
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
