import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import type { GuideCrag } from '@/domain/guide';
import { useAccount } from '@/services/context';

export function AddRouteButton({ crag, variant }: { crag: GuideCrag; variant: 'link' | 'solid' }) {
  const navigation = useNavigation();
  const isSteward = crag.stewardIds.includes(useAccount().userId);
  const label = isSteward ? 'Add route' : 'Suggest a route';
  return (
    <Button
      variant={variant}
      icon="add"
      label={variant === 'link' && !isSteward ? 'Suggest' : label}
      aria-label={label}
      onPress={() => navigation.navigate('RouteForm', { cragId: crag.id })}
    />
  );
}
