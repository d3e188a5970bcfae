import { createStore } from 'zustand';
import type { CameraMove, CameraPose } from '@/services/map/port';

const MOVE_MS = 600;

interface CameraState {
  /** Where the surface says that it is. */
  pose: CameraPose;
  /** The app's last order, until a gesture takes the camera over. */
  move: CameraMove | null;
}

/** The one owner of a map's camera. It lives outside React, so that a pan renders only what reads it. */
export function createCamera(initialPose: CameraPose) {
  const store = createStore<CameraState>(() => ({ pose: initialPose, move: null }));
  return {
    store,
    /** Where the camera is, or will be once it stops. */
    aim: () => store.getState().move?.pose ?? store.getState().pose,
    moveTo: (pose: CameraPose, durationMs = MOVE_MS) => store.setState({ move: { pose, durationMs } }),
    report: (pose: CameraPose, byGesture: boolean) =>
      store.setState(byGesture ? { pose, move: null } : { pose }),
  };
}
export type MapCamera = ReturnType<typeof createCamera>;
