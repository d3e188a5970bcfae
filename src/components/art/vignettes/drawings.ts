/** The subjects of the vignettes, on a 160 × 128 canvas whose ground is at y 110. */
import { pine, puff, several, sparkle, tuft } from '../motifs';
import { dashed, disc, fill, oval, roundedBox, type Shape, softFill, stroke, transformed } from '../shapes';
import type { Inks } from './inks';

export const backdrop = (ink: Inks): Shape[] => [
  fill('M37 110A60 60 0 1 1 123 110Z', ink.sky),
  fill(
    'M22.5 85 44 62 60 78 84 56 106 78 120 66 137.5 85A60 60 0 0 1 123 110H37A60 60 0 0 1 22.5 85Z',
    ink.ridge,
  ),
  stroke('M26 112H134M12 112h5M143 112h5', ink.ground, 6),
  stroke(several(tuft, [31, 109, 7], [130, 109, 6]), ink.grass, 1.6),
];

const ropeStrand = (d: string, ink: Inks): Shape[] => [
  stroke(d, ink.emberShade, 6.5),
  stroke(d, ink.ember, 4.5),
  dashed(stroke(d, ink.gold, 1.8), '1.5 6'),
];

export const SUBJECTS = {
  search: (ink) => [
    softFill('M34 52 62 44 92 52 120 44V100L92 108 62 100 34 108Z', ink.paper),
    fill('M62 42.5 92 50.5V109.5L62 101.5Z', ink.paperShade),
    fill(several(pine, [44, 76, 16], [111, 68, 14]), ink.grass),
    dashed(stroke('M41 99Q50 84 62 90T92 96', ink.ember, 2), '1 5'),
    stroke('M100 78 108 86', ink.steel, 6),
    stroke('M109 87 126 104', ink.wood, 10),
    fill(disc(82, 58, 26), ink.tealLight),
    fill('M61 73 76 49 85 62 91 55 103 73Q82 94 61 73Z', ink.paper),
    fill('M76 49 85 62 91 55 103 73Q94 83 82 84L77 66 79 60Z', ink.paperShade),
    stroke(disc(82, 58, 26), ink.teal, 6),
    stroke('M65 52a18 18 0 0 1 12-11', ink.paper, 2.5),
  ],
  signpost: (ink) => [
    softFill(several(pine, [118, 108, 34], [44, 108, 22]), ink.grass, 1),
    fill(roundedBox(75, 20, 9, 91, 3), ink.wood),
    ...transformed('rotate(-5 80 38)', [
      softFill('M56 30H110L121 39 110 48H56Z', ink.teal, 4),
      softFill('M62 43 68 34 72 40 75 37 79 43Z', ink.paper, 1),
      stroke('M86 39h21', ink.paper, 2.5),
    ]),
    ...transformed('rotate(-3 80 66)', [
      softFill('M102 58H52L41 66.5 52 75H102Z', ink.ember, 4),
      stroke('M56 66.5h22M85 66.5h9', ink.paper, 2.5),
    ]),
    softFill('M62 109l4-9 11-2 7 11Z', ink.stoneLight),
    softFill('M82 109l4-7 8 1 4 6Z', ink.stoneShade),
  ],
  logbook: (ink) => [
    fill(roundedBox(28, 48, 104, 61, 6), ink.teal),
    softFill('M35 44Q60 36 80 47Q100 36 125 44V100Q100 94 80 103Q60 94 35 100Z', ink.paper, 2),
    fill('M80 46Q84 44 88 42.5V100.5L80 104Z', ink.paperShade),
    softFill('M42 84 54 58 62 72 66 67 73 84Z', ink.stoneLight, 2),
    softFill('M54 58 62 72 66 67 73 84H58Z', ink.stone, 2),
    fill(disc(68, 55, 4), ink.gold),
    stroke('M43 91h22M103 57h15M103 70h15M103 83h9', ink.paperShade, 2.5),
    stroke('M91 57l3 3 5-7M91 70l3 3 5-7', ink.teal, 2.2),
    fill('M72 100 79 103V119L75.5 115.5 72 119Z', ink.ember),
    ...transformed('rotate(32 116 86)', [
      fill(roundedBox(112, 34, 8, 12, 3), ink.ember),
      fill('M112 41h8V76h-8Z', ink.gold),
      fill('M112 76h8l-4 10Z', ink.stoneLight),
      fill('M114.3 82h3.4l-1.7 5Z', ink.wood),
    ]),
    fill(several(sparkle, [58, 26, 6], [72, 20, 3.5]), ink.gold),
  ],
  rope: (ink) => [
    ...ropeStrand(
      'M72 70a4 4 0 0 0 0 8a7.5 7.5 0 0 0 0-15a11 11 0 0 0 0 22a14.5 14.5 0 0 0 0-29a18 18 0 0 0 0 36' +
        'a21.5 21.5 0 0 0 0-43a25 25 0 0 0 0 50a28.5 28.5 0 0 0 0-57a32 32 0 0 0 0 64H100Q116 106 116 88T118 66Q128 62 130 84',
      ink,
    ),
    ...transformed('rotate(16 122 52)', [
      stroke('M115 46V42Q115 34 123 34Q132 34 131 44L128 64Q127 70 121 70Q116 70 116 63', ink.teal, 4),
      stroke('M115 47 116 62', ink.steel, 3),
    ]),
  ],
  crew: (ink) => [
    ...[
      { at: 'translate(46 109) scale(.86)', skin: '#8A5638', top: ink.grass, helmet: ink.gold },
      { at: 'translate(114 109) scale(.86)', skin: '#F3C9A5', top: ink.gold, helmet: ink.ember },
      { at: 'translate(80 110)', skin: '#D99B6F', top: ink.ember, helmet: ink.teal },
    ].flatMap(({ at, skin, top, helmet }) =>
      transformed(at, [
        fill('M-21 0V-14Q-21-32 0-32T21-14V0Z', top),
        fill(disc(0, -47, 17) + roundedBox(-5, -36, 10, 9, 4), skin),
        softFill('M-18-52C-18-76 18-76 18-52Q0-57-18-52Z', helmet),
        stroke('M-11-61q2-5 7-6', '#FFFFFF', 2, 0.55),
        fill(disc(-6, -46, 1.9) + disc(6, -46, 1.9), '#2A1D18'),
        stroke('M-4-39.5q4 4 8 0', '#2A1D18', 1.5),
        fill('M-8-11-3-19 1-14 3-17 8-11Z', ink.paper),
      ]),
    ),
    fill(several(sparkle, [112, 30, 6], [48, 32, 4]), ink.gold),
  ],
  flag: (ink) => [
    fill(several(puff, [42, 56, 34], [126, 76, 28]), ink.cloud),
    stroke('M78 66V18', ink.wood, 3.5),
    softFill('M81 21Q92 16 100 22T120 23L113 33 120 43Q108 47 100 42T81 41Z', ink.ember, 2),
    fill(sparkle(96, 31, 7) + disc(78, 16, 3.5), ink.gold),
    softFill('M40 108 56 82 63 84 78 62 94 80 101 78 120 108Z', ink.stone),
    softFill('M40 108 56 82 63 84 78 62 73 88 60 108Z', ink.stoneLight),
    softFill('M79 63 94 80 101 78 120 108H92L84 90Z', ink.stoneShade),
  ],
  offline: (ink) => [
    softFill(several(pine, [124, 108, 38], [38, 108, 26]), ink.grass, 1),
    softFill('M68 72H94L116 108H68Z', ink.emberShade),
    softFill('M46 108 68 72 90 108Z', ink.ember),
    fill('M58 109.5Q66 98 68 84Q70 98 78 109.5Z', ink.gold),
    softFill(puff(80, 57, 82), ink.paper, 8),
    stroke('M60 53v-2M68 53v-7M76 53v-12M84 53v-18', ink.steel, 4.5),
    stroke('M93 44l9 9M102 44l-9 9', ink.emberShade, 3.2),
  ],
  rockfall: (ink) => [
    softFill('M38 108 40 70 36 46 46 26 70 22 78 36 66 48 72 66 64 84 74 108Z', ink.stone),
    softFill('M38 108 40 70 36 46 46 26 54 25 48 48 52 74 47 108Z', ink.stoneLight),
    softFill('M70 22 78 36 66 48 72 66 64 84 74 108H62L57 84 63 66 58 46 68 35Z', ink.stoneShade),
    stroke('M86 34q8 3 12 11M84 45q4 2 6 6M114 76l3 7', ink.steel, 2),
    softFill('M92 60 102 52 114 57 115 68 103 74 93 70Z', ink.stone),
    softFill('M104 63 114 57 115 68 103 74ZM82 82l5-3 3 5-5 3ZM118 44l4-1 1 4-4 1Z', ink.stoneShade),
    softFill('M90 107C88 82 124 82 122 107Z', ink.teal),
    stroke('M87 108h38', ink.tealShade, 4),
    stroke('M97 99q1-5 5-7M107 92v5M113 94l1 4', ink.tealLight, 2),
  ],
  bookmark: (ink) => [
    ...transformed('rotate(-11 80 108)', [fill(roundedBox(46, 32, 60, 74, 7), ink.tealLight)]),
    ...transformed('rotate(5 80 108)', [
      fill(roundedBox(47, 26, 64, 82, 7), ink.paper),
      fill(roundedBox(53, 32, 52, 48, 4), ink.tealLight),
      fill('M53 70 64 58 80 76V80H57Q53 80 53 76Z', ink.teal),
      fill('M64 80 72 56 82 48 94 58 102 80Z', ink.stoneLight),
      fill('M82 48 94 58 102 80H85L87 64Z', ink.stoneShade),
      fill(disc(64, 43, 5), ink.paper),
      stroke('M56 89h34M56 98h20', ink.paperShade, 4),
      softFill('M87 22h16V52l-8-7-8 7Z', ink.ember),
    ]),
    fill(several(sparkle, [126, 48, 6], [122, 64, 3.5]), ink.gold),
  ],
  cairn: (ink) => [
    fill(disc(110, 42, 11), ink.gold),
    fill(several(puff, [120, 56, 32], [42, 50, 26]), ink.cloud),
    fill('M48 102Q46 88 78 87T113 101Q113 111 80 111T48 102Z', ink.stoneShade),
    fill('M56 80Q56 68 82 68T106 79Q106 89 80 89T56 80Z', ink.steel),
    fill('M60 62Q60 52 78 51T98 60Q99 70 80 70T60 62Z', ink.stone),
    fill('M68 46Q68 37 81 37T94 45Q94 52 81 52T68 46Z', ink.teal),
    fill(oval(80, 31.5, 8, 6), ink.ember),
    stroke('M56 98q4-5 14-6M63 78q3-4 10-5M67 60q2-3 7-4M74 44q1-2 5-3', '#FFFFFF', 2, 0.4),
  ],
} satisfies Record<string, (ink: Inks) => Shape[]>;
