import { useShallow } from 'zustand/react/shallow';
import { countsToward } from '@/domain/challenges';
import type { ChallengeDoc } from '@/domain/documents';
import { useStanding } from '@/store/standing';

/** The ids of the targets that the user has sent. They come from the device's logbook, so they move at once. */
export const useSentTargets = (challenge: ChallengeDoc): string[] =>
  useStanding(
    useShallow(({ ascentsOn }) =>
      challenge.routeIds.filter((routeId) =>
        ascentsOn(routeId).some((ascent) => countsToward(challenge, ascent)),
      ),
    ),
  );
