import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/lib/theme';
import { useClimber } from '@/store/climbers';
import { ClimberHead } from '../art/climber';

/** A climber's head, helmet included. Decoration: the name goes beside it or on what holds it. */
export function Avatar({ userId, size = 40 }: { userId: string; size?: number }) {
  const climber = useClimber(userId);
  // A screenful of heads is hundreds of shapes, so the words beside them are painted first.
  const drawn = useDeferredValue(climber, null);
  const backgroundColor = useTheme().colors.inset;
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius: size / 2, overflow: 'hidden', backgroundColor }}
    >
      {climber && drawn && <ClimberHead look={drawn.look} equipped={drawn.equipped} size={size} />}
    </View>
  );
}
