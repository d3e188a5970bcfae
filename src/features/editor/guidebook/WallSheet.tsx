import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useLeaveGuard } from '@/components/shared/useLeaveGuard';
import { PhotoField } from '@/components/shared/PhotoField';
import { usePhotoDraft } from '@/components/shared/usePhotoDraft';
import { FormField } from '@/components/ui/Field';
import { wallInputSchema } from '@/domain/crags';
import type { Guide, GuideWall } from '@/domain/guide';
import { routesOnWall } from '@/domain/guideRows';
import { countOf } from '@/lib/format';
import { hasAny, trackChanges } from '@/lib/trackChanges';
import { useCragEdits } from '../api';
import { FormSheet } from '../components/FormSheet';
import { RemoveButton } from '../components/RemoveButton';
import { removalWarning } from '../words';

const resolver = zodResolver(wallInputSchema.pick({ name: true }));

interface WallSheetProps {
  guide: Guide;
  /** Without it a new wall is added. */
  wall?: GuideWall;
  onAdded?: (wallId: string) => void;
  onRemoved?: () => void;
  onClose(): void;
}

export function WallSheet({ guide, wall, onAdded, onClose, onRemoved = onClose }: WallSheetProps) {
  const send = useCragEdits(guide.crag.id);
  const form = useForm({ resolver, defaultValues: { name: wall?.name ?? '' } });
  const topo = usePhotoDraft(wall?.topoPhotoKey);
  const dirty = form.formState.isDirty || topo.dirty;
  const leave = useLeaveGuard(dirty);
  const [{ wallId, firstSectorId, changesIn }] = useState(() => ({
    wallId: wall?.id ?? randomUUID(),
    firstSectorId: randomUUID(),
    changesIn: trackChanges(wall && { name: wall.name, topoPhotoKey: wall.topoPhotoKey }),
  }));

  const saving = useMutation({
    mutationFn: (name: string) =>
      topo.save((topoPhotoKey) => {
        const changes = changesIn({ name, topoPhotoKey });
        return send(
          !wall && { action: 'addWall', wallId, firstSectorId, wall: { name, topoPhotoKey } },
          hasAny(changes) && { action: 'updateWall', wallId, changes },
        );
      }),
  });
  const submit = form.handleSubmit(({ name }) =>
    saving.mutate(name, {
      onSuccess() {
        onClose();
        onAdded?.(wallId);
      },
    }),
  );

  return (
    <FormSheet
      title={wall ? 'Edit wall' : 'New wall'}
      dirty={dirty}
      onClose={onClose}
      action="Save wall"
      request={{ isPending: saving.isPending, error: topo.unresolved(saving.error) }}
      onSubmit={submit}
    >
      <FormField
        control={form.control}
        name="name"
        label="Wall name"
        hint="A face, a buttress or a boulder."
        autoCapitalize="words"
        autoCorrect={false}
      />
      <PhotoField label="Topo" hint="Its routes are numbered in the order of the list." draft={topo} />
      {wall && guide.walls.some(({ id }) => id !== wallId) && (
        <RemoveButton
          cragId={guide.crag.id}
          edit={{ action: 'removeWall', wallId }}
          subject="wall"
          name={wall.name}
          warning={removalWarning(
            routesOnWall(wall).length,
            wall.topoPhotoKey !== null && 'topo',
            wall.sectors.length > 1 && countOf(wall.sectors.length, 'sector'),
          )}
          photoKey={wall.topoPhotoKey}
          onRemoved={() => leave(onRemoved)}
        />
      )}
    </FormSheet>
  );
}
