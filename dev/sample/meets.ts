import { idsOf } from './climbers';

/**
 * The days on which people climbed together: they fill the crews' feeds and the challenges' standings, and
 * put several climbers on Grey Heron. Each tries those of the routes that are within their reach.
 */
export const MEETS = [
  {
    daysAgo: 68,
    routeIds: ['plain-bob', 'stairway-to-evensong', 'steeplejack'],
    userIds: idsOf('rosa', 'gus', 'freya', 'leila', 'sam'),
  },
  {
    daysAgo: 54,
    routeIds: ['weathercock', 'bats-in-the-belfry', 'lightning-conductor'],
    userIds: idsOf('gus', 'freya', 'sam', 'tomas'),
  },
  { daysAgo: 47, routeIds: ['organ-pipes', 'weathercock'], userIds: idsOf('rosa', 'freya', 'omar') },
  { daysAgo: 23, routeIds: ['slow-wingbeat', 'grey-heron'], userIds: idsOf('rosa', 'amara', 'sam', 'tomas') },
  {
    daysAgo: 10,
    routeIds: ['early-bird', 'dipper', 'morning-tide', 'stone-the-crows'],
    userIds: idsOf('rosa', 'amara', 'sam', 'tomas', 'jonah'),
  },
  {
    daysAgo: 8,
    routeIds: ['pooh-sticks', 'dipper', 'eel-pie', 'grey-heron'],
    userIds: idsOf('leila', 'omar', 'ines', 'mei', 'mateo'),
  },
  {
    daysAgo: 5,
    routeIds: ['daily-grind', 'grist', 'trapdoor', 'the-millers-thumb'],
    userIds: idsOf('rosa', 'kenji', 'priya', 'wren'),
  },
  {
    daysAgo: 4,
    routeIds: ['barn-dance', 'runcible-spoon', 'talon-show'],
    userIds: idsOf('tomas', 'leila', 'jonah'),
  },
  { daysAgo: 2, routeIds: ['eel-pie', 'the-bill-please', 'grey-heron'], userIds: idsOf('rosa', 'amara') },
  { daysAgo: 1, routeIds: ['kiln-time', 'quicklime', 'short-fuse'], userIds: idsOf('ines', 'omar', 'tomas') },
  { daysAgo: 0, routeIds: ['undershot', 'flour-power', 'stoneground'], userIds: idsOf('kenji', 'mateo') },
  { daysAgo: 0, routeIds: ['pooh-sticks', 'old-pike'], userIds: idsOf('sam') },
];
