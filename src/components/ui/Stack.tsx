import type { RefAttributes } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACE } from '@/lib/theme';

interface StackProps extends ViewProps, RefAttributes<View> {
  gap?: number;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Column({ gap = SPACE.cardGap, fill, align, justify, style, ...props }: StackProps) {
  return (
    <View
      style={[{ gap, alignItems: align, justifyContent: justify }, fill && { flex: 1 }, style]}
      {...props}
    />
  );
}

export function Row({ wrap, align = 'center', style, ...props }: StackProps & { wrap?: boolean }) {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
      {...props}
    />
  );
}
