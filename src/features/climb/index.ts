import { PlaceScreen } from './PlaceScreen';

export { ClimbTab } from './ClimbTab';
export { ClimbOpening } from './opening/ClimbOpening';

export const climbScreens = { ChoosePlace: PlaceScreen };
