import { EditCrewScreen, NewCrewScreen } from './CrewFormScreens';
import { CrewPageScreen } from './CrewPageScreen';
import { FindCrewScreen } from './FindCrewScreen';
import { TeamScreen } from './team/TeamScreen';

export { CrewTab } from './CrewTab';

export const crewScreens = {
  CrewPage: { screen: CrewPageScreen, linking: 'crew/:crewId' },
  EditCrew: { screen: EditCrewScreen, linking: 'crew/:crewId/edit' },
  FindCrew: { screen: FindCrewScreen, linking: 'crews/find' },
  NewCrew: { screen: NewCrewScreen, linking: 'crews/new' },
  Team: TeamScreen,
};
