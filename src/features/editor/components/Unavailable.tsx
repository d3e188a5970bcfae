import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { EmptyState, FailureState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';

interface UnavailableProps {
  title: string;
  subject: string;
  isPending?: boolean;
  error?: unknown;
  onRetry?: () => void;
}

/** In place of a screen whose subject is still loading, out of reach or gone. */
export function Unavailable({ title, subject, isPending, error, onRetry }: UnavailableProps) {
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      {isPending ? (
        <SkeletonRows />
      ) : error && onRetry ? (
        <FailureState error={error} onRetry={onRetry} />
      ) : (
        <EmptyState drawing="signpost" title={`This ${subject} has been removed`}>
          <Button variant="solid" label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}
