import { useMutation } from '@tanstack/react-query';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import type { CragEdit } from '@/domain/crags';
import { buzz } from '@/lib/haptics';
import { useServices } from '@/services/context';
import { discardPhotos } from '@/services/photos/discards';
import { ask } from '@/store/question';
import { showToast } from '@/store/toast';
import { useCragEdits } from '../api';

const DONE = { Remove: 'Removed', Withdraw: 'Withdrew' };

interface RemoveButtonProps {
  cragId: string;
  edit: CragEdit;
  verb?: keyof typeof DONE;
  /** What kind of thing it is, and what it is called. */
  subject: string;
  name: string;
  /** What goes with it. */
  warning: string;
  /** A photo that nothing else shows. */
  photoKey?: string | null;
  onRemoved(): void;
}

export function RemoveButton({
  cragId,
  edit,
  verb = 'Remove',
  subject,
  name,
  warning,
  photoKey,
  onRemoved,
}: RemoveButtonProps) {
  const services = useServices();
  const send = useCragEdits(cragId);
  const removal = useMutation({
    async mutationFn() {
      await send(edit);
      if (photoKey) void discardPhotos(services, [photoKey]);
      buzz.deletion();
      showToast({ message: `${DONE[verb]} ${name}` });
    },
  });
  const remove = () => removal.mutate(undefined, { onSuccess: () => onRemoved() });

  async function confirm() {
    if (await ask({ title: `${verb} ${name}?`, message: warning, yes: verb, destructive: true })) remove();
  }

  return (
    <Column>
      <FailureBanner error={removal.error} onRetry={remove} />
      <Button
        variant="danger"
        icon="trash-outline"
        label={`${verb} ${subject}`}
        busy={removal.isPending}
        onPress={confirm}
      />
    </Column>
  );
}
