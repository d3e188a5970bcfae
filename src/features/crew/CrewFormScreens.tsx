import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { isActiveSteward } from '@/domain/teams';
import { showToast } from '@/store/toast';
import { crewTeam, useCrewFounding } from './api';
import { CrewForm } from './components/CrewForm';
import { AbsentTeam } from './team/AbsentTeam';
import { useCrew, useMyMembership, useTeamChange } from './team/api';

export function NewCrewScreen({ route }: StaticScreenProps<{ cragId?: string } | undefined>) {
  const navigation = useNavigation();
  const [crewId] = useState(() => randomUUID());
  const founding = useCrewFounding(crewId);
  return (
    <CrewForm
      job="new"
      crewId={crewId}
      initial={{ name: '', cragId: route.params?.cragId ?? null, gateMode: 'approval' }}
      send={(crew) => founding.mutateAsync(crew)}
      onSaved={() => navigation.dispatch(StackActions.replace('CrewPage', { crewId }))}
    />
  );
}

export function EditCrewScreen({ route }: StaticScreenProps<{ crewId: string }>) {
  const navigation = useNavigation();
  const { crewId } = route.params;
  const team = crewTeam(crewId);
  const crew = useCrew(crewId);
  const mine = useMyMembership(team);
  const change = useTeamChange(team);
  function onSaved() {
    showToast({ message: 'Crew saved' });
    navigation.goBack();
  }

  if (!crew.data || mine === undefined) return <AbsentTeam title="Edit crew" team={team} source={crew} />;
  if (!isActiveSteward(mine)) {
    return (
      <Screen title="Edit crew">
        <EmptyState drawing="crew" title="Only its stewards can change a crew">
          <Button
            variant="solid"
            label="Open the crew"
            onPress={() => navigation.dispatch(StackActions.popTo('CrewPage', { crewId }))}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <CrewForm
      key={crewId}
      job="edit"
      crewId={crewId}
      initial={crew.data}
      send={({ name, cragId }) => change.mutateAsync({ action: 'editCrew', name, cragId })}
      onSaved={onSaved}
    />
  );
}
