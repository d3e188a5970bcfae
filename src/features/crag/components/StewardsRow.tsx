import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { GroupRow } from '@/components/ui/RowGroup';
import { Row } from '@/components/ui/Stack';
import type { GuideCrag } from '@/domain/guide';
import { countOf } from '@/lib/format';
import { RADIUS, themedStyles } from '@/lib/theme';
import { useAccount } from '@/services/context';
import { useClimber } from '@/store/climbers';

const MOST_AVATARS = 3;
const OVERLAP = 12;

export function StewardsRow({ crag: { id, stewardIds } }: { crag: GuideCrag }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const [firstId, ...otherIds] = stewardIds;
  const first = useClimber(firstId ?? userId);

  function who() {
    if (!firstId) return 'This crag has no steward yet';
    if (stewardIds.includes(userId)) return `You are ${otherIds.length > 0 ? 'a' : 'the'} steward`;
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
      <Row gap={0} style={styles.avatars}>
        {stewardIds.slice(0, MOST_AVATARS).map((stewardId) => (
          <View key={stewardId} style={styles.ring}>
            <Avatar userId={stewardId} size={30} />
          </View>
        ))}
      </Row>
    </GroupRow>
  );
}

const useStyles = themedStyles((colors) => ({
  avatars: { paddingLeft: OVERLAP },
  ring: { marginLeft: -OVERLAP, padding: 2, borderRadius: RADIUS.pill, backgroundColor: colors.card },
}));
