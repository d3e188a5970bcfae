import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { BesideGrade } from '@/components/shared/BesideGrade';
import { Banner, FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import type { RouteDoc } from '@/domain/documents';
import { formatAgo, joinFacts } from '@/lib/format';
import { SPACE } from '@/lib/theme';
import { useNow } from '@/lib/useNow';
import { useClimber } from '@/store/climbers';
import { useUnits } from '@/store/standing';
import { showToast } from '@/store/toast';
import { useCragEdits } from '../api';
import { routeFigures } from '../words';

function Byline({ userId, createdAt }: { userId: string; createdAt: number }) {
  const author = useClimber(userId);
  return (
    <Row>
      <Avatar userId={userId} size={26} />
      <Txt variant="small" style={styles.byline}>
        {joinFacts(author?.displayName, formatAgo(createdAt, useNow()))}
      </Txt>
    </Row>
  );
}

interface SuggestionCardProps {
  route: RouteDoc;
  place?: string;
  /** Where the guide already has a route of this name. */
  namesakeAt?: string;
  onReject(): void;
}

export function SuggestionCard({ route, place, namesakeAt, onReject }: SuggestionCardProps) {
  const { id: routeId, cragId, name } = route;
  const navigation = useNavigation();
  const units = useUnits();
  const send = useCragEdits(cragId);
  const approving = useMutation({
    mutationFn: () => send({ action: 'approveRoute', routeId }),
    onSuccess: () => showToast({ message: `Approved ${name}` }),
  });
  const decision = (label: string) => ({ label, 'aria-label': `${label} ${name}`, style: styles.decision });

  return (
    <Card testID="suggestion" gap={12} style={styles.card}>
      <BesideGrade graded={route}>
        <Txt variant="strong">{name}</Txt>
        <Txt variant="small">{routeFigures(route, units)}</Txt>
        {place && <Txt variant="small">{place}</Txt>}
      </BesideGrade>
      {route.description !== '' && <Txt>{route.description}</Txt>}
      {namesakeAt && (
        <Banner
          tone="warning"
          icon="copy-outline"
          message={`${namesakeAt} already has a route of this name.`}
        />
      )}
      {route.createdBy && <Byline userId={route.createdBy} createdAt={route.createdAt} />}
      <FailureBanner error={approving.error} onRetry={approving.mutate} />
      <Row wrap gap={6}>
        <Button {...decision('Reject')} variant="danger" disabled={approving.isPending} onPress={onReject} />
        <Button
          {...decision('Correct')}
          disabled={approving.isPending}
          onPress={() => navigation.navigate('RouteForm', { cragId, routeId })}
        />
        <Button
          {...decision('Approve')}
          variant="solid"
          busy={approving.isPending}
          onPress={() => approving.mutate()}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.cardGap },
  byline: { flex: 1 },
  decision: { flexGrow: 1, paddingHorizontal: 8 },
});
