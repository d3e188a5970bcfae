import { type ReactNode, useCallback, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TARGET, themedStyles } from '@/lib/theme';
import { BackButton } from '../ui/Screen';
import { Row } from '../ui/Stack';
import { Pinned, Txt } from '../ui/Txt';

const MARGIN = 10;
const BAR_HEIGHT = TARGET + 2 * MARGIN;
const FADE = { transitionProperty: 'opacity', transitionDuration: 150 } as const;

/** Turns the bar solid once the hero has scrolled out from under it. */
export function useFloatingBar(heroHeight: number) {
  const [solid, setSolid] = useState(false);
  const onScroll = useCallback(
    ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setSolid(nativeEvent.contentOffset.y > heroHeight - BAR_HEIGHT),
    [heroHeight],
  );
  return { solid, onScroll, height: BAR_HEIGHT + useSafeAreaInsets().top };
}

interface FloatingBarProps {
  title?: string;
  solid?: boolean;
  /** The page's own round buttons. */
  children?: ReactNode;
}

export function FloatingBar({ title, solid, children }: FloatingBarProps) {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + MARGIN;
  return (
    <Row style={[styles.bar, !solid && styles.seeThrough, { paddingTop }]}>
      <Animated.View style={[styles.ground, FADE, { opacity: solid ? 1 : 0 }]} />
      <BackButton variant="floating" />
      <View aria-hidden style={styles.title}>
        {solid && (
          <Pinned as="header">
            <Txt variant="section" numberOfLines={1}>
              {title}
            </Txt>
          </Pinned>
        )}
      </View>
      {children}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: 16,
    paddingBottom: MARGIN,
  },
  seeThrough: { pointerEvents: 'box-none' },
  ground: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    backgroundColor: colors.page,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  title: { flex: 1, marginLeft: 4, pointerEvents: 'none' },
}));
