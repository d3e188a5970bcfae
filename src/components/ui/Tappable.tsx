import { type ReactNode, use, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Locked } from './Locked';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Anything that can be pressed. Never put one inside another: make them siblings. */
export function Tappable({ style, disabled: isOff, ...props }: TappableProps) {
  const disabled = use(Locked) || isOff;
  const [pressed, setPressed] = useState<boolean>();
  const still = useReducedMotion();
  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[
        style,
        // A transition is worked out on every render, and most controls are never touched.
        pressed !== undefined && {
          transform: [{ scale: pressed && !still ? 0.97 : 1 }],
          transitionProperty: 'transform',
          transitionDuration: 100,
        },
        pressed && { opacity: 0.85 },
        disabled && { opacity: 0.45 },
      ]}
      {...props}
    />
  );
}
