import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChallengeMedallion } from '@/components/art/Badges';
import { GatheringScenery } from '@/components/art/GatheringScenery';
import { BesidePicture } from '@/components/shared/BesidePicture';
import { TappableCard } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Pinned, Txt } from '@/components/ui/Txt';
import { countOf, joinWholeFacts } from '@/lib/format';
import { SPACE } from '@/lib/theme';
import { useAccount } from '@/services/context';
import type { KnownChallenge } from '../api';
import { datesInWords } from '../words';
import { OwnProgress } from './OwnProgress';
import { PhasePill } from './PhasePill';

/** One of the user's challenges. One that is under way gets its cover. */
export const ChallengeTile = memo(function ChallengeTile({
  challenge,
  joined,
  withCover,
}: KnownChallenge & { withCover: boolean }) {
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
          <Pinned as="header">
            <Row wrap gap={6} justify="flex-end" style={styles.corner}>
              {pills}
            </Row>
          </Pinned>
        </View>
      )}
      <Column gap={10} style={styles.body}>
        <BesidePicture
          picture={
            <View style={withCover && styles.overlapping}>
              <ChallengeMedallion seed={id} size={withCover ? 84 : 64} />
            </View>
          }
        >
          <Txt variant={withCover ? 'section' : 'strong'} numberOfLines={2}>
            {title}
          </Txt>
          <Txt variant="small">
            {withCover
              ? joinWholeFacts(
                  countOf(challenge.routeIds.length, 'route'),
                  countOf(entrantCount, 'participant'),
                )
              : datesInWords(challenge)}
          </Txt>
          {!withCover && (
            <Row wrap gap={6} style={styles.pills}>
              {pills}
            </Row>
          )}
        </BesidePicture>
        {joined && <OwnProgress challenge={challenge} />}
      </Column>
    </TappableCard>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  cover: { aspectRatio: 1.85 },
  corner: { padding: 8 },
  body: { padding: SPACE.cardPad },
  overlapping: { alignSelf: 'flex-start', marginTop: -42, marginHorizontal: -4 },
  pills: { marginTop: 4 },
});
