import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { ChallengeDoc } from '@/domain/documents';
import { useAccount } from '@/services/context';
import { showToast } from '@/store/toast';
import { WithChallenge } from './components/WithChallenge';
import { ChallengeForm } from './form/ChallengeForm';

export function NewChallengeScreen(_: StaticScreenProps<undefined>) {
  const navigation = useNavigation();
  function showInvitation({ code }: ChallengeDoc) {
    navigation.dispatch(StackActions.replace('Challenge', { code }));
    navigation.navigate('Invitation', { code });
  }
  return <ChallengeForm onSaved={showInvitation} />;
}

export function CorrectChallengeScreen({ route }: StaticScreenProps<{ code: string }>) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  function onSaved() {
    showToast({ message: 'Challenge saved' });
    navigation.goBack();
  }
  return (
    <WithChallenge code={route.params.code}>
      {({ challenge }) =>
        challenge.organizerId === userId ? (
          <ChallengeForm former={challenge} onSaved={onSaved} />
        ) : (
          <Screen title="Edit challenge">
            <EmptyState drawing="flag" title="Only its organizer can change a challenge">
              <Button
                variant="solid"
                label="Open the challenge"
                onPress={() => navigation.dispatch(StackActions.popTo('Challenge', { code: challenge.code }))}
              />
            </EmptyState>
          </Screen>
        )
      }
    </WithChallenge>
  );
}
