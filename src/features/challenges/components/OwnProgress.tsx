import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import type { ChallengeDoc } from '@/domain/documents';
import { useStanding } from '@/store/standing';
import { useSentTargets } from '../useSentTargets';

export function OwnProgress({ challenge }: { challenge: ChallengeDoc }) {
  const sent = useSentTargets(challenge).length;
  const isCounted = useStanding(({ loaded }) => loaded);
  const total = challenge.routeIds.length;
  const complete = sent === total;
  return (
    <Column gap={6}>
      <Row wrap gap={5} justify="space-between">
        <Row gap={5}>
          <Icon
            name={complete ? 'trophy' : 'checkmark-circle'}
            size={16}
            color={complete ? 'star' : 'accent'}
          />
          <Txt variant="control">{complete ? 'Complete' : 'Joined'}</Txt>
        </Row>
        <Txt variant="mono">{`${isCounted ? sent : '–'} of ${total} sent`}</Txt>
      </Row>
      <ProgressBar label="Your progress" fraction={sent / total} />
    </Column>
  );
}
