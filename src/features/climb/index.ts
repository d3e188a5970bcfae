import { PlaceScreen } from './PlaceScreen';

export { ClimbTab } from './ClimbTab';

export const climbScreens = { ChoosePlace: PlaceScreen };
