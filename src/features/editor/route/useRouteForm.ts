import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useLeaveGuard } from '@/components/shared/useLeaveGuard';
import type { CragEdit } from '@/domain/crags';
import type { RouteFacts, RouteInput } from '@/domain/routes';
import { lengthIn } from '@/lib/format';
import { hasAny, trackChanges } from '@/lib/trackChanges';
import { useUnits } from '@/store/standing';
import { routeFormSchema, typedRoute } from '../forms';

/** All that is known of a route before anything is typed. */
export type RouteStart = Pick<RouteFacts, 'id' | 'sectorId' | 'type'>;

const placedInputOf = (route: RouteFacts): RouteInput & { sectorId: string } => ({
  ...route,
  grade: route.gradeLabel,
  lengthFt: lengthIn(route, 'imperial'),
  description: route.description ?? '',
});

export function useRouteForm(start: RouteStart | RouteFacts) {
  const routeId = start.id;
  const [{ units, opened }] = useState({ units: useUnits(), opened: start });
  const [resolver] = useState(() => zodResolver(routeFormSchema(units)));
  const [changesIn] = useState(() => trackChanges('name' in opened ? placedInputOf(opened) : undefined));
  const form = useForm({ resolver, defaultValues: typedRoute(opened, units) });
  const [sectorId, setSectorId] = useState(opened.sectorId);
  const leave = useLeaveGuard(form.formState.isDirty || sectorId !== opened.sectorId);

  /** The edits that bring the stored route in line with the form. `always` sends an update with no changes too. */
  function correctionsFor(values: RouteInput, { always = false } = {}): (CragEdit | false)[] {
    const { sectorId: movedTo, ...changes } = changesIn({ ...values, sectorId });
    return [
      movedTo !== undefined && { action: 'moveRoute', routeId, sectorId, beforeId: null },
      (always || hasAny(changes)) && { action: 'updateRoute', routeId, changes },
    ];
  }

  return { form, units, sectorId, setSectorId, correctionsFor, leave };
}
export type RouteForm = ReturnType<typeof useRouteForm>;
