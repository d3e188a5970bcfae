import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { CragPhoto } from '@/components/shared/CragPhoto';
import { useStewardTasks } from '@/components/shared/useStewardTasks';
import { Pill } from '@/components/ui/Pill';
import { GroupRow, RowGroup } from '@/components/ui/RowGroup';
import { Column } from '@/components/ui/Stack';
import { localDay } from '@/domain/days';
import type { GuideCrag } from '@/domain/guide';
import { isInForce } from '@/domain/notices';
import { countOf, formatPoint, joinFacts } from '@/lib/format';
import { useNow } from '@/lib/useNow';
import { CoverCard } from './CoverCard';

const Waiting = ({ count }: { count: number }) =>
  count > 0 && <Pill tone="warning" label={`${count} waiting`} />;

/** All that a steward keeps besides the guidebook. */
export const CragDuties = memo(function CragDuties({ crag }: { crag: GuideCrag }) {
  const navigation = useNavigation();
  const cragId = crag.id;
  const { routes, requests } = useStewardTasks(cragId);
  const today = localDay(useNow());
  const showing = crag.notices.filter((notice) => isInForce(notice, today));
  return (
    <Column>
      <CoverCard
        action="Edit the details"
        picture={<CragPhoto crag={crag} style={styles.hero} />}
        name={crag.name}
        detail={joinFacts(
          formatPoint(crag),
          crag.approachMinutes !== null && `${crag.approachMinutes} min walk`,
        )}
        onPress={() => navigation.navigate('CragDetails', { cragId })}
      />
      <RowGroup>
        <GroupRow
          icon="file-tray-full"
          title="Inbox"
          detail="Suggested routes"
          onPress={() => navigation.navigate('RouteInbox', { cragId })}
        >
          <Waiting count={routes} />
        </GroupRow>
        <GroupRow
          icon="people"
          title="Team"
          detail={countOf(crag.stewardIds.length, 'steward')}
          onPress={() => navigation.navigate('Team', { teamKind: 'crag', teamId: cragId })}
        >
          <Waiting count={requests} />
        </GroupRow>
        <GroupRow
          icon="megaphone"
          title="Notices"
          detail={
            crag.notices.length > 0
              ? `${showing.length} of ${crag.notices.length} in force today`
              : 'Closures, parking and crowds'
          }
          onPress={() => navigation.navigate('CragNotices', { cragId })}
        />
      </RowGroup>
    </Column>
  );
});

const styles = StyleSheet.create({ hero: { height: 116 } });
