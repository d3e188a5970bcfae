import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from '@/components/ui/Stack';
import { RADIUS, SHADOW, TARGET } from '@/lib/theme';
import { FilterChips, ViewSegments } from '../components/SearchControls';
import type { Finder } from '../useFinder';

const [TOP_MARGIN, ROW_GAP] = [12, 4];
export const EDGE_MARGIN = 16;
export const HEADER_HEIGHT = TOP_MARGIN + TARGET + ROW_GAP + TARGET;

/** The list's own switch and filters, floating over the map, with round buttons beside them. */
export function MapHeader({ finder, children }: { finder: Finder; children: ReactNode }) {
  return (
    <Column gap={ROW_GAP} style={[styles.header, { top: useSafeAreaInsets().top + TOP_MARGIN }]}>
      <Row>
        <View style={styles.segments}>
          <ViewSegments />
        </View>
        {children}
      </Row>
      <FilterChips finder={finder} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', left: EDGE_MARGIN, right: EDGE_MARGIN },
  segments: { flex: 1, borderRadius: RADIUS.control, boxShadow: SHADOW.floating },
});
