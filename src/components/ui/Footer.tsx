import { omit } from 'es-toolkit/object';
import { useEffect, useId, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, type ViewProps } from 'react-native';
import { create } from 'zustand';
import { SPACE } from '@/lib/theme';
import { Column } from './Stack';
import { Pinned } from './Txt';

const useHeights = create<Record<string, number>>(() => ({}));

/** Of the footers in sight, which a toast has to stay above. */
export const useTallestFooter = () => useHeights((heights) => Math.max(0, ...Object.values(heights)));

/** Measures a footer. It is not `inSight` while its screen lies behind another. */
export function useFooterHeight(inSight: boolean, untilMeasured = 0) {
  const id = useId();
  const [height, setHeight] = useState(untilMeasured);
  useEffect(() => {
    if (!inSight) return;
    useHeights.setState({ [id]: height });
    return () => useHeights.setState((heights) => omit(heights, [id]), true);
  }, [id, height, inSight]);
  return [height, ({ nativeEvent }: LayoutChangeEvent) => setHeight(nativeEvent.layout.height)] as const;
}

/** The foot of a screen or a sheet, which stays in view while the rest scrolls. */
export const Footer = ({ style, onLayout, children }: Pick<ViewProps, 'style' | 'onLayout' | 'children'>) => (
  <Column style={[styles.footer, style]} onLayout={onLayout}>
    <Pinned as="footer">{children}</Pinned>
  </Column>
);

const styles = StyleSheet.create({ footer: { paddingHorizontal: SPACE.gutter, paddingTop: 10 } });
