import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { TappableCard } from '@/components/ui/Card';
import { RowChevron } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { useAccount } from '@/services/context';
import { useStanding } from '@/store/standing';

export function OwnProfileCard() {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const name = useStanding(({ character }) => character.displayName);
  const email = useStanding((standing) => standing.email);
  return (
    <TappableCard style={styles.card} onPress={() => navigation.navigate('LookEditor')}>
      <Avatar userId={userId} size={64} />
      <Column fill gap={1}>
        <Txt variant="section" numberOfLines={2}>
          {name}
        </Txt>
        <Txt variant="small" numberOfLines={1}>
          {email}
        </Txt>
        <Txt variant="small" color="accent">
          Edit name and look
        </Txt>
      </Column>
      <RowChevron />
    </TappableCard>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center', gap: 14 } });
