import { StyleSheet, View } from 'react-native';
import { type ColorName, RADIUS, useTheme } from '@/lib/theme';
import type { IconName } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Txt } from './Txt';

export const TONES = {
  plain: { fill: 'inset', text: 'text' },
  quiet: { fill: 'inset', text: 'muted' },
  accent: { fill: 'accentWash', text: 'accent' },
  warning: { fill: 'warningWash', text: 'warning' },
  danger: { fill: 'dangerWash', text: 'danger' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;
export type Tone = keyof typeof TONES;

/** A small fact or status. Unlike a chip, it cannot be pressed. */
export function Pill({ label, icon, tone = 'plain' }: { label: string; icon?: IconName; tone?: Tone }) {
  const { fill, text } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: useTheme().colors[fill] }]}>
      {icon && <InlineIcon name={icon} size={13} color={text} />}
      <Txt variant="control" color={text} style={styles.label}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    maxWidth: '100%',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1, fontSize: 12, lineHeight: 16 },
});
