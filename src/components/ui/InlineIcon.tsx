import type { ComponentProps } from 'react';
import { Icon } from './Icon';
import { useTextScale } from './Txt';

const MAX_ICON_SCALE = 1.6;

/** An icon beside words, which grows with them. */
export function InlineIcon({ size, ...icon }: ComponentProps<typeof Icon> & { size: number }) {
  return <Icon size={Math.round(size * Math.min(useTextScale(), MAX_ICON_SCALE))} {...icon} />;
}
