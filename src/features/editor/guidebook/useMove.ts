import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { CragEdit } from '@/domain/crags';
import { buzz } from '@/lib/haptics';
import { useHardwareBack } from '@/services/hardwareBack';
import { hideToast, showToast } from '@/store/toast';
import { useCragEdits } from '../api';
import { moveEdit, type Part } from './rows';

/** Picking a part up and putting it down: two taps and one edit, however far it goes. */
export function useMove(cragId: string, onPickUp?: () => void) {
  const send = useCragEdits(cragId);
  const [part, setPart] = useState<Part | null>(null);
  const placing = useMutation({ mutationFn: (edit: CragEdit) => send(edit) });

  function place(edit: CragEdit) {
    if (placing.isPending) return;
    placing.mutate(edit, {
      onSuccess() {
        showToast({ message: `Moved ${part?.name}` });
        setPart(null);
      },
    });
  }

  const cancel = () => setPart(null);
  useHardwareBack(cancel, part !== null);

  return {
    part,
    isPending: placing.isPending,
    error: placing.error,
    cancel,
    pickUp(picked: Part) {
      buzz.selection();
      hideToast();
      placing.reset();
      setPart(picked);
      onPickUp?.();
    },
    putDown: (parentId: string, beforeId: string | null) => part && place(moveEdit(part, parentId, beforeId)),
    retry: () => placing.variables && place(placing.variables),
  };
}
export type Move = ReturnType<typeof useMove>;
