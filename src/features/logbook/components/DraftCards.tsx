import { BesideGrade } from '@/components/shared/BesideGrade';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { useAccount } from '@/services/context';
import { openLogSheet } from '@/store/logSheet';
import { ask } from '@/store/question';
import { showFailure } from '@/store/toast';
import { useDrafts } from '../useDrafts';

const askToDropDraft = () =>
  ask({
    title: 'Discard this draft?',
    message: 'What you entered in it will be gone.',
    yes: 'Discard',
    destructive: true,
  });

export function DraftCards() {
  const { outbox } = useAccount();
  return useDrafts().map((draft) => {
    const { ascent } = draft.change;
    return (
      <Card key={draft.position} testID="draft-card">
        <BesideGrade graded={ascent}>
          <Txt variant="strong" numberOfLines={2}>
            {ascent.routeName}
          </Txt>
          <Txt variant="small" color="danger">
            Not saved. {draft.refusal}
          </Txt>
        </BesideGrade>
        <Row wrap justify="flex-end">
          <Button
            label="Discard"
            aria-label={`Discard the draft of ${ascent.routeName}`}
            onPress={async () => (await askToDropDraft()) && outbox.discard(draft).catch(showFailure)}
          />
          <Button
            variant="solid"
            icon="create-outline"
            label="Fix"
            aria-label={`Fix the draft of ${ascent.routeName}`}
            onPress={() => openLogSheet({ route: ascent, ascent })}
          />
        </Row>
      </Card>
    );
  });
}
