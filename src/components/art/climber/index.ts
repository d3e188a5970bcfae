export { Climber } from './Climber';
export { ClimberHead } from './ClimberHead';
export { ClothesPicture } from './ClothesPicture';
export { GearPicture } from './GearPicture';
export { SCENERY_SIZE } from './scenery/scenes';
export { TerrainScenery } from './scenery/TerrainScenery';
export { useMoves } from './useMoves';
