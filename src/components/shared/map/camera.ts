import { createStore } from 'zustand';
import type { CameraMove, CameraPose } from '@/services/map/port';
import { offsetOf } from './framing';

interface CameraState {
  /** Where the surface says that it is. */
  pose: CameraPose;
  /** The app's last order, until a gesture takes the camera over. */
  move: CameraMove | null;
}

function isAt(pose: CameraPose, target: CameraPose) {
  const { x, y } = offsetOf(pose.centre, target);
  return Math.hypot(x, y) < 1 && Math.abs(pose.zoom - target.zoom) < 0.01;
}

/** The one owner of a map's camera. Its state lives outside React, so that a pan renders only what reads it. */
export function createCamera(initialPose: CameraPose, durationMs: number) {
  const store = createStore<CameraState>(() => ({
    pose: initialPose,
    move: { pose: initialPose, durationMs },
  }));
  return {
    store,
    /** Where the camera is, or will be once it stops. */
    aim: () => store.getState().move?.pose ?? store.getState().pose,
    moveTo: (pose: CameraPose) => store.setState({ move: { pose: { ...pose }, durationMs } }),
    report(pose: CameraPose, byGesture: boolean) {
      const { move, pose: before } = store.getState();
      // A wheel or a double tap is not always reported as a gesture, but only a gesture leaves the target.
      const leftTarget = move && isAt(before, move.pose) && !isAt(pose, move.pose);
      store.setState({ pose, move: byGesture || leftTarget ? null : move });
    },
  };
}
export type MapCamera = ReturnType<typeof createCamera>;
