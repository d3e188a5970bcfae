import type { Look } from '@/domain/look';
import { Drawing } from '../Drawing';
import { BUILDS, SHOULDER_Y, UPPER_ARM } from './body';
import { at, bothSides } from './layout';
import { drawBody } from './parts';
import { armBends } from './poses';

const VIEW_BOXES = { body: '-88 -78 176 176', top: '-52 -78 104 104', trousers: '-60 -14 120 120' };

interface Props {
  look: Look;
  focus: keyof typeof VIEW_BOXES;
  size: number;
}

/** The climber below the chin, without gear. */
export function ClothesPicture({ look, focus, size }: Props) {
  const build = BUILDS[look.bodyStyle];
  const { trunk, upperArm, forearm } = drawBody({ look, equipped: [] });
  const { shoulder, elbow } = armBends(build).loose;
  const arm = [...upperArm, ...at(0, UPPER_ARM, forearm, { turn: elbow })];
  const arms = bothSides(...at(build.shoulder, SHOULDER_Y, arm, { turn: shoulder }));
  return <Drawing shapes={[...trunk, ...arms]} viewBox={VIEW_BOXES[focus]} width={size} height={size} />;
}
