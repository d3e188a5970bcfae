import type { Ascent } from '@/domain/ascents';
import { buzz } from '@/lib/haptics';
import type { Account } from '@/services/account/account';
import { ask } from '@/store/question';
import { showFailure, showToast } from '@/store/toast';
import { deletionWarning, signedXp } from '../wording';

/** Above every earlier version's, whatever this phone's clock says, or the server would take it for a replay. */
export const editedAfter = (...versions: (Ascent | undefined)[]) =>
  Math.max(Date.now(), ...versions.map((version) => (version?.editedAt ?? 0) + 1));

/** Logs an ascent, or replaces the version `before`. Rejects when the device cannot store it. */
export async function storeAscent({ outbox }: Account, ascent: Ascent, before?: Ascent) {
  await outbox.add({ kind: 'putAscent', ascent });
  const undo = () =>
    outbox
      .add(
        before
          ? { kind: 'putAscent', ascent: { ...before, editedAt: editedAfter(ascent) } }
          : { kind: 'deleteAscent', ascent },
      )
      .then(() => showToast({ message: before ? 'Edit undone' : 'Ascent removed' }), showFailure);
  const gained = ascent.xpAwarded - (before?.xpAwarded ?? 0);
  buzz.send();
  showToast({
    message: `${before ? 'Updated' : 'Logged'} ${ascent.routeName}`,
    figure: before && gained === 0 ? undefined : signedXp(gained),
    action: { label: 'Undo', onPress: undo },
  });
}

export const askToDelete = ({ standing }: Account, ascent: Ascent) =>
  ask({
    title: 'Delete this ascent?',
    message: deletionWarning(ascent, standing.getState().character),
    yes: 'Delete',
    destructive: true,
  });

export async function eraseAscent({ outbox }: Account, ascent: Ascent) {
  await outbox.add({ kind: 'deleteAscent', ascent });
  buzz.deletion();
  showToast({
    message: 'Ascent deleted',
    figure: ascent.xpAwarded > 0 ? signedXp(-ascent.xpAwarded) : undefined,
  });
}
