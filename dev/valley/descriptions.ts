import type { Dice } from '@/components/art/scenery/dice';
import type { Angle, SectorSketch } from './crags/sketch';

interface Phrases {
  starts: string[];
  cruxes: string[];
}

const ROPED: Record<Angle, Phrases> = {
  slab: {
    starts: [
      'Pad up the clean streak',
      'Step off the block and follow ripples',
      'Link shallow scoops',
      'Take the blunt rib',
      'Tiptoe along the rising seam',
      'Follow the water runnel',
    ],
    cruxes: [
      'a thin step over the overlap',
      'a blank stretch that is all in the feet',
      'a high rockover and easier ground',
      'a delicate move left at half height',
      'a steeper finish on hidden edges',
    ],
  },
  face: {
    starts: [
      'Climb the flake',
      'Follow small, positive edges',
      'Take the shallow groove',
      'Weave between the breaks',
      'Start on crimps and climb direct',
      'Follow the dark streak on pockets',
      'Balance up the arête',
    ],
    cruxes: [
      'a long reach from a sidepull',
      'a good rest below the crimpy headwall',
      'a puzzling sequence through the bulge',
      'a ledge, and a sting in the tail',
      'an airy step right and a juggy finish',
      'two hard pulls on undercuts',
    ],
  },
  steep: {
    starts: [
      'Swing up on jugs',
      'Boulder out the start and press on',
      'Pinch the rib',
      'Race up the leaning wall',
      'Follow the hanging ramp',
      'Bridge up the overhanging corner',
    ],
    cruxes: [
      'a kneebar and a fierce pull round the lip',
      'a big throw from a poor pocket',
      'a pumpy finish with an awkward last clip',
      'a shake-out under the final roof',
      'slopers, just when you least want them',
    ],
  },
  crack: {
    starts: [
      'Jam the widening crack',
      'Layback the flake',
      'Bridge the corner',
      'Follow twin finger cracks',
      'Squirm up the chimney',
      'Take the slanting hand crack',
    ],
    cruxes: [
      'an awkward exit from the niche',
      'a wedged block, passed on the left',
      'a short, honest offwidth',
      'a rest below the capping roof',
      'a thin section on good locks',
    ],
  },
};

const LOW_ANGLE_BOULDER: Phrases = {
  starts: [
    'Stand on the polished smear and ease up',
    'Start on two crimps and rock over',
    'Climb the blunt arête',
    'Start at the flake and trend right',
    'Press out of the scoop',
    'Step on from the left and balance across',
  ],
  cruxes: [
    'a rounded top',
    'a pocket that is worse than it looks',
    'a committing high step',
    'a hidden edge over the top',
    'a sidepull and one long reach',
  ],
};

const STEEP_BOULDER: Phrases = {
  starts: [
    'Sit start on the rail and slap',
    'From the low jug, heel-hook along the lip',
    'Squeeze up the prow',
    'Start on undercuts and pull hard',
    'Crouch at the slot and cross through',
  ],
  cruxes: [
    'a sloper and an undignified mantel',
    'a small crimp, then hold the swing',
    'a toe hook and a jump for the top',
    'a pinch and a blind finish',
    'better holds round the lip',
  ],
};

const ADVICE = {
  boulder: [
    'Flat landing.',
    'Two pads and a spotter.',
    'Best on a cold morning.',
    'The block underfoot is out.',
    'Brush the top first.',
    'Harder for the short.',
    'Look at the way down before you go up.',
  ],
  sport: [
    'Well bolted.',
    'The first bolt is high.',
    'Dries quickly.',
    'Hard to read first go.',
    'A long quickdraw saves drag.',
    'Better than it looks from below.',
    'Low in the grade.',
    'No gift at the grade.',
  ],
  trad: [
    'Good gear throughout.',
    'Take small wires.',
    'Save a large cam for the top.',
    'Bold to start, then safe.',
    'Thread belay, well back.',
    'Double ropes help.',
  ],
  multiPitch: [
    'The upper pitches are easier and more exposed.',
    'The second pitch is the hardest, and the stances are good.',
    'It keeps its interest to the last pitch.',
    'Retreat is awkward after the first pitch.',
  ],
};

/** A guidebook's two sentences: how the line goes, and what to know before leaving the ground. */
export function describeRoute({ type, angle }: SectorSketch, pitches: number, { pick }: Dice): string {
  const boulderPhrases = angle === 'steep' ? STEEP_BOULDER : LOW_ANGLE_BOULDER;
  const { starts, cruxes } = type === 'boulder' ? boulderPhrases : ROPED[angle];
  return `${pick(starts)} to ${pick(cruxes)}. ${pick(ADVICE[pitches > 1 ? 'multiPitch' : type])}`;
}
