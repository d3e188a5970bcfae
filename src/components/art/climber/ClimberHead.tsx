import { memo } from 'react';
import { wornIn } from '@/domain/gear';
import type { Appearance } from '@/domain/people';
import { Drawing } from '../Drawing';
import { fill, roundedBox } from '../shapes';
import { drawHead } from './head';
import { type Frame } from './layout';
import { SKIN, TOPS } from './palette';

const CLOSE_FRAME: Frame = [-70, -78, 140, 140];
const TALL_HELMET_FRAME: Frame = [-88, -108, 176, 176];

interface Props extends Pick<Appearance, 'look' | 'equipped'> {
  size: number;
}

/** A square portrait on a wash that suits the top, framed to be cropped round. */
export const ClimberHead = memo(function ClimberHead({ look, equipped, size }: Props) {
  const helmet = wornIn(equipped, 'helmet')?.id;
  const frame = helmet === 'ibex' || helmet === 'summit-crown' ? TALL_HELMET_FRAME : CLOSE_FRAME;
  const head = drawHead(look, helmet, 'smile');
  const shapes = [
    fill(roundedBox(...frame, 0), TOPS[look.top].light),
    ...head.behind,
    fill('M-42 70C-40 50-26 45 0 43C26 45 40 50 42 70Z', TOPS[look.top].base),
    fill(roundedBox(-10, 30, 20, 23, 10), SKIN[look.skin].shade),
    ...head.front,
  ];
  return <Drawing shapes={shapes} viewBox={frame.join(' ')} width={size} height={size} />;
});
