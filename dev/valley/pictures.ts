import { diceFor } from '@/components/art/scenery/dice';
import { paletteOf, SEASONS, STONES } from '@/components/art/scenery/palette';
import { SKETCHES } from './crags';
import { CRAG_SITES } from './geography';
import { guideAt } from './guides';
import { heroPicture } from './hero';
import { topoPicture } from './topo';

/** An SVG document for every photo key in the valley's guides. */
export function valleyPictures(): Map<string, string> {
  const pictures = new Map<string, string>();
  for (const site of CRAG_SITES) {
    const { crag, walls } = guideAt(site);
    const { hero, season, stone } = SKETCHES[site.id];
    const palette = paletteOf(SEASONS[season], STONES[stone], false);
    if (hero && crag.heroPhotoKey)
      pictures.set(crag.heroPhotoKey, heroPicture(hero, palette, diceFor(crag.id)));
    for (const wall of walls) {
      if (wall.topoPhotoKey) pictures.set(wall.topoPhotoKey, topoPicture(wall, palette, diceFor(wall.id)));
    }
  }
  return pictures;
}
