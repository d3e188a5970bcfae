import { sum } from 'es-toolkit/math';
import { RING_PARTS } from '@/domain/pins';
import { ROUTE_TYPES } from '@/domain/routes';
import { MAP_PALETTES } from '@/lib/mapTheme';
import type { Theme } from '@/lib/theme';
import type { MapIcon } from '@/services/map/port';

/** Pins are drawn at their largest and scaled down. At the smallest, the icon is still a 44-point target. */
const SIZE = 64;
const CENTRE = SIZE / 2;
export const PIN_RADIUS = 28;
const RING = { outer: 26.5, inner: 20.5 };

function rim(turn: number, radius: number) {
  const angle = turn * 2 * Math.PI;
  return `${(CENTRE + Math.sin(angle) * radius).toFixed(2)} ${(CENTRE - Math.cos(angle) * radius).toFixed(2)}`;
}

/** A slice of a disc, in turns clockwise from the top. It takes two arcs, because one cannot close a circle. */
function slice(radius: number, from = 0, to = 1) {
  const arcTo = (turn: number) => `A${radius} ${radius} 0 0 1 ${rim(turn, radius)}`;
  return `M${CENTRE} ${CENTRE}L${rim(from, radius)}${arcTo((from + to) / 2)}${arcTo(to)}Z`;
}

export const pinIconName = (shares: number[], isChosen: boolean) =>
  `${isChosen ? 'chosen' : 'pin'}-${shares.join('-')}`;

/** A disc inside a ring split by discipline. */
export function pinIcon(shares: number[], isChosen: boolean, { colors, scheme }: Theme): MapIcon {
  const { shadow } = MAP_PALETTES[scheme];
  const gap = shares.includes(RING_PARTS) ? 0 : 0.006;
  const turnAfter = (types: number) => sum(shares.slice(0, types)) / RING_PARTS;
  const arcs = ROUTE_TYPES.flatMap((type, order) =>
    shares[order]
      ? { d: slice(RING.outer, turnAfter(order) + gap, turnAfter(order + 1) - gap), fill: colors[type] }
      : [],
  );

  return {
    name: pinIconName(shares, isChosen),
    size: SIZE,
    paths: [
      ...[3, 2, 1].map((spread) => ({
        d: slice(PIN_RADIUS + spread),
        fill: shadow,
        opacity: 0.1 / spread ** 1.3,
      })),
      { d: slice(PIN_RADIUS), fill: colors.card },
      ...(arcs.length > 0 ? arcs : [{ d: slice(RING.outer), fill: colors.outline }]),
      { d: slice(RING.inner), fill: isChosen ? colors.ink : colors.card },
    ],
  };
}

/** A bookmark on the pin's upper right. */
export const savedIcon = ({ colors }: Theme): MapIcon => ({
  name: 'saved',
  size: SIZE,
  paths: [
    { d: 'M40 12a12 12 0 1 1 24 0a12 12 0 1 1-24 0Z', fill: colors.card },
    { d: 'M42 12a10 10 0 1 1 20 0a10 10 0 1 1-20 0Z', fill: colors.accentFill },
    { d: 'M48 6.8h8v11l-4-3-4 3Z', fill: colors.onAccent },
  ],
});

/** A drop with a mountain in it, whose tip is the icon's centre. */
export const markerIcon = ({ colors }: Theme): MapIcon => ({
  name: 'marker',
  size: 96,
  paths: [
    { d: 'M48 50C42 40 29 33 29 20a19 19 0 0 1 38 0C67 33 54 40 48 50Z', fill: colors.card },
    { d: 'M48 46C42 38 31 32 31 20a17 17 0 0 1 34 0C65 32 54 38 48 46Z', fill: colors.ink },
    { d: 'M37.5 26 45.5 11.5 50 19.5 52.5 16 58.5 26Z', fill: colors.onInk },
  ],
});

/** A beam that fades with distance. */
export const headingIcon = ({ scheme }: Theme): MapIcon => ({
  name: 'heading',
  size: SIZE,
  paths: [32, 29, 26, 23, 20, 17].map((radius) => ({
    d: slice(radius, -0.09, 0.09),
    fill: MAP_PALETTES[scheme].position,
    opacity: 0.14,
  })),
});
