import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AvatarPile } from '@/components/shared/AvatarPile';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { GroupRow, RowGroup } from '@/components/ui/RowGroup';
import { Column } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import type { ChallengeDoc } from '@/domain/documents';
import { countOf } from '@/lib/format';
import { datesInWords } from '../words';

const SHORT_RULES_CHARS = 240;

function Rules({ text }: { text: string }) {
  const [unfolded, setUnfolded] = useState(false);
  const isLong = text.length > SHORT_RULES_CHARS;
  return (
    <Card gap={2}>
      <Txt role="heading" aria-level={2} variant="label">
        Rules
      </Txt>
      <Txt numberOfLines={isLong && !unfolded ? 4 : undefined}>{text}</Txt>
      {isLong && (
        <Button
          variant="link"
          label={unfolded ? 'Show less' : 'Read all the rules'}
          aria-expanded={unfolded}
          style={styles.fold}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </Card>
  );
}

export function ChallengeFacts({ challenge, entrantIds }: { challenge: ChallengeDoc; entrantIds: string[] }) {
  const { entrantCount } = challenge;
  const rules = challenge.rules.trim();
  return (
    <Column>
      <RowGroup>
        <GroupRow icon="calendar" title={datesInWords(challenge)} detail="Sends dated on these days count." />
        <GroupRow
          icon="people"
          title={entrantCount > 0 ? countOf(entrantCount, 'participant') : 'No participants yet'}
        >
          <AvatarPile userIds={entrantIds} />
        </GroupRow>
      </RowGroup>
      {rules !== '' && <Rules text={rules} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  fold: { alignSelf: 'flex-start', marginBottom: -8 },
});
