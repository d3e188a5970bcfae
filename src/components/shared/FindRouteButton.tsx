import { useNavigation } from '@react-navigation/native';
import { Button } from '../ui/Button';

/** An empty state's way to the Climb tab. */
export function FindRouteButton({ label = 'Find a route' }: { label?: string }) {
  const navigation = useNavigation();
  return (
    <Button
      variant="solid"
      label={label}
      onPress={() => navigation.navigate('Tabs', { screen: 'Climb' }, { pop: true })}
    />
  );
}
