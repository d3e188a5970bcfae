import type { SaveTarget } from '@/domain/people';
import { buzz } from '@/lib/haptics';
import { useAccount } from '@/services/context';
import { useIsSaved } from '@/store/standing';
import { showFailure } from '@/store/toast';
import { RoundButton, type RoundButtonProps } from '../ui/RoundButton';

interface SaveButtonProps extends Pick<RoundButtonProps, 'variant'> {
  target: SaveTarget;
  name: string;
}

export function SaveButton({ target, name, variant = 'plain' }: SaveButtonProps) {
  const { outbox } = useAccount();
  const saved = useIsSaved(target);
  return (
    <RoundButton
      variant={variant}
      color="accent"
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      label={`${saved ? 'Unsave' : 'Save'} ${name}`}
      onPress={() => {
        buzz.selection();
        outbox.add({ kind: 'setSaved', target, name, saved: !saved }).catch(showFailure);
      }}
    />
  );
}
