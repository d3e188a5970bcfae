import { omit } from 'es-toolkit/object';
import { type ReactNode, useEffect, useId, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { create } from 'zustand';
import { SPACE } from '@/lib/theme';
import { Column } from './Stack';
import { Pinned } from './Txt';

const useHeights = create<Record<string, number>>(() => ({}));

/** Of the footers in sight, which a toast has to stay above. */
export const useTallestFooter = () => useHeights((heights) => Math.max(0, ...Object.values(heights)));

interface FooterProps {
  /** Off while its screen lies behind another. */
  inSight?: boolean;
  style: StyleProp<ViewStyle>;
  onHeight?: (height: number) => void;
  children: ReactNode;
}

/** The foot of a screen or a sheet, which stays in view while the rest scrolls. */
export function Footer({ inSight = true, style, onHeight, children }: FooterProps) {
  const id = useId();
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (!inSight) return;
    useHeights.setState({ [id]: height });
    return () => useHeights.setState((heights) => omit(heights, [id]), true);
  }, [id, height, inSight]);
  return (
    <Column
      style={[styles.footer, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        setHeight(layout.height);
        onHeight?.(layout.height);
      }}
    >
      <Pinned as="footer">{children}</Pinned>
    </Column>
  );
}

const styles = StyleSheet.create({ footer: { paddingHorizontal: SPACE.gutter, paddingTop: 10 } });
