import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '@/services/context';
import { useClimber } from '@/store/climbers';
import { useIsOffline } from '@/store/connection';
import { Bone } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { Avatar } from './Avatar';
import { BesidePicture, type BesidePictureProps } from './BesidePicture';

const NAME_HEIGHT = 21;

interface ClimberLineProps extends Pick<BesidePictureProps, 'end'> {
  userId: string;
  detail?: string;
  size?: number;
  /** Goes before the avatar. */
  lead?: ReactNode;
}

/** A climber's avatar and name, with a line beneath. */
export function ClimberLine({ userId, detail, size, lead, end }: ClimberLineProps) {
  const climber = useClimber(userId);
  const isMe = userId === useAccount().userId;
  const coming = !useIsOffline() && climber === undefined;
  const avatar = <Avatar userId={userId} size={size} />;
  return (
    <BesidePicture
      picture={
        lead ? (
          <Row gap={6}>
            {lead}
            {avatar}
          </Row>
        ) : (
          avatar
        )
      }
      end={end}
    >
      {coming ? (
        <Column justify="center" style={styles.coming}>
          <Bone width="55%" />
        </Column>
      ) : (
        <Row wrap gap={6} style={styles.naming}>
          <Txt variant="strong" numberOfLines={2} style={styles.name}>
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
    </BesidePicture>
  );
}

const styles = StyleSheet.create({
  coming: { height: NAME_HEIGHT },
  naming: { rowGap: 0 },
  name: { maxWidth: '100%' },
});
