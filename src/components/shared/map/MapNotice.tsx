import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { TONES } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Pinned, Txt } from '@/components/ui/Txt';
import { RADIUS, SHADOW, TARGET, themedStyles } from '@/lib/theme';
import { useIsOffline } from '@/store/connection';

const TONE = TONES.warning;

interface MapNoticeProps {
  /** All of the basemap is missing, and not just some tiles. */
  whole: boolean;
  top: number;
  onRetry(): void;
}

/** Says why the map is missing, in one line that hides no pins. It tries again when the connection returns. */
export function MapNotice({ whole, top, onRetry }: MapNoticeProps) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const wasOffline = useRef(isOffline);
  useEffect(() => {
    if (wasOffline.current && !isOffline) onRetry();
    wasOffline.current = isOffline;
  }, [isOffline, onRetry]);

  const failure = whole ? 'Map did not load' : 'Map partly missing';
  return (
    <Pinned as="header">
      <Row aria-live="polite" gap={0} style={[styles.notice, { top }]}>
        <View style={styles.plate} />
        <Txt variant="small" color={TONE.text}>
          {isOffline ? 'Map needs a signal' : failure}
        </Txt>
        <Tappable style={styles.retry} onPress={() => onRetry()}>
          <Txt variant="strong" color={TONE.text} style={styles.retryWord}>
            Retry
          </Txt>
        </Tappable>
      </Row>
    </Pinned>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: { position: 'absolute', left: 16, paddingLeft: 12 },
  plate: {
    position: 'absolute',
    top: 7,
    bottom: 7,
    left: 0,
    right: 0,
    borderRadius: RADIUS.pill,
    backgroundColor: colors[TONE.fill],
    boxShadow: SHADOW.floating,
  },
  retry: { minHeight: TARGET, paddingHorizontal: 12, justifyContent: 'center' },
  retryWord: { fontSize: 14 },
}));
