import { type ReactNode, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { useQuestion } from '@/store/question';

/** The open sheets, lowest first. */
const useSheetIds = create<string[]>(() => []);

/** Lays a sheet on top of the others for as long as the caller is mounted, and gives its id. */
export function useSheetLayer() {
  const id = useId();
  useEffect(() => {
    useSheetIds.setState((ids) => [...ids, id], true);
    return () => useSheetIds.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id]);
  return id;
}

/**
 * The screens or, with `sheetId`, one sheet. Android has no modal views, so TalkBack is kept out of each layer
 * while another lies over it.
 */
export function Layer({ sheetId, children }: { sheetId?: string; children: ReactNode }) {
  const underSheet = useSheetIds((ids) => ids.at(-1) !== sheetId);
  const underDialog = useQuestion(({ open }) => open !== null);
  return (
    <View
      // Otherwise the native view would come and go with the next prop, and move all its children each time.
      collapsable={false}
      importantForAccessibility={underSheet || underDialog ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
