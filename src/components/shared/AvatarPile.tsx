import { View } from 'react-native';
import { RADIUS, themedStyles } from '@/lib/theme';
import { Row } from '../ui/Stack';
import { Avatar } from './Avatar';

const OVERLAP = 12;

/** The first few of some climbers, overlapping on a card. */
export function AvatarPile({ userIds, most = 3 }: { userIds: readonly string[]; most?: number }) {
  const styles = useStyles();
  return (
    <Row gap={0} style={styles.pile}>
      {userIds.slice(0, most).map((userId) => (
        <View key={userId} style={styles.ring}>
          <Avatar userId={userId} size={30} />
        </View>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  pile: { paddingLeft: OVERLAP },
  ring: { marginLeft: -OVERLAP, padding: 2, borderRadius: RADIUS.pill, backgroundColor: colors.card },
}));
