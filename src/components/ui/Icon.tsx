import Ionicons from '@expo/vector-icons/Ionicons';
import { noop } from 'es-toolkit/function';
import { memo } from 'react';
import { type ColorName, useTheme } from '@/lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** An icon that is drawn before this has finished appears when it has. */
export const loadIcons = () => void Ionicons.loadFont().catch(noop);

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration: whatever holds it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
});

/** Ends a row or a card that opens something. */
export const RowChevron = () => <Icon name="chevron-forward" size={17} color="muted" />;
