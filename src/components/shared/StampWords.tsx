import type { ReactNode } from 'react';
import { type RouteStamp, TYPE_NAMES } from '@/domain/routes';
import { joinFacts } from '@/lib/format';
import { Txt } from '../ui/Txt';
import { BesideGrade } from './BesideGrade';

interface StampWordsProps {
  route: RouteStamp;
  withCrag?: boolean;
  end: ReactNode;
}

/** A route's grade, name, type and crag, as feeds and pickers show them. */
export function StampWords({ route, withCrag = true, end }: StampWordsProps) {
  return (
    <BesideGrade graded={route} end={end}>
      <Txt variant="strong" numberOfLines={2}>
        {route.routeName}
      </Txt>
      <Txt variant="small" numberOfLines={2}>
        {joinFacts(TYPE_NAMES[route.routeType], withCrag && route.cragName)}
      </Txt>
    </BesideGrade>
  );
}
