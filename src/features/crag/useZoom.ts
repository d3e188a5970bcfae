import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { FITTED, panned, type Stage, type Zoom, zoomed } from './zoom';

const DOUBLE_TAP_SCALE = 3;
const GLIDE = { duration: 200 };
const CENTRE = { x: 0, y: 0 };

/** Pinch, pan and double tap, and the same moves for buttons. */
export function useZoom(stage: Stage) {
  const zoom = useSharedValue({ ...FITTED });
  const [resting, setResting] = useState(FITTED);

  const gesture = useMemo(() => {
    const fromCentre = (x: number, y: number) => {
      'worklet';
      return { x: x - stage.width / 2, y: y - stage.height / 2 };
    };
    const rest = () => {
      'worklet';
      scheduleOnRN(setResting, zoom.get());
    };
    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY }) => {
        zoom.set(zoomed(zoom.get(), scaleChange, fromCentre(focalX, focalY), stage));
      })
      .onEnd(rest);
    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        zoom.set(panned(zoom.get(), { x: changeX, y: changeY }, stage));
      })
      .onEnd(rest);
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .onStart(({ x, y }) => {
        const factor = zoom.get().scale > FITTED.scale ? 0 : DOUBLE_TAP_SCALE;
        const next = zoomed(zoom.get(), factor, fromCentre(x, y), stage);
        zoom.set(withTiming({ ...next }, GLIDE));
        scheduleOnRN(setResting, next);
      });
    return Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan));
  }, [stage, zoom]);

  const style = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function glideTo(next: Zoom) {
    zoom.set(withTiming({ ...next }, GLIDE));
    setResting(next);
  }

  return {
    gesture,
    style,
    scale: resting.scale,
    zoomBy: (factor: number) => glideTo(zoomed(resting, factor, CENTRE, stage)),
    /** Looks half a frame further right or down for each 1, and left or up for each −1. */
    look: (right: number, down: number) =>
      glideTo(panned(resting, { x: (-right * stage.width) / 2, y: (-down * stage.height) / 2 }, stage)),
  };
}
