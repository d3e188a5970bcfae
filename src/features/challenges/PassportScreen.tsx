import type { StaticScreenProps } from '@react-navigation/native';
import { View } from 'react-native';
import { PassportStamp } from '@/components/art/Badges';
import { ClimberLine } from '@/components/shared/ClimberLine';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Txt, useTextScale } from '@/components/ui/Txt';
import { RADIUS, themedStyles } from '@/lib/theme';
import { useAccount } from '@/services/context';

const STAMPS = [
  { charge: 'summitFlag', name: 'First Challenge' },
  { charge: 'boulder', name: 'Boulder Circuit' },
  { charge: 'quickdraw', name: 'Sport Season' },
  { charge: 'carabiner', name: 'Trad Classics' },
  { charge: 'peaks', name: 'Alpine Days' },
  { charge: 'seaStack', name: 'Sea Cliffs' },
  { charge: 'pines', name: 'Forest Crags' },
  { charge: 'tent', name: 'Road Trip' },
  { charge: 'campfire', name: 'Crew Meet' },
] as const;

export function PassportScreen(_: StaticScreenProps<undefined>) {
  const styles = useStyles();
  const minWidth = 104 * useTextScale();
  return (
    <Screen title="Passport">
      <Banner
        tone="accent"
        icon="sparkles"
        title="Coming soon"
        message="A stamp for each kind of adventure. This is a preview: none can be earned yet."
      />
      <Card gap={12}>
        <ClimberLine userId={useAccount().userId} size={48} detail="Climber’s passport" />
        <Row wrap gap={0} align="flex-start" justify="center" style={styles.page}>
          {STAMPS.map(({ charge, name }) => (
            <Column
              key={charge}
              accessible
              role="img"
              aria-label={`${name}, locked`}
              gap={4}
              align="center"
              style={[styles.stamp, { minWidth }]}
            >
              <View>
                <PassportStamp charge={charge} size={92} />
                <View style={styles.lock}>
                  <Icon name="lock-closed" size={12} color="muted" />
                </View>
              </View>
              <Txt variant="small" centred>
                {name}
              </Txt>
            </Column>
          ))}
        </Row>
      </Card>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  page: {
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.line,
  },
  stamp: { width: '33%', paddingVertical: 12 },
  lock: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inset,
  },
}));
