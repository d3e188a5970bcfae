import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ChallengeMedallion } from '@/components/art/Badges';
import { GatheringScenery } from '@/components/art/GatheringScenery';
import { TappableCard } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { countOf, joinFacts } from '@/lib/format';
import { SPACE } from '@/lib/theme';
import { useAccount } from '@/services/context';
import type { KnownChallenge } from '../api';
import { datesInWords } from '../words';
import { OwnProgress } from './OwnProgress';
import { PhasePill } from './PhasePill';

/** One of the user's challenges. One that is under way gets its cover. */
export function ChallengeTile({ challenge, joined, withCover }: KnownChallenge & { withCover: boolean }) {
  const navigation = useNavigation();
  const { id, code, title, entrantCount, organizerId } = challenge;
  const pills = (
    <>
      {organizerId === useAccount().userId && <Pill icon="megaphone-outline" label="Organizer" />}
      <PhasePill challenge={challenge} />
    </>
  );
  return (
    <TappableCard
      testID="challenge-tile"
      style={styles.card}
      onPress={() => navigation.navigate('Challenge', { code })}
    >
      {withCover && (
        <View style={styles.cover}>
          <GatheringScenery of="challenge" seed={id} />
          <Row wrap gap={6} justify="flex-end" style={styles.corner}>
            {pills}
          </Row>
        </View>
      )}
      <Column gap={10} style={styles.body}>
        <Row gap={8} align={withCover ? 'flex-start' : 'center'}>
          <View style={withCover && styles.overlapping}>
            <ChallengeMedallion seed={id} size={withCover ? 84 : 64} />
          </View>
          <Column fill gap={1}>
            <Txt variant={withCover ? 'section' : 'strong'} numberOfLines={2}>
              {title}
            </Txt>
            <Txt variant="small">
              {withCover
                ? joinFacts(countOf(challenge.routeIds.length, 'route'), countOf(entrantCount, 'participant'))
                : datesInWords(challenge)}
            </Txt>
            {!withCover && (
              <Row wrap gap={6} style={styles.pills}>
                {pills}
              </Row>
            )}
          </Column>
        </Row>
        {joined && <OwnProgress challenge={challenge} />}
      </Column>
    </TappableCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  cover: { aspectRatio: 1.85 },
  corner: { padding: 8 },
  body: { padding: SPACE.cardPad },
  overlapping: { marginTop: -42, marginLeft: -4 },
  pills: { marginTop: 3 },
});
