import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useLeaveGuard } from '@/components/shared/useLeaveGuard';
import { z } from 'zod';
import { FormField } from '@/components/ui/Field';
import type { GuideSector, GuideWall } from '@/domain/guide';
import { nameSchema } from '@/domain/limits';
import { hasAny, trackChanges } from '@/lib/trackChanges';
import { useCragEdits } from '../api';
import { FormSheet } from '../components/FormSheet';
import { RemoveButton } from '../components/RemoveButton';
import { removalWarning } from '../words';

const resolver = zodResolver(z.object({ name: nameSchema }));

interface SectorSheetProps {
  cragId: string;
  wall: GuideWall;
  /** Without it a new sector is added. */
  sector?: GuideSector;
  onClose(): void;
}

export function SectorSheet({ cragId, wall, sector, onClose }: SectorSheetProps) {
  const send = useCragEdits(cragId);
  const form = useForm({ resolver, defaultValues: { name: sector?.name ?? '' } });
  const [sectorId] = useState(() => sector?.id ?? randomUUID());
  const [changesIn] = useState(() => trackChanges(sector && { name: sector.name }));

  const saving = useMutation({
    mutationFn: (name: string) =>
      send(
        !sector && { action: 'addSector', sectorId, wallId: wall.id, name },
        hasAny(changesIn({ name })) && { action: 'renameSector', sectorId, name },
      ),
  });
  useLeaveGuard(form.formState.isDirty);
  const submit = form.handleSubmit(({ name }) => saving.mutate(name, { onSuccess: onClose }));

  return (
    <FormSheet
      title={sector ? 'Edit sector' : 'New sector'}
      dirty={form.formState.isDirty}
      onClose={onClose}
      action="Save sector"
      request={saving}
      onSubmit={submit}
    >
      <FormField
        control={form.control}
        name="name"
        label="Sector name"
        hint="A stretch of the wall, like Left side."
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      {sector && wall.sectors.some(({ id }) => id !== sectorId) && (
        <RemoveButton
          cragId={cragId}
          edit={{ action: 'removeSector', sectorId }}
          subject="sector"
          name={sector.name}
          warning={removalWarning(wall.sectors.find(({ id }) => id === sectorId)?.routes.length ?? 0)}
          onRemoved={onClose}
        />
      )}
    </FormSheet>
  );
}
