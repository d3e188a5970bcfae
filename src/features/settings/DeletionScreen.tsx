import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { GroupRow, RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { buzz } from '@/lib/haptics';
import { RADIUS } from '@/lib/theme';
import { useAccount, useServices } from '@/services/context';
import { ask } from '@/store/question';
import { useStanding } from '@/store/standing';
import { showToast } from '@/store/toast';
import { destroyAccount } from './api';
import { ExportRow } from './components/ExportRow';

const askOnceMore = () =>
  ask({
    title: 'Delete your account for good?',
    message: 'Your logbook and your climber can’t be brought back.',
    yes: 'Delete for good',
    no: 'Keep it',
    destructive: true,
  });

export function DeletionScreen(_: StaticScreenProps<undefined>) {
  const services = useServices();
  const account = useAccount();
  const level = useStanding(({ character }) => character.level);
  const deletion = useMutation({
    mutationFn: () => destroyAccount(services, account),
    onSuccess() {
      buzz.deletion();
      showToast({ message: 'Your account has been deleted.' });
    },
  });
  return (
    <Screen
      title="Delete account"
      footer={
        <>
          <FailureBanner error={deletion.error} onRetry={deletion.mutate} />
          <Button
            variant="danger"
            icon="trash-outline"
            label="Delete my account"
            style={styles.pill}
            busy={deletion.isPending}
            onPress={async () => (await askOnceMore()) && deletion.mutate()}
          />
        </>
      }
    >
      <Txt>This removes you from Cragling and from this phone. It can’t be undone.</Txt>
      <RowGroup title="What goes">
        <GroupRow
          icon="journal-outline"
          title="Your logbook"
          detail="Every ascent, note and rating, synced or not"
        />
        <GroupRow
          icon="person-outline"
          title="Your climber"
          detail={`Level ${level}, gear, name and e-mail address`}
        />
        <GroupRow
          icon="people-outline"
          title="Your crews and challenges"
          detail="Your memberships, entries and place in feeds"
        />
        <GroupRow
          icon="bookmark-outline"
          title="Everything else of yours"
          detail="Saves, reports, feedback and unapproved routes"
        />
      </RowGroup>
      <RowGroup title="What stays for others">
        <GroupRow
          icon="map-outline"
          title="Crags and published routes"
          detail="They stay without your name, with another steward where there is one"
        />
      </RowGroup>
      <RowGroup title="Keep a copy first">
        <ExportRow />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ pill: { minHeight: 52, borderRadius: RADIUS.pill } });
