import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Pinned } from '@/components/ui/Txt';
import { useIsOffline } from '@/store/connection';

interface MapNoticeProps {
  /** All of the basemap is missing, and not just some tiles. */
  whole: boolean;
  top: number;
  /** No round buttons float down the right edge. */
  wide?: boolean;
  onRetry(): void;
}

/** Says why the map is missing, and tries again by itself when the connection returns. */
export function MapNotice({ whole, top, wide, onRetry }: MapNoticeProps) {
  const isOffline = useIsOffline();
  const wasOffline = useRef(isOffline);
  useEffect(() => {
    if (wasOffline.current && !isOffline) onRetry();
    wasOffline.current = isOffline;
  }, [isOffline, onRetry]);

  const failure = whole ? 'The map did not load.' : 'Part of the map did not load.';
  return (
    <View aria-live="polite" style={[styles.notice, { top, right: wide ? 16 : 68 }]}>
      <Pinned as="header">
        <Banner
          tone="warning"
          icon={isOffline ? 'cloud-offline-outline' : 'map-outline'}
          message={isOffline ? 'This part of the map needs a connection.' : failure}
          action={{ label: 'Retry', onPress: onRetry }}
        />
      </Pinned>
    </View>
  );
}

const styles = StyleSheet.create({ notice: { position: 'absolute', left: 16, marginTop: 12 } });
