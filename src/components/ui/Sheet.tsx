import {
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useCallback, useEffect, useMemo, useRef } from 'react';
import { Keyboard, Pressable, StyleSheet, TextInput, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { SPACE, TARGET, themedStyles } from '@/lib/theme';
import { useServices } from '@/services/context';
import { useHardwareBack } from '@/services/hardwareBack';
import { askToDiscard } from '@/store/question';
import { OnCard } from './Card';
import { InputKind } from './Field';
import { Footer, useFooterHeight } from './Footer';
import { useFieldInView } from './keyboard';
import { Layer, useSheetLayer } from './Layers';
import { Locked } from './Locked';
import { RoundButton } from './RoundButton';
import { Column, Row } from './Stack';
import { Pinned, Txt } from './Txt';

function Backdrop({ animatedIndex, onPress }: BottomSheetBackdropProps & { onPress(): void }) {
  const fade = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.value, [-1, 0], [0, 0.5], 'clamp'),
  }));
  // The second half of a double tap lands here while the sheet is still on its way.
  const pressOnceOpen = () => animatedIndex.get() > -0.01 && onPress();
  return (
    <Animated.View aria-hidden style={[useStyles().backdrop, fade]}>
      <Pressable tabIndex={-1} style={StyleSheet.absoluteFill} onPress={pressOnceOpen} />
    </Animated.View>
  );
}

/** Stands in for the library's handle, which announces itself as a slider without a value. */
export const SheetHandle = () => <View style={useStyles().handle} />;

function SheetBackground({ style }: Pick<BottomSheetBackdropProps, 'style'>) {
  return <View style={[style, useStyles().background]} />;
}

const useLayerHeight = create<number | undefined>(() => undefined);

/** Keeps VoiceOver inside the sheet, which only works from a sibling of the screens. */
const ModalLayer = ({ children }: { children?: ReactNode }) => (
  <View
    accessibilityViewIsModal
    style={useStyles().layer}
    onLayout={({ nativeEvent }) => useLayerHeight.setState(nativeEvent.layout.height || undefined)}
  >
    {children}
  </View>
);

/** What lies in a sheet takes the card's control fills and the input that lifts the sheet. */
export function InSheet({ children }: { children: ReactNode }) {
  const { SheetInput } = useServices();
  const inputKind = useMemo(() => ({ Input: SheetInput ?? TextInput }), [SheetInput]);
  return (
    <OnCard value>
      <InputKind value={inputKind}>{children}</InputKind>
    </OnCard>
  );
}

interface SheetProps {
  title: string;
  /** Drawn in place of the plain title. */
  heading?: ReactNode;
  /** Something typed would be lost, so closing asks first. */
  dirty?: boolean;
  /** Its form is being saved. */
  locked?: boolean;
  /** Stays in view while the rest scrolls: the place for the main action. */
  footer?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

const PILL_FOOTER_HEIGHT = 80;

function SheetPage({ title, heading, footer, locked = false, onClose, children }: Omit<SheetProps, 'dirty'>) {
  const styles = useStyles();
  const homeBar = useSafeAreaInsets().bottom;
  const paddingBottom = homeBar + 18;
  // The sheet is as tall as what scrolls, so that has to leave room for the footer.
  const [footerHeight, measureFooter] = useFooterHeight(Boolean(footer), PILL_FOOTER_HEIGHT + homeBar);
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const { content, onFrameLayout } = useFieldInView(scroller, footer ? footerHeight : 0);
  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.page} onLayout={onFrameLayout}>
      <BottomSheetScrollView ref={scroller} keyboardShouldPersistTaps="handled">
        <Column
          ref={content}
          gap={14}
          style={[styles.content, { paddingBottom: footer ? footerHeight + 4 : paddingBottom }]}
        >
          <Row align="flex-start">
            <Column fill justify="center" style={styles.heading}>
              <Pinned as="header">
                {heading ?? (
                  <Txt role="heading" variant="title" numberOfLines={3}>
                    {title}
                  </Txt>
                )}
              </Pinned>
            </Column>
            <RoundButton variant="soft" icon="close" label="Close" onPress={onClose} />
          </Row>
          <Locked value={locked}>{children}</Locked>
        </Column>
      </BottomSheetScrollView>
      {footer && (
        <Footer style={[styles.footer, { paddingBottom }]} onLayout={measureFooter}>
          {footer}
        </Footer>
      )}
    </View>
  );
}

/** A focused task, as tall as its content. It is open while it is rendered, and slides away afterwards. */
export function Sheet({ dirty = false, onClose, ...page }: SheetProps) {
  const topInset = useSafeAreaInsets().top + 12;
  const layerHeight = useLayerHeight();
  const sheetId = useSheetLayer();
  const modal = useRef<BottomSheetModal>(null);
  const latest = useRef<Pick<SheetProps, 'dirty' | 'onClose'> | null>(null);

  // Cleared on leaving, so that a sheet which is still sliding away cannot close its successor.
  useEffect(() => {
    latest.current = { dirty, onClose };
    return () => void (latest.current = null);
  });

  const requestClose = useCallback(async () => {
    if (!latest.current?.dirty || (await askToDiscard())) latest.current?.onClose();
  }, []);
  const backdrop = useCallback(
    (props: BottomSheetBackdropProps) => <Backdrop {...props} onPress={requestClose} />,
    [requestClose],
  );

  useEffect(() => {
    const sheet = modal.current;
    // A sheet rises only for its own fields, so a keyboard that is already up would cover it.
    Keyboard.dismiss();
    sheet?.present();
    // Left to itself, the library strands a sheet that is removed before it has begun to open.
    return () => sheet?.dismiss();
  }, []);
  useHardwareBack(requestClose);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={topInset}
      // A point short of the room: when the window shrinks, the library will not move a sheet to the very top.
      maxDynamicContentSize={layerHeight && layerHeight - topInset - 1}
      enablePanDownToClose={!dirty}
      enableContentPanningGesture={false}
      overDragResistanceFactor={0}
      keyboardBlurBehavior="restore"
      animationConfigs={SLIDE}
      containerComponent={ModalLayer}
      backdropComponent={backdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={() => latest.current?.onClose()}
    >
      <Layer sheetId={sheetId}>
        <InSheet>
          <SheetPage {...page} onClose={requestClose} />
        </InSheet>
      </Layer>
    </BottomSheetModal>
  );
}

const SLIDE = { duration: 240 };

const useStyles = themedStyles((colors) => ({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  background: { backgroundColor: colors.card, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginVertical: 9,
    borderRadius: 3,
    backgroundColor: colors.line,
  },
  page: { flex: 1 },
  heading: { minHeight: TARGET },
  content: { paddingHorizontal: SPACE.gutter },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.card,
  },
}));
