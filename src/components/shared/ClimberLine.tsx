import { useAccount } from '@/services/context';
import { useClimber } from '@/store/climbers';
import { useIsOffline } from '@/store/connection';
import { Bone } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { Avatar } from './Avatar';

const NAME_HEIGHT = 21;

/** A climber's avatar and name, with a line beneath. It fills the row that holds it. */
export function ClimberLine({ userId, detail, size }: { userId: string; detail?: string; size?: number }) {
  const climber = useClimber(userId);
  const isMe = userId === useAccount().userId;
  const coming = !useIsOffline() && climber === undefined;
  return (
    <Row fill gap={12}>
      <Avatar userId={userId} size={size} />
      <Column fill gap={0}>
        {coming ? (
          <Column justify="center" style={{ height: NAME_HEIGHT }}>
            <Bone width="55%" />
          </Column>
        ) : (
          <Row gap={6}>
            <Txt variant="strong" numberOfLines={1} style={{ flexShrink: 1 }}>
              {climber?.displayName ?? 'A climber'}
            </Txt>
            {isMe && (
              <Txt variant="label" color="accent">
                You
              </Txt>
            )}
          </Row>
        )}
        {Boolean(detail) && (
          <Txt variant="small" numberOfLines={2}>
            {detail}
          </Txt>
        )}
      </Column>
    </Row>
  );
}
