import type { CountedBand } from '@/domain/cragPyramid';
import { kindOfAll, type RouteFacts } from '@/domain/routes';
import { countOf } from '@/lib/format';

export const countRoutes = (routes: readonly RouteFacts[]) => countOf(routes.length, kindOfAll(routes));

/** A wall of boulders is itself a boulder, so what is on it are problems. */
export const countOnWall = (routes: readonly RouteFacts[]) =>
  countOf(routes.length, kindOfAll(routes) === 'boulder' ? 'problem' : 'route');

const HALF_AN_EMOJI = /\p{Cs}$/u;

/** A long text cut at a word, or a short one as it is. */
export const opening = (text: string, most: number) =>
  text.length <= most
    ? text
    : `${text
        .slice(0, most)
        .replace(HALF_AN_EMOJI, '')
        .replace(/[\s,.;:]+\S*$/, '')
        .replace(/\s+/g, ' ')}…`;

/** "6a: 12 routes": a grade of the pyramid in words. */
export const describeBand = ({ label, count, kind }: CountedBand) => `${label}: ${countOf(count, kind)}`;

export const yourStewardship = (stewardIds: string[]) =>
  `You are ${stewardIds.length > 1 ? 'a' : 'the'} steward`;
