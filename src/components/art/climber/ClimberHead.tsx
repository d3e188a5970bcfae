import { memo } from 'react';
import { wornIn } from '@/domain/gear';
import type { Appearance } from '@/domain/people';
import { Drawing } from './Drawing';
import { drawHead } from './head';
import { fill, type Frame, slab } from './marks';
import { SKIN, TOPS } from './palette';

const CLOSE_FRAME: Frame = [-70, -78, 140, 140];
const TALL_HELMET_FRAME: Frame = [-88, -108, 176, 176];

interface Props extends Pick<Appearance, 'look' | 'equipped'> {
  size: number;
}

/** A square portrait on a wash of the top's colour, framed so that a round crop loses nothing. */
export const ClimberHead = memo(function ClimberHead({ look, equipped, size }: Props) {
  const helmet = wornIn(equipped, 'helmet')?.id;
  const frame = helmet === 'ibex' || helmet === 'summit-crown' ? TALL_HELMET_FRAME : CLOSE_FRAME;
  const head = drawHead(look, helmet, 'smile');
  const marks = [
    fill(TOPS[look.top].light, slab(...frame, 0)),
    ...head.behind,
    fill(TOPS[look.top].base, 'M-42 70C-40 50-26 45 0 43C26 45 40 50 42 70Z'),
    fill(SKIN[look.skin].shade, slab(-10, 30, 20, 23, 10)),
    ...head.front,
  ];
  return <Drawing marks={marks} frame={frame} width={size} />;
});
