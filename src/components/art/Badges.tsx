import { memo } from 'react';
import { useTheme } from '@/lib/theme';
import type { ChargeName } from './badges/charges';
import { emblem, medallion, stamp } from './badges/drawings';
import { Drawing } from './Drawing';

const frameOf = (size: number) => ({ viewBox: '-50 -50 100 100', width: size, height: size });

interface BadgeProps {
  /** The crew's or challenge's id: each has a badge of its own. */
  seed: string;
  size: number;
}

export const CrewEmblem = memo(function CrewEmblem({ seed, size }: BadgeProps) {
  return <Drawing shapes={emblem(seed)} {...frameOf(size)} />;
});

export const ChallengeMedallion = memo(function ChallengeMedallion({ seed, size }: BadgeProps) {
  return <Drawing shapes={medallion(seed)} {...frameOf(size)} />;
});

/** Printed on a card. */
export function PassportStamp({ charge, size }: { charge: ChargeName; size: number }) {
  const { colors, scheme } = useTheme();
  return <Drawing shapes={stamp(charge, colors.card, scheme === 'dark')} {...frameOf(size)} />;
}
