import { CragScreen } from './CragScreen';
import { RouteScreen } from './RouteScreen';
import { TopoScreen } from './TopoScreen';

export const cragScreens = {
  Crag: { screen: CragScreen, linking: 'crag/:cragId' },
  Route: { screen: RouteScreen, linking: 'crag/:cragId/route/:routeId' },
  // A swipe pans the topo, so it must not also go back.
  Topo: {
    screen: TopoScreen,
    options: { animation: 'fade', gestureEnabled: false } as const,
    linking: 'crag/:cragId/topo/:wallId',
  },
};
