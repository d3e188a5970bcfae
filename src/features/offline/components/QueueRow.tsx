import { memo } from 'react';
import { View } from 'react-native';
import { GradeBadge } from '@/components/shared/GradeBadge';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Txt, useIsCramped } from '@/components/ui/Txt';
import type { Ascent } from '@/domain/ascents';
import { RADIUS, themedStyles } from '@/lib/theme';
import { useAccount } from '@/services/context';
import type { OutboxItem } from '@/services/outbox/changes';
import { openLogSheet } from '@/store/logSheet';
import { closeQueueSheet } from '@/store/outbox';
import { ask } from '@/store/question';
import { showFailure } from '@/store/toast';
import { describeChange } from '../wording';

function fix(ascent: Ascent) {
  closeQueueSheet();
  openLogSheet({ route: ascent, ascent });
}

/** A change that waits its turn, or a refused one with its reason and the ways out. */
export const QueueRow = memo(function QueueRow({ item }: { item: OutboxItem }) {
  const styles = useStyles();
  const { outbox } = useAccount();
  const cramped = useIsCramped();
  const lines = cramped ? 4 : 2;
  const { change, refusal } = item;
  const { icon, title, detail } = describeChange(change);

  async function discard() {
    const message = 'It will be gone from this phone, and never sent.';
    if (await ask({ title: 'Discard this change?', message, yes: 'Discard', destructive: true }))
      await outbox.discard(item).catch(showFailure);
  }

  return (
    <Column testID="queue-row">
      <Row gap={12} align={cramped ? 'flex-start' : 'center'}>
        {change.kind === 'putAscent' ? (
          <GradeBadge graded={change.ascent} />
        ) : (
          <View style={styles.tile}>
            <Icon name={icon} color="accent" />
          </View>
        )}
        <Column fill gap={0}>
          <Txt variant="strong" numberOfLines={lines}>
            {title}
          </Txt>
          {refusal === null ? (
            <Txt variant="small" numberOfLines={lines}>
              {detail}
            </Txt>
          ) : (
            <Txt variant="small" color="danger">
              {refusal}
            </Txt>
          )}
        </Column>
      </Row>
      {refusal !== null && (
        <Row wrap justify="flex-end">
          <Button label="Discard" aria-label={`Discard ${title}`} onPress={discard} />
          {change.kind === 'putAscent' && (
            <Button
              variant="solid"
              icon="create-outline"
              label="Fix"
              aria-label={`Fix ${title}`}
              onPress={() => fix(change.ascent)}
            />
          )}
        </Row>
      )}
    </Column>
  );
});

const useStyles = themedStyles((colors) => ({
  tile: {
    width: 46,
    height: 42,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentWash,
  },
}));
