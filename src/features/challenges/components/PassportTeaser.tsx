import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { PassportStamp } from '@/components/art/Badges';
import { TappableCard } from '@/components/ui/Card';
import { RowChevron } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';

export const PassportTeaser = memo(function PassportTeaser() {
  const navigation = useNavigation();
  return (
    <Section title="Passport" aside={<Pill tone="quiet" icon="lock-closed" label="Coming soon" />}>
      <TappableCard aria-label="Preview the passport" onPress={() => navigation.navigate('Passport')}>
        <Row>
          <Row fill justify="space-evenly">
            <PassportStamp charge="peaks" size={68} />
            <PassportStamp charge="carabiner" size={68} />
            <PassportStamp charge="tent" size={68} />
          </Row>
          <RowChevron />
        </Row>
      </TappableCard>
    </Section>
  );
});
