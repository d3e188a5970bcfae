import { Drawing } from './Drawing';
import { MARK } from './mark';

const SHAPES = [MARK.tile, ...MARK.crag, ...MARK.cheeks, ...MARK.face];

export function Logo({ size }: { size: number }) {
  return <Drawing shapes={SHAPES} viewBox="0 0 100 100" width={size} height={size} />;
}
