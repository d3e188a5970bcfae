import { useCallback, useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { AT_REST, MOVES, type Pose } from './poses';

const BLINK_EVERY_MS = 3600;

/** Plays moves, and blinks between them. The climber holds still off screen, and with reduced motion. */
export function useMoves(onScreen: boolean) {
  const alive = !useReducedMotion() && onScreen;
  const [poses, setPoses] = useState<Pose[]>([]);

  useEffect(() => {
    if (!alive) return;
    const [current, ...rest] = poses;
    const timer = setTimeout(() => setPoses(current ? rest : MOVES.blink), current?.ms ?? BLINK_EVERY_MS);
    return () => clearTimeout(timer);
  }, [alive, poses]);

  const play = useCallback((move: keyof typeof MOVES) => setPoses(MOVES[move]), []);
  return { motion: { pose: (alive && poses[0]) || AT_REST, breathing: alive }, play };
}
