import { StyleSheet } from 'react-native';
import { type ColorName, RADIUS, SHADOW, TARGET, useTheme } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

const VARIANTS = {
  card: { fill: 'card', icon: 'text', shadow: SHADOW.card },
  /** Over a picture or the map. */
  floating: { fill: 'card', icon: 'text', shadow: SHADOW.floating },
  soft: { fill: 'inset', icon: 'text', shadow: undefined },
  solid: { fill: 'accentFill', icon: 'onAccent', shadow: undefined },
  plain: { fill: 'clear', icon: 'text', shadow: undefined },
} satisfies Record<string, { fill: ColorName; icon: ColorName; shadow?: string }>;

export interface RoundButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
}

export function RoundButton({ icon, label, variant = 'card', color, style, ...props }: RoundButtonProps) {
  const look = VARIANTS[variant];
  const backgroundColor = useTheme().colors[look.fill];
  return (
    <Tappable
      aria-label={label}
      style={[styles.round, { backgroundColor, boxShadow: look.shadow }, style]}
      {...props}
    >
      <Icon name={icon} size={21} color={color ?? look.icon} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  round: {
    width: TARGET,
    height: TARGET,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
