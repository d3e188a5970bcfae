import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useLeaveGuard } from '@/components/shared/useLeaveGuard';
import { usePhotoDraft } from '@/components/shared/usePhotoDraft';
import { typedPositionSchema, writePosition } from '@/domain/coordinates';
import type { Point } from '@/domain/geo';
import type { GuideCrag } from '@/domain/guide';
import { Refusal } from '@/domain/refusal';
import { hasAny, trackChanges } from '@/lib/trackChanges';
import { useAccount, useServices } from '@/services/context';
import type { Locator } from '@/services/ports';
import { useCragCreation, useCragEdits } from '../api';
import { cragFormSchema, type CragValues, typedCrag } from '../forms';

async function fixFrom(locator: Locator): Promise<Point> {
  const instead = 'Tap the map or type coordinates.';
  if (!(await locator.requestPermission())) throw new Refusal(`Location is off for Cragling. ${instead}`);
  return locator
    .freshFix()
    .catch(() => Promise.reject(new Refusal(`Your phone found no position. ${instead}`)));
}

/** The form of `crag`, or of a new crag that may already have its place. */
export function useCragForm(cragId: string, { crag, at = crag }: { crag?: GuideCrag; at?: Point }) {
  const { locator } = useServices();
  const { queries } = useAccount();
  const create = useCragCreation(cragId);
  const send = useCragEdits(cragId);
  const form = useForm({ resolver: zodResolver(cragFormSchema), defaultValues: typedCrag(at, crag) });
  const photo = usePhotoDraft(crag?.heroPhotoKey);
  const leave = useLeaveGuard(form.formState.isDirty || photo.dirty);
  const [changesIn] = useState(() =>
    // The position is compared as the form shows it, so that rounding alone never moves a crag.
    trackChanges<CragValues & Pick<GuideCrag, 'heroPhotoKey'>>(
      crag && { ...crag, position: typedPositionSchema.parse(writePosition(crag)) },
    ),
  );

  const locating = useMutation({
    async mutationFn({ asked }: { asked: boolean }) {
      const before = form.getValues('position');
      const position = writePosition(await fixFrom(locator));
      // A slow fix never overwrites what was typed or tapped meanwhile.
      if (form.getValues('position') !== before) return;
      if (asked) form.setValue('position', position, { shouldDirty: true, shouldValidate: true });
      else form.resetField('position', { defaultValue: position });
    },
  });

  const saving = useMutation({
    mutationFn: (values: CragValues) =>
      photo.save(async (heroPhotoKey) => {
        const { position, ...others } = changesIn({ ...values, heroPhotoKey });
        const changes = { ...others, ...position };
        if (!crag) await create({ ...values, ...values.position, heroPhotoKey });
        await send(hasAny(changes) && { action: 'updateCrag', changes });
        // Its weather was another place's.
        if (position)
          void queries.invalidateQueries({ predicate: ({ queryKey }) => queryKey.includes(cragId) });
      }),
  });

  return { form, photo, locating, saving, leave };
}
export type CragForm = ReturnType<typeof useCragForm>;
