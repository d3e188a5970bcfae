import { useNavigation } from '@react-navigation/native';
import { AvatarPile } from '@/components/shared/AvatarPile';
import { GroupRow } from '@/components/ui/RowGroup';
import type { GuideCrag } from '@/domain/guide';
import { countOf } from '@/lib/format';
import { useAccount } from '@/services/context';
import { useClimber } from '@/store/climbers';
import { yourStewardship } from '../words';

export function StewardsRow({ crag: { id, stewardIds } }: { crag: GuideCrag }) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const [firstId, ...otherIds] = stewardIds;
  const first = useClimber(firstId ?? userId);

  function who() {
    if (!firstId) return 'This crag has no steward yet';
    if (stewardIds.includes(userId)) return yourStewardship(stewardIds);
    if (!first) return countOf(stewardIds.length, 'steward');
    return first.displayName + (otherIds.length > 0 ? ` and ${countOf(otherIds.length, 'other')}` : '');
  }

  return (
    <GroupRow
      icon="shield-checkmark"
      title="Stewards and team"
      detail={who()}
      onPress={() => navigation.navigate('Team', { teamKind: 'crag', teamId: id })}
    >
      <AvatarPile userIds={stewardIds} />
    </GroupRow>
  );
}
