import { memo } from 'react';
import type { GearPiece } from '@/domain/gear';
import { Drawing } from '../Drawing';
import { fill, type Shape } from '../shapes';
import { BUILDS } from './body';
import { CHALK_BAGS } from './gear/chalkBags';
import { drawHarness } from './gear/harnesses';
import { HELMETS } from './gear/helmets';
import { SHOES } from './gear/shoes';
import { type Frame } from './layout';

/** A shop dummy, for a harness whose straps would otherwise stand in the air. */
const DUMMY = fill(
  'M-9-72H9Q10-66 22-65Q32-63 30-50L25-4H-25L-30-50Q-32-63-22-65Q-10-66-9-72Z',
  '#9A9894',
  0.3,
);
const HELMET_LINING = fill('M-48-12Q0-34 48-12Q44 0 0 0T-48-12Z', '#2B2C33');

function display(piece: GearPiece): { shapes: Shape[]; frame: Frame } {
  switch (piece.slot) {
    case 'helmet': {
      const tall = piece.id === 'ibex' || piece.id === 'summit-crown';
      return {
        shapes: [HELMET_LINING, ...HELMETS[piece.id]],
        frame: tall ? [-76, -120, 152, 152] : [-67, -92, 134, 134],
      };
    }
    case 'harness': {
      const { behind, chest, front } = drawHarness(piece.id, BUILDS.lean);
      return chest.length > 0
        ? { shapes: [...behind, DUMMY, ...chest, ...front], frame: [-67, -74, 134, 134] }
        : { shapes: [...behind, ...front], frame: [-41, -27, 82, 82] };
    }
    case 'shoes':
      return { shapes: SHOES[piece.id], frame: [-23, -28, 66, 66] };
    case 'chalkbag':
      return { shapes: CHALK_BAGS[piece.id], frame: [-31, -18, 62, 62] };
  }
}

export const GearPicture = memo(function GearPicture({ piece, size }: { piece: GearPiece; size: number }) {
  const { shapes, frame } = display(piece);
  return <Drawing shapes={shapes} viewBox={frame.join(' ')} width={size} height={size} />;
});
