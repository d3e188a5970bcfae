import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { buzz } from '@/lib/haptics';
import { RADIUS, SHADOW, SPACE, TARGET, useTheme } from '@/lib/theme';
import { useControlFill } from './Card';
import type { IconName } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface ChipProps {
  label: string;
  /** What a screen reader says, when the label alone is not enough. */
  spoken?: string;
  icon?: IconName;
  selected?: boolean;
  onPress(): void;
}

export function Chip({ label, spoken, icon, selected = false, onPress }: ChipProps) {
  const fill = useControlFill();
  const backgroundColor = useTheme().colors[selected ? 'accentFill' : fill];
  const color = selected ? 'onAccent' : 'text';
  return (
    <Tappable
      aria-label={spoken}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      style={styles.target}
      onPress={() => {
        buzz.selection();
        onPress();
      }}
    >
      <View style={[styles.chip, { backgroundColor }]}>
        {icon && <InlineIcon name={icon} size={15} color={color} />}
        <Txt variant="control" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Txt>
      </View>
    </Tappable>
  );
}

/** A line of chips that scrolls from edge to edge of a parent with the usual gutter. */
export function ChipLine({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
      contentContainerStyle={styles.lineContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: 260,
    paddingVertical: 3,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 35,
    paddingHorizontal: 13,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    boxShadow: SHADOW.card,
  },
  label: { flexShrink: 1 },
  line: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.gutter },
  lineContent: { gap: 6, paddingHorizontal: SPACE.gutter },
});
