import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, type ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SHADOW, themedStyles } from '@/lib/theme';
import { useTallestFooter } from './Footer';
import { useKeyboardCover } from './keyboard';
import { Pinned } from './Txt';

const SHOWN_MS = 6000;
/** Clears the tab bar. */
const LEAST_LIFT = 84;
const GAP = 8;

const RISE = {
  animationName: { from: { opacity: 0.4, transform: [{ translateY: 14 }] } },
  animationDuration: 160,
  animationTimingFunction: 'ease-out',
} as const;

interface FloatingNoteProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  /** What the note is about. Its time starts again when this changes. */
  subject: object;
  /** What a screen reader announces. */
  spoken: string;
  onTimeUp(): void;
  children: ReactNode;
}

/** The dark card low on the screen that holds a toast or a notification for a few seconds. */
export function FloatingNote({ subject, spoken, onTimeUp, children, ...props }: FloatingNoteProps) {
  const styles = useStyles();
  const lift = Math.max(useTallestFooter() + GAP, LEAST_LIFT);
  const bottom = useSafeAreaInsets().bottom + useKeyboardCover() + lift;
  const still = useReducedMotion();
  const announce = useEffectEvent(() => AccessibilityInfo.announceForAccessibility(spoken));
  const end = useEffectEvent(onTimeUp);
  useEffect(() => {
    announce();
    const ending = setTimeout(() => end(), SHOWN_MS);
    return () => clearTimeout(ending);
  }, [subject]);
  return (
    <Animated.View style={[styles.note, { bottom }, !still && RISE]} {...props}>
      <Pinned as="footer">{children}</Pinned>
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  note: {
    position: 'absolute',
    left: 16,
    right: 16,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: 4,
    borderRadius: RADIUS.card,
    backgroundColor: colors.night,
    boxShadow: SHADOW.floating,
  },
}));
