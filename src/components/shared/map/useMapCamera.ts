import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { CameraPose } from '@/services/map/port';
import { createCamera, type MapCamera } from './camera';

const MOVE_MS = 600;

export function useMapCamera(initialPose: () => CameraPose): MapCamera {
  const durationMs = useReducedMotion() ? 0 : MOVE_MS;
  return useState(() => createCamera(initialPose(), durationMs))[0];
}
