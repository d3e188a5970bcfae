import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/ui/Screen';

function CragScreen(_: StaticScreenProps<{ cragId: string }>) {
  return <Screen title="Crag">{null}</Screen>;
}
function RouteScreen(_: StaticScreenProps<{ cragId: string; routeId: string }>) {
  return <Screen title="Route">{null}</Screen>;
}
export const cragScreens = {
  Crag: { screen: CragScreen, linking: 'crag/:cragId' },
  Route: { screen: RouteScreen, linking: 'crag/:cragId/route/:routeId' },
};
