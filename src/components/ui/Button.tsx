import { ActivityIndicator, StyleSheet } from 'react-native';
import { type ColorName, RADIUS, TARGET, useTheme } from '@/lib/theme';
import type { IconName } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Tappable, type TappableProps } from './Tappable';
import { Txt } from './Txt';

const VARIANTS = {
  /** The one pill of a screen. */
  main: { fill: 'ink', text: 'onInk' },
  solid: { fill: 'accentFill', text: 'onAccent' },
  soft: { fill: 'inset', text: 'text' },
  plain: { fill: 'clear', text: 'accent' },
  /** Flush with the text around it. */
  link: { fill: 'clear', text: 'accent' },
  danger: { fill: 'dangerWash', text: 'danger' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  /** A figure after the label, such as "+95 XP". */
  figure?: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  busy?: boolean;
}

export function Button({
  label,
  figure,
  icon,
  variant = 'soft',
  busy,
  style,
  onPress,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, text } = VARIANTS[variant];
  return (
    <Tappable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        variant === 'main' && styles.pill,
        variant === 'link' && styles.link,
        { backgroundColor: colors[fill] },
        style,
      ]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <InlineIcon name={icon} size={18} color={text} />
      )}
      <Txt variant={variant === 'main' ? 'strong' : 'control'} color={text} centred style={styles.label}>
        {label}
      </Txt>
      {figure && (
        <Txt variant="mono" color={text} style={styles.figure}>
          {figure}
        </Txt>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  pill: { minHeight: 52, paddingHorizontal: 22, borderRadius: RADIUS.pill },
  link: { flexShrink: 1, paddingHorizontal: 0, gap: 5 },
  label: { flexShrink: 1 },
  figure: { flexShrink: 0, opacity: 0.8 },
});
