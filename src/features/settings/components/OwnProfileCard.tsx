import { useNavigation } from '@react-navigation/native';
import { Avatar } from '@/components/shared/Avatar';
import { BesidePicture } from '@/components/shared/BesidePicture';
import { TappableCard } from '@/components/ui/Card';
import { RowChevron } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { useAccount } from '@/services/context';
import { useStanding } from '@/store/standing';

export function OwnProfileCard() {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const name = useStanding(({ character }) => character.displayName);
  const email = useStanding((standing) => standing.email);
  return (
    <TappableCard onPress={() => navigation.navigate('LookEditor')}>
      <BesidePicture picture={<Avatar userId={userId} size={64} />} end={<RowChevron />}>
        <Txt variant="section" numberOfLines={2}>
          {name}
        </Txt>
        <Txt variant="small">{email}</Txt>
        <Txt variant="small" color="accent">
          Edit name and look
        </Txt>
      </BesidePicture>
    </TappableCard>
  );
}
