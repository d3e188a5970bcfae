import { useNavigation } from '@react-navigation/native';
import { useStewardTasks } from '@/components/shared/useStewardTasks';
import { Banner } from '@/components/ui/Banner';
import { Pill } from '@/components/ui/Pill';
import { GroupRow, RowGroup } from '@/components/ui/RowGroup';
import type { GuideCrag } from '@/domain/guide';
import { countOf, joinFacts } from '@/lib/format';
import { yourStewardship } from '../words';

export function StewardTasks({ crag: { id: cragId, stewardIds } }: { crag: GuideCrag }) {
  const navigation = useNavigation();
  const { routes, requests } = useStewardTasks(cragId);
  const waiting = routes + requests;
  return (
    <>
      <RowGroup>
        <GroupRow
          icon="construct"
          title="Manage crag"
          detail={
            joinFacts(
              routes > 0 && countOf(routes, 'route'),
              requests > 0 && countOf(requests, 'join request'),
            ) || yourStewardship(stewardIds)
          }
          onPress={() => navigation.navigate('ManageCrag', { cragId })}
        >
          {waiting > 0 && <Pill tone="warning" label={`${waiting} waiting`} />}
        </GroupRow>
      </RowGroup>
      {routes > 0 && (
        <Banner
          tone="accent"
          icon="file-tray-full"
          message={`${countOf(routes, 'suggested route')} to decide on`}
          action={{ label: 'Review', onPress: () => navigation.navigate('RouteInbox', { cragId }) }}
        />
      )}
    </>
  );
}
