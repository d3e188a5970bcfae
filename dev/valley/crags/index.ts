import type { CragId } from '../geography';
import { ALDERFORD_CRAGS } from './alderford';
import { FELL_CRAGS } from './fells';
import { RIVERSIDE_CRAGS } from './riverside';
import type { CragSketch } from './sketch';

export const SKETCHES: Record<CragId, CragSketch> = { ...ALDERFORD_CRAGS, ...RIVERSIDE_CRAGS, ...FELL_CRAGS };
