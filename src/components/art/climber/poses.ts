import type { Spot } from '../shapes';
import { type Build, FOREARM, SHOULDER_Y, UPPER_ARM } from './body';
import type { Expression } from './face';

/** Degrees clockwise from hanging straight down, for the arm at x > 0. The other arm is its mirror image. */
export interface ArmBend {
  shoulder: number;
  elbow: number;
}

export const chalkBagAt = ({ hip }: Build): Spot => [hip + 14, 10];

const degrees = (radians: number) => (radians * 180) / Math.PI;

/** Bends the arm, elbow outwards, so that the palm lands on the spot whatever the build. */
function reach(build: Build, [x, y]: Spot): ArmBend {
  const [across, down] = [x - build.shoulder, y - SHOULDER_Y];
  const span = Math.min(Math.hypot(across, down), UPPER_ARM + FOREARM);
  const corner = (a: number, b: number, opposite: number) =>
    degrees(Math.acos((a ** 2 + b ** 2 - opposite ** 2) / (2 * a * b)));
  return {
    shoulder: -degrees(Math.atan2(across, down)) - corner(UPPER_ARM, span, FOREARM),
    elbow: 180 - corner(UPPER_ARM, FOREARM, span),
  };
}

export function armBends(build: Build) {
  const [bagX, bagY] = chalkBagAt(build);
  return {
    loose: reach(build, [build.shoulder + 25, 2.5]),
    onHip: reach(build, [build.waist + 5, -11]),
    overBag: reach(build, [bagX + 2, bagY - 22]),
    inBag: reach(build, [bagX, bagY - 7]),
    apart: reach(build, [22, -22]),
    together: reach(build, [6, -27]),
    raised: { shoulder: -116, elbow: -30 },
    pumped: { shoulder: -88, elbow: -70 },
  };
}

type Arm = keyof ReturnType<typeof armBends>;

export interface Pose {
  /** As the viewer sees them. */
  arms: readonly [left: Arm, right: Arm];
  face: Expression;
  /** How long it takes to get into this pose. */
  ms: number;
  headTilt?: number;
  jump?: number;
  burst?: 'chalk' | 'confetti';
}

export const AT_REST: Pose = { arms: ['loose', 'onHip'], face: 'smile', ms: 360 };

const CLAP: Pose[] = [
  { arms: ['apart', 'apart'], face: 'smile', ms: 260 },
  { arms: ['together', 'together'], face: 'blink', ms: 110 },
  { arms: ['apart', 'apart'], face: 'blink', ms: 130 },
  { arms: ['together', 'together'], face: 'blow', ms: 110 },
  { arms: ['apart', 'apart'], face: 'blow', ms: 750, headTilt: -3, burst: 'chalk' },
];

const DIP: Pose[] = [
  { arms: ['loose', 'overBag'], face: 'smile', ms: 170, headTilt: 5 },
  { arms: ['loose', 'inBag'], face: 'smile', ms: 170, headTilt: 6 },
];

const hop = (headTilt: number): Pose[] => [
  { arms: ['raised', 'raised'], face: 'joy', ms: 260, headTilt, jump: 14, burst: 'confetti' },
  { arms: ['pumped', 'pumped'], face: 'joy', ms: 220, burst: 'confetti' },
];

/** Each is played pose by pose, and ends at rest. */
export const MOVES = {
  blink: [{ ...AT_REST, face: 'blink', ms: 130 }],
  clap: CLAP,
  chalkUp: [...DIP, ...DIP, ...CLAP],
  cheer: [...hop(-4), ...hop(4), ...hop(-4), { arms: ['raised', 'raised'], face: 'joy', ms: 900 }],
} satisfies Record<string, Pose[]>;
