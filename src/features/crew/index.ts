import { CrewPageScreen } from './CrewPageScreen';
import { FindCrewScreen } from './FindCrewScreen';
import { NewCrewScreen } from './NewCrewScreen';
import { TeamScreen } from './team/TeamScreen';

export { CrewTab } from './CrewTab';

export const crewScreens = {
  CrewPage: { screen: CrewPageScreen, linking: 'crew/:crewId' },
  FindCrew: { screen: FindCrewScreen, linking: 'crews/find' },
  NewCrew: { screen: NewCrewScreen, linking: 'crews/new' },
  Team: TeamScreen,
};
