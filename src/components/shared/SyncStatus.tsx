import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { inWords } from '@/domain/limits';
import { countOf, formatAgo, joinFacts } from '@/lib/format';
import { SPACE, TARGET } from '@/lib/theme';
import { useNow } from '@/lib/useNow';
import { LAST_HEARD } from '@/services/account/line';
import { isPending } from '@/services/outbox/changes';
import { useChoice } from '@/store/choice';
import { useConnection, useIsOffline } from '@/store/connection';
import { openQueueSheet, useOutbox } from '@/store/outbox';
import { Banner } from '../ui/Banner';
import { InlineIcon } from '../ui/InlineIcon';
import { Pill } from '../ui/Pill';
import { Column, Row } from '../ui/Stack';
import { Tappable } from '../ui/Tappable';
import { Txt } from '../ui/Txt';
import { useSignInAgain } from './useSignInAgain';

/** Online, a change is gone sooner than this, and a badge for it would only flicker. */
const UNREMARKABLE_MS = 2500;
/** Of the screen, at the usual text size. With less, the badge would cut the title beside it short. */
const WIDTH_FOR = { icon: 250, words: 370 };

/** How many changes are pending, once they are held up. */
function useHeldUpCount() {
  const pending = useOutbox(({ items }) => items.filter(isPending).length);
  const failed = useOutbox(({ activity }) => activity === 'waiting');
  const isStuck = useIsOffline() || failed;
  const isBusy = pending > 0;
  const [heldUp, setHeldUp] = useState(false);
  useEffect(() => {
    const noticing = setTimeout(() => setHeldUp(isBusy), isBusy && !isStuck ? UNREMARKABLE_MS : 0);
    return () => clearTimeout(noticing);
  }, [isBusy, isStuck]);
  return isStuck || heldUp ? pending : 0;
}

/** Counts what has yet to reach the server, or else what it refused, and opens the queue. */
export function PendingBadge() {
  const pending = useHeldUpCount();
  const unsaved = useOutbox(
    ({ items, damagedKeys }) => items.filter((item) => !isPending(item)).length + damagedKeys.length,
  );
  const { width, fontScale } = useWindowDimensions();
  const room = width / fontScale;
  if (pending + unsaved === 0) return null;
  const [count, word] = pending > 0 ? [pending, 'pending'] : [unsaved, 'unsaved'];
  const icon = unsaved > 0 ? 'alert-circle-outline' : 'cloud-upload-outline';
  return (
    <Tappable
      testID="pending-badge"
      aria-label={`${countOf(count, `${word} change`)}. Open the queue`}
      style={styles.badge}
      onPress={openQueueSheet}
    >
      <Pill
        tone={unsaved > 0 ? 'danger' : 'warning'}
        icon={room >= WIDTH_FOR.icon ? icon : undefined}
        label={room >= WIDTH_FOR.words && count < 100 ? `${count} ${word}` : inWords(count)}
      />
    </Tappable>
  );
}

function DataAge() {
  const [heardAt] = useChoice(LAST_HEARD);
  const now = useNow();
  return (
    <Row gap={6} aria-live="polite" style={styles.line}>
      <InlineIcon name="cloud-offline-outline" size={15} color="muted" />
      <Txt variant="small" style={styles.words}>
        {joinFacts('Offline', heardAt !== null && `updated ${formatAgo(heardAt, now)}`)}
      </Txt>
    </Row>
  );
}

export function OfflineLine() {
  const offline = useIsOffline();
  const lapsed = useConnection((connection) => connection.lapsed);
  const signInAgain = useSignInAgain();
  if (!lapsed) return offline && <DataAge />;
  return (
    <Column style={styles.line}>
      <Banner
        tone="warning"
        icon="key-outline"
        message="Sign in again to sync. Until then, everything stays on this phone."
        action={{ label: 'Sign in', onPress: signInAgain }}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: TARGET, minWidth: TARGET, alignItems: 'center', justifyContent: 'center' },
  line: { paddingTop: SPACE.cardGap, paddingBottom: 4 },
  words: { flexShrink: 1 },
});
