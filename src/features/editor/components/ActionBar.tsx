import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, FailureBanner } from '@/components/ui/Banner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { RADIUS } from '@/lib/theme';
import { useIsOffline } from '@/store/connection';
import { hideToast } from '@/store/toast';

type Action = Pick<ButtonProps, 'label' | 'icon' | 'busy' | 'disabled'> & { onPress(): void };

interface ActionBarProps {
  main: Action;
  other?: Action | false;
  error?: unknown;
  /** The main action, unless given. */
  onRetry?: () => void;
}

/** A screen's actions, under the reason why the last one failed or the next one would. */
export function ActionBar({ main, other, error, onRetry = main.onPress }: ActionBarProps) {
  const isOffline = useIsOffline();
  // The last save's toast would contradict this one's failure.
  useEffect(() => {
    if (error) hideToast();
  }, [error]);
  return (
    <>
      <FailureBanner error={error} onRetry={onRetry} />
      {isOffline && !error && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message="You’re offline. Saving needs a connection."
        />
      )}
      <Row wrap align="stretch">
        {other && <Button {...other} onPress={() => other.onPress()} style={styles.other} />}
        <Button variant="main" {...main} onPress={() => main.onPress()} style={styles.main} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  other: { flexGrow: 1, borderRadius: RADIUS.pill },
  main: { flexGrow: 2 },
});
