import { CragCard } from '@/components/shared/CragCard';
import { RouteRow } from '@/components/shared/RouteRow';
import { type CragMatch, type RouteResult, routesIn } from '@/domain/finding';

export type Result = CragMatch | RouteResult;

export const resultKey = (result: Result) => ('route' in result ? result.route.id : result.crag.id);

export function ResultCard({ result }: { result: Result }) {
  if ('route' in result) return <RouteRow route={result.route} cragName={result.crag.name} km={result.km} />;
  return <CragCard crag={result.crag} km={result.km} matching={routesIn(result.byType)} />;
}
