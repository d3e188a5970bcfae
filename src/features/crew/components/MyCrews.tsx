import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CrewEmblem } from '@/components/art/Badges';
import { TappableCard } from '@/components/ui/Card';
import { Bone } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Txt, useIsCramped } from '@/components/ui/Txt';
import type { MembershipDoc } from '@/domain/documents';
import { countOf, joinFacts } from '@/lib/format';
import { SPACE } from '@/lib/theme';
import { useCrew } from '../team/api';
import { ROLE_NAMES } from '../team/words';
import { CrewPortrait } from './CrewPortrait';
import { RequestsPill, StandingPill } from './MembershipPills';

/** How much of the next card shows, as a hint that the line scrolls. */
const PEEK = 56;

function MyCrewCard({ mine, width }: { mine: MembershipDoc; width: number }) {
  const navigation = useNavigation();
  const crewId = mine.teamId;
  const crew = useCrew(crewId).data;
  const cramped = useIsCramped();
  const isMember = mine.status === 'active';
  return (
    <TappableCard
      testID="my-crew"
      style={[styles.card, { width }]}
      onPress={() => navigation.navigate('CrewPage', { crewId })}
    >
      <View style={styles.picture}>
        <CrewPortrait
          crewId={crewId}
          isMember={isMember}
          figureHeight={Math.min(width * 0.5, 146)}
          ground={-34}
        />
      </View>
      <Row gap={10} style={styles.caption}>
        {!cramped && <CrewEmblem seed={crewId} size={42} />}
        {crew ? (
          <Column fill gap={0}>
            <Txt variant="strong" numberOfLines={2}>
              {crew.name}
            </Txt>
            <Txt variant="small" numberOfLines={2}>
              {joinFacts(countOf(crew.memberCount, 'member'), mine.role === 'steward' && ROLE_NAMES.steward)}
            </Txt>
          </Column>
        ) : (
          <Column fill accessible role="progressbar" aria-label="Loading">
            <Bone width="70%" />
          </Column>
        )}
      </Row>
      <Row style={styles.corner}>
        {isMember ? <RequestsPill mine={mine} /> : <StandingPill mine={mine} />}
      </Row>
    </TappableCard>
  );
}

export const MyCrews = memo(function MyCrews({ memberships }: { memberships: MembershipDoc[] }) {
  const [lineWidth, setLineWidth] = useState(useWindowDimensions().width);
  const width = lineWidth - 2 * SPACE.gutter - (memberships.length > 1 ? PEEK : 0);
  return (
    <FlatList
      horizontal
      onLayout={({ nativeEvent }) => setLineWidth(nativeEvent.layout.width || lineWidth)}
      data={memberships}
      keyExtractor={({ teamId }) => teamId}
      renderItem={({ item }) => <MyCrewCard mine={item} width={width} />}
      initialNumToRender={2}
      windowSize={2}
      snapToInterval={width + SPACE.cardGap}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      style={styles.line}
      contentContainerStyle={styles.cards}
    />
  );
});

const styles = StyleSheet.create({
  line: { flexGrow: 0 },
  cards: { gap: SPACE.cardGap, paddingHorizontal: SPACE.gutter, paddingBottom: 2 },
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  picture: { height: 132 },
  caption: { paddingHorizontal: SPACE.cardPad, paddingVertical: 10 },
  corner: { position: 'absolute', top: 8, right: 8 },
});
