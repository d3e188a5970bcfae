import type { ReactNode } from 'react';
import { Logo } from '@/components/art/Logo';
import { Avatar } from '@/components/shared/Avatar';
import { useClimber } from '@/store/climbers';
import type { News } from './news';

const PICTURE_SIZE = 40;

interface Drawn {
  children(name: string, picture: ReactNode): ReactNode;
}

function ClimberSender({ userId, children }: Drawn & { userId: string }) {
  const name = useClimber(userId)?.displayName ?? 'A climber';
  return children(name, <Avatar userId={userId} size={PICTURE_SIZE} />);
}

/** Hands on the name and the picture of whoever some news is from. */
export function Sender({ from, children }: Drawn & Pick<News, 'from'>) {
  if ('userId' in from) return <ClimberSender userId={from.userId}>{children}</ClimberSender>;
  return children(from.title, <Logo size={PICTURE_SIZE} />);
}
