import { dayFromToday, seedChallenge } from '../drive/social';
import { CLIMBERS, idsOf } from './climbers';
import { SAMPLE_CHALLENGE_CODES } from './logins';

export async function loadChallenges(): Promise<void> {
  const organizerId = CLIMBERS.omar.userId;
  await Promise.all([
    seedChallenge({
      id: 'alder-dozen',
      organizerId,
      code: SAMPLE_CHALLENGE_CODES.active,
      title: 'The Alder Dozen',
      firstDay: dayFromToday(-18),
      lastDay: dayFromToday(24),
      rules:
        'Twelve of the valley’s best, at three crags, in any order. An onsight, a flash and a redpoint all count. Whoever ticks the most gets first slice of the cake at Alderford hall.',
      routeIds: [
        'pooh-sticks',
        'early-bird',
        'dipper',
        'old-pike',
        'morning-tide',
        'eel-pie',
        'grey-heron',
        'barn-dance',
        'runcible-spoon',
        'talon-show',
        'kiln-time',
        'quicklime',
      ],
      entrantIds: idsOf('rosa', 'omar', 'sam', 'amara', 'tomas', 'leila', 'ines', 'jonah', 'mei', 'mateo'),
    }),
    seedChallenge({
      id: 'mill-blocks-circuit',
      organizerId,
      code: SAMPLE_CHALLENGE_CODES.upcoming,
      title: 'Mill Blocks Circuit',
      firstDay: dayFromToday(12),
      lastDay: dayFromToday(40),
      rules:
        'Eight problems, each harder than the last. Brush your holds, share your pads, and stay off the rock when it is damp.',
      routeIds: [
        'millpond',
        'sluice',
        'daily-grind',
        'rye-smile',
        'grist',
        'undershot',
        'flour-power',
        'the-millers-thumb',
      ],
      entrantIds: idsOf('kenji', 'priya', 'wren', 'mateo'),
    }),
    seedChallenge({
      id: 'seven-bells',
      organizerId,
      code: SAMPLE_CHALLENGE_CODES.ended,
      title: 'Seven Bells',
      firstDay: dayFromToday(-75),
      lastDay: dayFromToday(-40),
      rules:
        'Seven trad lines on Belfry Towers, led on your own gear. Swinging leads counts for both of you.',
      routeIds: [
        'plain-bob',
        'stairway-to-evensong',
        'organ-pipes',
        'steeplejack',
        'weathercock',
        'bats-in-the-belfry',
        'lightning-conductor',
      ],
      entrantIds: idsOf('rosa', 'gus', 'freya', 'leila', 'sam', 'tomas', 'omar'),
    }),
  ]);
}
