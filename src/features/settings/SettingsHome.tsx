import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { Banner } from '@/components/ui/Banner';
import { GroupRow, RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useIsOffline } from '@/store/connection';
import { useIsProfileKnown } from '@/store/standing';
import { ExportRow } from './components/ExportRow';
import { MeasuresGroup } from './components/MeasuresGroup';
import { NotificationsGroup } from './components/NotificationsGroup';
import { OwnProfileCard } from './components/OwnProfileCard';
import { SignOutRow } from './components/SignOutRow';

function ProfileAndPreferences() {
  const offline = useIsOffline();
  if (useIsProfileKnown()) {
    return (
      <>
        <OwnProfileCard />
        <MeasuresGroup />
        <NotificationsGroup />
      </>
    );
  }
  return offline ? (
    <Banner
      icon="cloud-offline-outline"
      message="Your profile and preferences arrive as soon as you have a signal."
    />
  ) : (
    <SkeletonRows count={3} />
  );
}

export function SettingsHome(_: StaticScreenProps<undefined>) {
  const navigation = useNavigation();
  return (
    <Screen title="Settings">
      <ProfileAndPreferences />
      <RowGroup title="Your data">
        <GroupRow
          icon="cloud-download-outline"
          title="Offline storage"
          detail="The crags kept on this phone"
          onPress={() => navigation.navigate('OfflineStorage')}
        />
        <ExportRow />
      </RowGroup>
      <RowGroup title="Cragling">
        <GroupRow
          icon="chatbubble-ellipses-outline"
          title="Send feedback"
          onPress={() => navigation.navigate('Feedback')}
        />
        <GroupRow
          icon="information-circle-outline"
          title="About and credits"
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
      <RowGroup>
        <SignOutRow />
        <GroupRow
          destructive
          icon="trash-outline"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Screen>
  );
}
