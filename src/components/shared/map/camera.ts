import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { createStore } from 'zustand';
import type { CameraMove, CameraPose } from '@/services/map/port';

const MOVE_MS = 600;

interface CameraState {
  /** Where the surface says that it is. */
  pose: CameraPose;
  /** The app's last order, until a gesture takes the camera over. */
  move: CameraMove | null;
}

function createCamera(initialPose: CameraPose, durationMs: number) {
  const store = createStore<CameraState>(() => ({
    pose: initialPose,
    move: { pose: initialPose, durationMs },
  }));
  return {
    store,
    /** Where the camera is, or will be once it stops. */
    aim: () => store.getState().move?.pose ?? store.getState().pose,
    moveTo: (pose: CameraPose) => store.setState({ move: { pose: { ...pose }, durationMs } }),
    report: (pose: CameraPose, byGesture: boolean) =>
      store.setState(byGesture ? { pose, move: null } : { pose }),
  };
}
export type MapCamera = ReturnType<typeof createCamera>;

/** The one owner of a map's camera. Its state lives outside React, so that a pan renders only what reads it. */
export function useMapCamera(initialPose: () => CameraPose): MapCamera {
  const durationMs = useReducedMotion() ? 0 : MOVE_MS;
  return useState(() => createCamera(initialPose(), durationMs))[0];
}
