import { memo } from 'react';
import { BesideGrade } from '@/components/shared/BesideGrade';
import { FindRouteButton } from '@/components/shared/FindRouteButton';
import { FailureBanner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Txt } from '@/components/ui/Txt';
import { STYLE_NAMES } from '@/domain/ascents';
import { formatDay, joinFacts } from '@/lib/format';
import { useIsOffline } from '@/store/connection';
import { useLogbookSetback, useStanding } from '@/store/standing';

const SHOWN = 5;

function NoXp() {
  const loaded = useStanding((standing) => standing.loaded);
  const offline = useIsOffline();
  const setback = useLogbookSetback();
  if (!loaded) {
    if (offline) return <Txt color="muted">Your ascents will load when you are back online.</Txt>;
    return setback ? (
      <FailureBanner error={setback.error} onRetry={setback.retry} />
    ) : (
      <SkeletonRows count={2} />
    );
  }
  return (
    <EmptyState drawing="logbook" title="No XP yet" message="Log a climb, and what it earned shows here.">
      <FindRouteButton />
    </EmptyState>
  );
}

export const RecentXp = memo(function RecentXp() {
  const ascents = useStanding((standing) => standing.ascents);
  const recent = ascents.filter(({ xpAwarded }) => xpAwarded > 0).slice(0, SHOWN);
  return (
    <Section title="Recent XP">
      {recent.length === 0 && <NoXp />}
      {recent.map((ascent) => (
        <Card key={ascent.id} accessible>
          <BesideGrade
            graded={ascent}
            end={
              <Txt variant="mono" color="accent">
                +{ascent.xpAwarded} XP
              </Txt>
            }
          >
            <Txt variant="strong" numberOfLines={2}>
              {ascent.routeName}
            </Txt>
            <Txt variant="small">{joinFacts(STYLE_NAMES[ascent.style], formatDay(ascent.date))}</Txt>
          </BesideGrade>
        </Card>
      ))}
    </Section>
  );
});
