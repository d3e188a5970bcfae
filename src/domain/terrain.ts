/** Where the character stands, lowest first. */
export const TERRAINS = [
  { id: 'boulders', name: 'Boulder field', fromLevel: 1 },
  { id: 'crag', name: 'Valley crag', fromLevel: 5 },
  { id: 'towers', name: 'Desert towers', fromLevel: 12 },
  { id: 'wall', name: 'Granite walls', fromLevel: 21 },
  { id: 'glacier', name: 'Glacier camp', fromLevel: 31 },
  { id: 'summit', name: 'The summit', fromLevel: 40 },
] as const;

export type Terrain = (typeof TERRAINS)[number];

export const terrainAt = (level: number): Terrain =>
  TERRAINS.findLast(({ fromLevel }) => fromLevel <= level) ?? TERRAINS[0];
