import type { StaticScreenProps } from '@react-navigation/native';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { Logo } from '@/components/art/Logo';
import { GroupRow, RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { showToast } from '@/store/toast';

const CREDITS = [
  { icon: 'map-outline', title: 'Maps', detail: '© Mapbox', url: 'https://www.mapbox.com/about/maps' },
  {
    icon: 'trail-sign-outline',
    title: 'Map data',
    detail: '© OpenStreetMap contributors, ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    icon: 'text-outline',
    title: 'DM Sans and DM Mono',
    detail: 'SIL Open Font License',
    url: 'https://openfontlicense.org',
  },
  {
    icon: 'shapes-outline',
    title: 'Ionicons',
    detail: 'Ionic, MIT License',
    url: 'https://ionic.io/ionicons',
  },
] as const;

const visit = (url: string) =>
  openURL(url).catch(() => showToast({ tone: 'problem', message: `No browser could open ${url}` }));

export function CreditsScreen(_: StaticScreenProps<undefined>) {
  return (
    <Screen title="About and credits">
      <Column gap={10} align="center">
        <Logo size={88} />
        <Column gap={2} align="center">
          <Txt variant="hero">Cragling</Txt>
          <Txt variant="mono" color="muted">
            Version {Constants.expoConfig?.version}
          </Txt>
        </Column>
      </Column>
      <RowGroup>
        <GroupRow
          icon="heart-outline"
          title="Written by climbers"
          detail="Stewards and climbers keep the guides. A crag’s page names any other source, and that of its weather."
        />
        <GroupRow
          icon="warning-outline"
          title="Trust your own eyes"
          detail="Grades, bolts, access and conditions can be wrong or out of date. Check them before you climb."
        />
      </RowGroup>
      <RowGroup title="Credits">
        {CREDITS.map(({ url, ...credit }) => (
          <GroupRow key={url} {...credit} onPress={() => visit(url)} />
        ))}
      </RowGroup>
    </Screen>
  );
}
