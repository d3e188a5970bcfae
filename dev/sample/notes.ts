import type { GradeKind } from '@/domain/grades';
import type { AscentStyle } from '@/domain/xp';

export const NOTES: Record<GradeKind, Record<AscentStyle, string[]>> = {
  route: {
    onsight: [
      'Read it right from the ground for once.',
      'Lovely rock all the way. Would do it again.',
      'Nearly blew the last move. Deep breath, high foot, done.',
      'Cold fingers at the start, sun on the top half.',
      'Took my time at every rest and it paid off.',
    ],
    flash: [
      'Watched two people fall off it first, which helped.',
      'Was told about the hidden pocket. No chance without it.',
      'Pumped silly, but the shouting from below got me up.',
    ],
    redpoint: [
      'The drop knee makes the crux. Felt easy in the end.',
      'Last go of the day, with the light going.',
      'Climbed faster through the bottom and had plenty left.',
      'A cool breeze made all the difference.',
    ],
    project: [
      'All the moves done. Now to link them.',
      'Fell at the last hard move twice. Shake out longer at the jug.',
      'Left foot higher before the reach. Come back on a cold morning.',
      'Down to one hang.',
    ],
    attempt: ['Wet at the crux. Lowered off.', 'Just a look. Hard!', 'Tired before I started. Another day.'],
  },
  boulder: {
    onsight: ['No chalk on it and no idea, but it went.', 'Guessed the sequence and got lucky.'],
    flash: [
      'Copied the heel hook and it just worked.',
      'First go, with an ugly top-out.',
      'Perfect friction today.',
    ],
    redpoint: [
      'It’s all in the hips.',
      'Brushed the sloper, waited ten minutes, and it went.',
      'Toe hook, not heel. Obvious afterwards.',
    ],
    project: ['Can do it in two halves.', 'Touched the lip three times. Bring a second pad.'],
    attempt: ['Split a tip.', 'Couldn’t get off the ground.', 'Too warm for those slopers.'],
  },
};
