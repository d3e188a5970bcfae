import type { ReactNode } from 'react';
import { ChallengeMedallion } from '@/components/art/Badges';
import { GatheringScenery } from '@/components/art/GatheringScenery';
import { COVER_BADGE_SIZE, CoverHeading } from '@/components/shared/CoverHeading';
import { OfflineLine } from '@/components/shared/SyncStatus';
import type { ChallengeDoc } from '@/domain/documents';
import { countOf, joinFacts } from '@/lib/format';
import { useAccount } from '@/services/context';
import { useClimber } from '@/store/climbers';
import { PhasePill } from './PhasePill';

export function ChallengeHeading({ challenge, children }: { challenge: ChallengeDoc; children: ReactNode }) {
  const { id, title, organizerId, routeIds } = challenge;
  const { userId } = useAccount();
  const organizer = useClimber(organizerId ?? userId)?.displayName;
  const credit = organizerId && organizer && `Organized by ${organizerId === userId ? 'you' : organizer}`;
  return (
    <CoverHeading
      cover={<GatheringScenery of="challenge" seed={id} />}
      badge={<ChallengeMedallion seed={id} size={COVER_BADGE_SIZE} />}
      status={<PhasePill challenge={challenge} />}
      title={title}
      subtitle={joinFacts(countOf(routeIds.length, 'route'), credit)}
    >
      <OfflineLine />
      {children}
    </CoverHeading>
  );
}
