import { z } from 'zod';

/** Values are stored, so they are only ever added to. `npm run rules` copies them into the rules. */
export const lookSchema = z.object({
  bodyStyle: z.enum(['lean', 'sturdy', 'curvy']),
  skin: z.enum(['porcelain', 'peach', 'sand', 'honey', 'bronze', 'sienna', 'umber', 'ebony']),
  hairStyle: z.enum([
    'crop',
    'sweep',
    'curls',
    'bob',
    'ponytail',
    'bun',
    'braids',
    'locs',
    'headscarf',
    'bald',
  ]),
  hairColor: z.enum(['black', 'brown', 'chestnut', 'ginger', 'blond', 'silver', 'teal', 'plum']),
  glasses: z.enum(['none', 'round', 'square', 'shades']),
  beard: z.enum(['none', 'stubble', 'moustache', 'goatee', 'full']),
  top: z.enum(['moss', 'lake', 'ember', 'sun', 'berry', 'heather', 'chalk', 'coal']),
  trousers: z.enum(['earth', 'slate', 'olive', 'dune', 'rust', 'denim', 'wine', 'coal']),
});
export type Look = z.infer<typeof lookSchema>;

/** A source of numbers in [0, 1), such as `Math.random`. */
export type Dice = () => number;

export function pickOne<Option>(options: readonly Option[], dice: Dice): Option {
  const option = options[Math.floor(dice() * options.length)];
  if (option === undefined) throw new RangeError('There is nothing to pick from.');
  return option;
}

const OUTFITS: Pick<Look, 'top' | 'trousers'>[] = [
  { top: 'moss', trousers: 'earth' },
  { top: 'moss', trousers: 'dune' },
  { top: 'lake', trousers: 'dune' },
  { top: 'lake', trousers: 'rust' },
  { top: 'ember', trousers: 'slate' },
  { top: 'sun', trousers: 'denim' },
  { top: 'sun', trousers: 'olive' },
  { top: 'berry', trousers: 'slate' },
  { top: 'heather', trousers: 'coal' },
  { top: 'chalk', trousers: 'wine' },
];

/** A random look whose colours go together. It assumes no beard, baldness or headscarf of a stranger. */
export function pleasantLook(dice: Dice): Look {
  const { bodyStyle, skin } = lookSchema.shape;
  return {
    bodyStyle: pickOne(bodyStyle.options, dice),
    skin: pickOne(skin.options, dice),
    hairStyle: pickOne(['crop', 'sweep', 'curls', 'bob', 'ponytail', 'bun', 'braids', 'locs'], dice),
    hairColor: pickOne(['black', 'black', 'brown', 'chestnut', 'ginger', 'blond'], dice),
    glasses: pickOne(['none', 'none', 'none', 'none', 'round', 'square'], dice),
    beard: 'none',
    ...pickOne(OUTFITS, dice),
  };
}
