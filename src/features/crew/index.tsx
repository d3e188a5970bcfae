import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/ui/Screen';
import type { Team } from '@/domain/teams';
export function CrewTab(_: StaticScreenProps<{ climberId?: string; cragId: string } | undefined>) {
  return (
    <Screen tab title="Crew">
      {null}
    </Screen>
  );
}
function CrewPageScreen(_: StaticScreenProps<{ crewId: string }>) {
  return <Screen title="Crew">{null}</Screen>;
}
function TeamScreen(_: StaticScreenProps<Team>) {
  return <Screen title="Team">{null}</Screen>;
}
export const crewScreens = {
  CrewPage: { screen: CrewPageScreen, linking: 'crew/:crewId' },
  Team: TeamScreen,
};
