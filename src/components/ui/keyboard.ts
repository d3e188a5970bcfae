import { type RefObject, useCallback, useEffect, useRef, useSyncExternalStore } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView, TextInput, type View } from 'react-native';
import { useTextScale } from './Txt';

/** Room for the field's hint or error. */
const FIELD_MARGIN = 32;

function watchKeyboard(onChange: () => void) {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

const keyboardHeight = () => (Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0);

export const useKeyboardCover = () => useSyncExternalStore(watchKeyboard, keyboardHeight);

/**
 * Scrolls the focused field clear of the keyboard, and of whatever covers the frame's lowest `covered` points.
 * iOS does not do that for a field of several lines, and neither system knows of the cover.
 */
export function useFieldInView(scroller: RefObject<Pick<ScrollView, 'scrollTo'> | null>, covered = 0) {
  const content = useRef<View>(null);
  const frameHeight = useRef(0);
  const margin = FIELD_MARGIN * useTextScale();

  const reveal = useCallback(() => {
    if (!Keyboard.isVisible() || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
      const overhang = top + height + margin + covered - frameHeight.current;
      if (overhang > 0) scroller.current?.scrollTo({ y: Math.min(overhang, top) });
    });
  }, [scroller, covered, margin]);
  useEffect(() => watchKeyboard(reveal), [reveal]);

  function onFrameLayout({ nativeEvent }: LayoutChangeEvent) {
    frameHeight.current = nativeEvent.layout.height;
    reveal();
  }
  return { content, onFrameLayout };
}
