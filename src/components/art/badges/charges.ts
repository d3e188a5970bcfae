/** What stands in the middle of an emblem, a medallion or a stamp. Each fits a circle of radius 28 about the origin. */
import { bird, crescent, pine, pineShade, several, sparkle } from '../motifs';
import { disc, fill, type Shape, softFill, stroke, transformed } from '../shapes';

export interface Enamel {
  ground: string;
  light: string;
  shade: string;
  spark: string;
}

export const ENAMELS = {
  teal: { ground: '#2C6A6B', light: '#FBF1DE', shade: '#93BFB2', spark: '#F0B74A' },
  ember: { ground: '#C4592F', light: '#FDF0DC', shade: '#EDB48A', spark: '#FFD36B' },
  navy: { ground: '#2F4A6E', light: '#F3F1E6', shade: '#93AECB', spark: '#F29A5C' },
  moss: { ground: '#4D7A50', light: '#FAF3DA', shade: '#B1CB9A', spark: '#F6C95B' },
  plum: { ground: '#6E4263', light: '#FBEDE2', shade: '#C9A0B6', spark: '#F4B25E' },
} satisfies Record<string, Enamel>;

export const CHARGES = {
  peaks: ({ light, shade, spark }) => [
    fill(disc(13, -13, 6.5), spark),
    softFill('M-23 15-6-18 4 0 10-7 23 15Z', light, 2),
    fill('M-6-19 5 0 12 16H-3L0 6-6-3-3-8ZM10-8 24 16H16L11 3Z', shade),
  ],
  pines: ({ light, shade, spark }) => [
    fill(several(sparkle, [-15, -16, 4.5], [15, -17, 3.5]), spark),
    softFill(several(pine, [-15, 18, 25], [15, 18, 27]), shade, 1),
    softFill(pine(0, 22, 46), light, 1.4),
    fill(pineShade(0, 22, 46), shade, 0.45),
  ],
  carabiner: ({ light, shade, spark }) => [
    ...transformed('rotate(24)', [
      stroke('M11-7 8 11', shade, 4),
      stroke('M11-8C14-26-11-28-11-11L-8 15C-7 24 6 24 7.5 14', light, 5.5),
      stroke('M10.6-3 9.2 5', spark, 8),
    ]),
    fill(several(sparkle, [-20, -11, 4], [20, 13, 3.5]), spark),
  ],
  tent: ({ ground, light, shade, spark }) => [
    fill(crescent(12, -17, 6) + sparkle(-16, -15, 3.5), spark),
    softFill('M-6-9H9L23 15H-6Z', shade, 2),
    softFill('M-22 15-7-10 8 15Z', light, 2),
    fill('M-13 16.5Q-8 8-7-1Q-6 8-1 16.5Z', ground),
  ],
  campfire: ({ light, shade, spark }) => [
    stroke('M-16 13 16 21M16 13-16 21', shade, 5),
    fill('M1-26C3-15 15-12 14 0Q12 11 0 11T-14 0Q-14-8-8-13L-5-8Q-6-19 1-26Z', spark),
    fill('M0-8C2-3 7-1 6.5 5Q5 11 0 11T-6.5 5Q-6-2 0-8Z', light),
  ],
  boulder: ({ light, shade, spark }) => [
    softFill('M-12 12-21-5-9-18 10-20 21-4 16 12Z', light, 3),
    fill('M11-21 22.5-4 17 13.5H3L7-3 3-11ZM-22-5-8-2-5 13.5H-13Z', shade),
    stroke('M-15 19H15', spark, 5),
  ],
  seaStack: ({ light, shade, spark }) => [
    fill(disc(14, -5, 7), spark),
    softFill('M-14 11-11-4-13-13-7-23 0-21 1-6 6 11Z', light, 2),
    fill('M1-22 2-6 7 12H-3L-5-5Z', shade),
    stroke('M-22 15q5.5-5 11 0t11 0 11 0 11-2M-11 22q5.5 4 11 0t11 0', shade, 2.4),
    stroke(bird(13, -18, 10), light, 1.6),
  ],
  summitFlag: ({ light, shade, spark }) => [
    softFill('M0-24 16-19 0-13Z', spark, 2),
    stroke('M-1-25V-2', light, 2.4),
    softFill('M-21 17-11 5-8 6-1-4 8 4 21 17Z', light, 2),
    fill('M-1-5 9 3.5 22 18H3L5 10 0 4Z', shade),
  ],
  quickdraw: ({ light, shade, spark }) => [
    ...transformed('rotate(35)', [
      stroke('M0-7C-10-9-9-25 0-25S9-9 0-7ZM0 7C-9 9-9 25 0 25S10 9 0 7Z', light, 3.4),
      stroke('M0-7V7', spark, 7),
    ]),
    fill(several(sparkle, [-16, -12, 5], [16, 12, 5]), shade),
  ],
} satisfies Record<string, (enamel: Enamel) => Shape[]>;
export type ChargeName = keyof typeof CHARGES;
