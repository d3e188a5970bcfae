import BottomSheet from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, use, useEffect, useMemo, useRef, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { OnCard } from '@/components/ui/Card';
import { InSheet, SheetHandle } from '@/components/ui/Sheet';
import { Pinned } from '@/components/ui/Txt';
import { SHADOW, SPACE, themedStyles } from '@/lib/theme';

const RESTS = ['low', 'half', 'high'] as const;
export type Rest = (typeof RESTS)[number];

const SEARCH_FIELD_ONLY = 80;
const SLIDE = { duration: 280 };

/** At its highest it stops short of the map's header, which a tall status bar pushes down. */
export const sheetHeights = (mapHeight: number, headerBottom: number): Record<Rest, number> => ({
  low: SEARCH_FIELD_ONLY,
  half: mapHeight * 0.45,
  high: Math.min(mapHeight * 0.8, mapHeight - headerBottom),
});

// The library takes its handle as a component. A context fills it without remounting the search field.
const GripContent = createContext<ReactNode>(null);

function Grip() {
  return (
    <View style={useStyles().grip}>
      <SheetHandle />
      <Pinned as="header">{use(GripContent)}</Pinned>
    </View>
  );
}

const Paper = ({ style }: Pick<ViewProps, 'style'>) => <View style={[style, useStyles().paper]} />;

interface RestingSheetProps {
  heights: Record<Rest, number>;
  rest: Rest;
  onRest(rest: Rest): void;
  /** Follows the sheet's top edge. */
  top: SharedValue<number>;
  /** Dragging this moves the sheet, which leaves the list free to scroll at every height. */
  grip: ReactNode;
  children: ReactNode;
}

/** A sheet that never closes and never dims the map. */
export function RestingSheet({
  heights: { low, half, high },
  rest,
  onRest,
  top,
  grip,
  children,
}: RestingSheetProps) {
  const snapPoints = useMemo(() => [low, half, high], [low, half, high]);
  const sheet = useRef<BottomSheet>(null);
  // Given another `index`, the library writes to a shared value while it renders.
  const [firstIndex] = useState(RESTS.indexOf(rest));
  useEffect(() => sheet.current?.snapToIndex(RESTS.indexOf(rest)), [rest]);
  return (
    <InSheet>
      <OnCard value={false}>
        <GripContent value={grip}>
          <BottomSheet
            ref={sheet}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            index={firstIndex}
            snapPoints={snapPoints}
            animatedPosition={top}
            animationConfigs={SLIDE}
            animateOnMount={false}
            enableDynamicSizing={false}
            enableContentPanningGesture={false}
            keyboardBehavior="extend"
            keyboardBlurBehavior="restore"
            handleComponent={Grip}
            backgroundComponent={Paper}
            onChange={(index) => onRest(RESTS[index] ?? rest)}
          >
            {/* Until it has measured itself the library sets no height, and a list would mount every row. */}
            <View style={{ flex: 1, maxHeight: high }}>{children}</View>
          </BottomSheet>
        </GripContent>
      </OnCard>
    </InSheet>
  );
}

const useStyles = themedStyles((colors) => ({
  grip: { paddingHorizontal: SPACE.gutter },
  paper: {
    backgroundColor: colors.page,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    boxShadow: SHADOW.floating,
  },
}));
