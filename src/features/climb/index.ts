import { PlaceScreen } from './PlaceScreen';

export { ClimbTab } from './ClimbTab';
export { ClimbOutline } from './opening/ClimbOutline';
export { OpeningCards } from './opening/OpeningCards';

export const climbScreens = { ChoosePlace: PlaceScreen };
