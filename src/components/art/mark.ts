import { disc, fill, oval, roundedBox, type Shape, softFill, stroke } from './shapes';

const INK = '#33211A';

/** The mark is a cragling, a small crag with a face and a summit flag, on a 100 × 100 canvas. */
export const MARK = {
  tile: fill(roundedBox(0, 0, 100, 100, 26), '#306E6F'),
  crag: [
    stroke('M45 34V15', '#FBF1E1', 2.4),
    softFill('M47.2 15.5 60 20 47.2 24.5Z', '#F4C04E', 2),
    softFill('M45 34 59 48 67 44 76 54 83 78H50Z', '#D0884F', 7),
    softFill('M17 78 25 54 34 47 38 38 45 34 55 46 63 60 65 78Z', '#FBE6C6', 7),
  ],
  cheeks: [fill(oval(29.5, 68, 3.6, 2.4) + oval(56.5, 68, 3.6, 2.4), '#F2A988')],
  face: [fill(disc(34.5, 62, 2.9) + disc(51.5, 62, 2.9), INK), stroke('M38.5 68q4.5 5 9 0', INK, 2.3)],
} satisfies Record<string, Shape | Shape[]>;
