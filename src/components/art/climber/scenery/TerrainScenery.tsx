import { memo } from 'react';
import type { Terrain } from '@/domain/terrain';
import { useTheme } from '@/lib/theme';
import { SceneDrawing } from '../../Drawing';
import { crescent, sparkle } from '../../motifs';
import { blend, disc, fill, type Shape } from '../../shapes';
import { at } from '../layout';
import { LANDSCAPES, SCENERY_SIZE } from './scenes';

/** Light enough at the horizon for black hair to stand out against it. */
const NIGHT_SKY = ['#171F3C', '#56648F'] as const;

const SUN = [fill(disc(0, 0, 46), '#FFF8DF', 0.35), fill(disc(0, 0, 30), '#FFFBEA')];
const MOON = [fill(disc(0, 0, 36), '#DCE4FF', 0.07), fill(crescent(0, 0, 19), '#F4F0DA')];

const STARS = Array.from({ length: 44 }, (_, index) => {
  const [x, y] = [(index * 167) % SCENERY_SIZE.width, 10 + ((index * index * 37) % 240)];
  return index % 7 === 0 ? sparkle(x, y, 4) : disc(x, y, 0.7 + (index % 3) * 0.3);
}).join('');

const dim = (color: string | undefined) => color && blend(color, '#141C3E', 0.58);
const moonlit = (shape: Shape): Shape =>
  shape.fill
    ? { ...shape, fill: dim(shape.fill), stroke: dim(shape.stroke) }
    : { ...shape, stroke: dim(shape.stroke) };

/** Covers its parent. It is night in the dark theme. */
export const TerrainScenery = memo(function TerrainScenery({ terrain }: { terrain: Terrain }) {
  const { sky, sun, land, lamps = [] } = LANDSCAPES[terrain.id];
  const lit =
    useTheme().scheme === 'dark'
      ? {
          sky: NIGHT_SKY,
          shapes: [fill(STARS, '#E8ECFF', 0.75), ...at(...sun, MOON), ...land.map(moonlit), ...lamps],
        }
      : { sky, shapes: [...at(...sun, SUN), ...land, ...lamps] };
  return <SceneDrawing scene={{ ...SCENERY_SIZE, ...lit }} />;
});
