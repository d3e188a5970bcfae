export const GEAR_SLOTS = ['helmet', 'harness', 'shoes', 'chalkbag'] as const;
export type GearSlot = (typeof GEAR_SLOTS)[number];

export const SLOT_NAMES: Record<GearSlot, string> = {
  helmet: 'Helmet',
  harness: 'Harness',
  shoes: 'Shoes',
  chalkbag: 'Chalk bag',
};

/** In unlock order. Ids are stored, so they never change. `npm run rules` copies this into the rules. */
export const GEAR = [
  { id: 'first-lid', name: 'First Lid', slot: 'helmet', unlockLevel: 2 },
  { id: 'club-loaner', name: 'Club Loaner', slot: 'harness', unlockLevel: 4 },
  { id: 'slab-slippers', name: 'Slab Slippers', slot: 'shoes', unlockLevel: 6 },
  { id: 'dust-pot', name: 'Dust Pot', slot: 'chalkbag', unlockLevel: 8 },
  { id: 'breeze', name: 'Breeze', slot: 'helmet', unlockLevel: 9 },
  { id: 'clip-joint', name: 'Clip Joint', slot: 'harness', unlockLevel: 10 },
  { id: 'lace-ups', name: 'Lace-Ups', slot: 'shoes', unlockLevel: 11 },
  { id: 'big-bucket', name: 'Big Bucket', slot: 'chalkbag', unlockLevel: 12 },
  { id: 'alpine-start', name: 'Alpine Start', slot: 'helmet', unlockLevel: 13 },
  { id: 'nut-case', name: 'Nut Case', slot: 'harness', unlockLevel: 14 },
  { id: 'twin-straps', name: 'Twin Straps', slot: 'shoes', unlockLevel: 15 },
  { id: 'acorn', name: 'Acorn', slot: 'chalkbag', unlockLevel: 16 },
  { id: 'desert-peak', name: 'Desert Peak', slot: 'helmet', unlockLevel: 18 },
  { id: 'full-rack', name: 'Full Rack', slot: 'harness', unlockLevel: 20 },
  { id: 'crack-boots', name: 'Crack Boots', slot: 'shoes', unlockLevel: 22 },
  { id: 'night-owl', name: 'Night Owl', slot: 'chalkbag', unlockLevel: 24 },
  { id: 'ibex', name: 'Ibex', slot: 'helmet', unlockLevel: 26 },
  { id: 'big-wall', name: 'Big Wall', slot: 'harness', unlockLevel: 28 },
  { id: 'talons', name: 'Talons', slot: 'shoes', unlockLevel: 30 },
  { id: 'pocket-yeti', name: 'Pocket Yeti', slot: 'chalkbag', unlockLevel: 32 },
  { id: 'rope-gun', name: 'Rope Gun', slot: 'harness', unlockLevel: 34 },
  { id: 'swifts', name: 'Swifts', slot: 'shoes', unlockLevel: 36 },
  { id: 'stardust', name: 'Stardust', slot: 'chalkbag', unlockLevel: 38 },
  { id: 'summit-crown', name: 'Summit Crown', slot: 'helmet', unlockLevel: 40 },
] as const satisfies readonly { id: string; name: string; slot: GearSlot; unlockLevel: number }[];

export type GearPiece = (typeof GEAR)[number];
export type GearId<Slot extends GearSlot = GearSlot> = Extract<GearPiece, { slot: Slot }>['id'];

/** "Breeze helmet". The names of shoes already say what they are. */
export const fullGearName = ({ name, slot }: GearPiece) =>
  slot === 'shoes' ? name : `${name} ${SLOT_NAMES[slot].toLowerCase()}`;

export const wornIn = <Slot extends GearSlot>(equipped: readonly GearId[], slot: Slot) =>
  GEAR.find(
    (piece): piece is Extract<GearPiece, { slot: Slot }> =>
      piece.slot === slot && equipped.includes(piece.id),
  );

/** Puts a piece on in place of whatever its slot held. */
export const wearing = (equipped: readonly GearId[], piece: GearPiece): GearId[] => [
  ...equipped.filter((id) => id !== wornIn(equipped, piece.slot)?.id),
  piece.id,
];

/** The pieces that `level` has and `lowerLevel` lacks. */
export const gearBetween = (lowerLevel: number, level: number): GearPiece[] =>
  GEAR.filter((piece) => piece.unlockLevel > lowerLevel && piece.unlockLevel <= level);

export const isFirstOfSlot = (piece: GearPiece) => GEAR.find(({ slot }) => slot === piece.slot) === piece;

/** A slot's first piece goes on by itself, and a piece that is locked again comes off. */
export function gearAfterLevelChange(equipped: readonly GearId[], from: number, to: number): GearId[] {
  const locked = gearBetween(to, Infinity).map((piece) => piece.id);
  const kept = equipped.filter((id) => !locked.includes(id));
  const gained = gearBetween(from, to).filter((piece) => isFirstOfSlot(piece) && !wornIn(kept, piece.slot));
  return [...kept, ...gained.map((piece) => piece.id)];
}
