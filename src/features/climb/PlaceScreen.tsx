import { useNavigation } from '@react-navigation/native';
import { Screen } from '@/components/ui/Screen';
import { PlaceSearch } from './components/PlaceSearch';

export function PlaceScreen() {
  const navigation = useNavigation();
  return (
    <Screen title="Choose a place" scroll={false}>
      <PlaceSearch onChosen={() => navigation.goBack()} />
    </Screen>
  );
}
