import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { OfflineLine } from '@/components/shared/SyncStatus';
import { useOrigin } from '@/components/shared/useOrigin';
import { PageName } from '@/components/ui/PageName';
import { Column } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { kmBetween } from '@/domain/geo';
import { formatDistance, joinWholeFacts } from '@/lib/format';
import { SPACE } from '@/lib/theme';
import type { LoadedGuide } from '@/services/catalogue/catalogue';
import { useAccount } from '@/services/context';
import { useUnits } from '@/store/standing';
import { countRoutes } from '../words';
import { ConditionsNow } from './ConditionsNow';
import { CragHero } from './CragHero';
import { Notices } from './Notices';
import { StewardTasks } from './StewardTasks';

function KeyFacts({ guide: { crag, routes } }: { guide: LoadedGuide }) {
  const { origin } = useOrigin();
  const units = useUnits();
  return (
    <Txt variant="mono" color="muted">
      {joinWholeFacts(
        origin && formatDistance(kmBetween(origin, crag), units),
        crag.approachMinutes !== null && `${crag.approachMinutes} min walk`,
        routes.length > 0 && countRoutes(routes),
      )}
    </Txt>
  );
}

/** What a visitor wants to know before driving: is it open, dry and quiet. */
export const VisitorBriefing = memo(function VisitorBriefing({ guide }: { guide: LoadedGuide }) {
  const { crag } = guide;
  const isSteward = crag.stewardIds.includes(useAccount().userId);
  return (
    <>
      <CragHero crag={crag} />
      <Column style={styles.body}>
        <Column gap={2} style={styles.heading}>
          <PageName name={crag.name} />
          <KeyFacts guide={guide} />
          <ConditionsNow cragId={crag.id} />
        </Column>
        <OfflineLine />
        <Notices notices={crag.notices} withComing />
        {isSteward && <StewardTasks crag={crag} />}
      </Column>
    </>
  );
});

const styles = StyleSheet.create({
  body: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.cardGap },
  heading: { marginTop: 14, marginBottom: -4 },
});
