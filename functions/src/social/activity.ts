import { recountRoute } from './entries';
import { shareRouteWithCrews } from './feed';

/**
 * Brings what others see of a climber on one route (crew feeds, crew projects and challenge standings) in
 * line with their ascents. Call it once a change to those ascents, or the route's approval, has committed.
 */
export async function shareRouteActivity(userId: string, routeId: string): Promise<void> {
  await Promise.all([shareRouteWithCrews(userId, routeId), recountRoute(userId, routeId)]);
}
