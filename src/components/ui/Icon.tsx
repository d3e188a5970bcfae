import Ionicons from '@expo/vector-icons/Ionicons';
import { type ColorName, useTheme } from '@/lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration: whatever holds it carries the label. */
export function Icon({
  name,
  size = 20,
  color = 'text',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}) {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}

/** Ends a row or a card that opens something. */
export const RowChevron = () => <Icon name="chevron-forward" size={17} color="muted" />;
