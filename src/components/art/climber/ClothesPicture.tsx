import type { Look } from '@/domain/look';
import { Drawing } from '../Drawing';
import { fill } from '../shapes';
import { BUILDS, HEAD_Y, SHOULDER_Y, UPPER_ARM } from './body';
import { drawHead } from './head';
import { at, bothSides } from './layout';
import { drawBody } from './parts';
import { armBends } from './poses';

const VIEW_BOXES = { bodyStyle: '-122 -188 244 244', top: '-56 -76 112 112', trousers: '-62 -12 124 124' };
const BACKDROP = fill('M-130-190H130V120H-130Z', '#CFDCDA');

interface Props {
  look: Look;
  focus: keyof typeof VIEW_BOXES;
  size: number;
}

/** A square crop of the climber, standing at ease and without gear. */
export function ClothesPicture({ look, focus, size }: Props) {
  const build = BUILDS[look.bodyStyle];
  const { trunk, upperArm, forearm } = drawBody({ look, equipped: [] });
  const { behind, front } = drawHead(look, undefined, 'smile');
  const { shoulder, elbow } = armBends(build).loose;
  const arm = [...upperArm, ...at(0, UPPER_ARM, forearm, { turn: elbow })];
  const body = [...trunk, ...bothSides(...at(build.shoulder, SHOULDER_Y, arm, { turn: shoulder }))];
  const shapes = {
    bodyStyle: [...at(0, HEAD_Y, behind), ...body, ...at(0, HEAD_Y, front)],
    top: body,
    trousers: trunk,
  };
  return (
    <Drawing shapes={[BACKDROP, ...shapes[focus]]} viewBox={VIEW_BOXES[focus]} width={size} height={size} />
  );
}
