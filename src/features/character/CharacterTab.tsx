import {
  type StaticScreenProps,
  useFocusEffect,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { clamp } from 'es-toolkit/math';
import { useCallback, useEffect, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMoves } from '@/components/art/climber';
import { Button } from '@/components/ui/Button';
import { Pill } from '@/components/ui/Pill';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Pinned, Txt, useIsCramped } from '@/components/ui/Txt';
import { type GearPiece, wearing } from '@/domain/gear';
import { terrainAt } from '@/domain/terrain';
import { RADIUS, SHADOW, SPACE, TARGET, themedStyles } from '@/lib/theme';
import { useIsPainted } from '@/lib/useIsPainted';
import { useIsProfileKnown, useStanding } from '@/store/standing';
import { CharacterSkeleton } from './components/CharacterSkeleton';
import { GearRack } from './components/GearRack';
import { LevelSummary } from './components/LevelSummary';
import { RecentXp } from './components/RecentXp';
import { Stage } from './components/Stage';
import { WayAhead } from './components/WayAhead';
import { XpExplainer } from './components/XpExplainer';
import { useReward } from './reward';

const HEADER_GAP = 12;
const OVERLAP = 22;
/** On a lower stage, a second line of the header would lie on the rocks. */
const SKY_FOR_TWO_LINES = 330;

function SettingsButton() {
  const navigation = useNavigation();
  return (
    <RoundButton
      variant="floating"
      icon="settings-outline"
      label="Settings"
      onPress={() => navigation.navigate('Settings')}
    />
  );
}

function Hero({ tried }: { tried: GearPiece | null }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const height = top + clamp(useWindowDimensions().height * 0.45, 280, 410);
  const { displayName, look, equipped, level } = useStanding(({ character }) => character);
  const focused = useIsFocused();
  const moves = useMoves(focused);
  const { play } = moves;
  const cramped = useIsCramped();
  const editLook = () => navigation.navigate('LookEditor');

  const cheerOwed = useReward((reward) => reward.cheerOwed);
  useEffect(() => {
    if (!focused || !cheerOwed) return;
    play('cheer');
    useReward.setState({ cheerOwed: false });
  }, [focused, cheerOwed, play]);

  return (
    <Stage
      look={look}
      equipped={tried ? wearing(equipped, tried) : equipped}
      level={level}
      moves={moves}
      headroom={top + HEADER_GAP + TARGET}
      style={{ height }}
    >
      <Pinned as="header">
        <Row style={[styles.header, { marginTop: top + HEADER_GAP }]}>
          <Column fill gap={0}>
            <Txt variant="section" numberOfLines={1}>
              {displayName}
            </Txt>
            {height - top >= SKY_FOR_TWO_LINES && (
              <Txt variant="small" color="text" numberOfLines={1}>
                {terrainAt(level).name}
              </Txt>
            )}
          </Column>
          {cramped ? (
            <RoundButton variant="floating" icon="pencil" label="Edit look" onPress={editLook} />
          ) : (
            <Button label="Edit look" style={styles.floating} onPress={editLook} />
          )}
          <SettingsButton />
        </Row>
      </Pinned>
    </Stage>
  );
}

function CharacterPage() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const xp = useStanding(({ character }) => character.xp);
  const isPainted = useIsPainted();
  const [scrolled, setScrolled] = useState(false);
  const [tried, setTried] = useState<GearPiece | null>(null);
  useFocusEffect(useCallback(() => () => setTried(null), []));

  return (
    <Screen tab scroll={false}>
      <ScrollView
        bounces={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > HEADER_GAP)}
      >
        <Hero tried={tried} />
        <Column gap={SPACE.section} style={styles.page}>
          <Column gap={12}>
            <LevelSummary xp={xp} />
            <GearRack tried={tried} onTry={setTried} />
          </Column>
          {isPainted && (
            <>
              <WayAhead xp={xp} />
              <RecentXp />
              <XpExplainer />
            </>
          )}
          {tried && (
            <Row justify="center" aria-live="polite" style={styles.tryingOn}>
              <Pinned as="header">
                <Pill
                  tone="warning"
                  icon="eye-outline"
                  label={`Trying on · yours at level ${tried.unlockLevel}`}
                />
              </Pinned>
            </Row>
          )}
        </Column>
      </ScrollView>
      {scrolled && <View style={[styles.behindStatusBar, { height: top }]} />}
    </Screen>
  );
}

export function CharacterTab(_: StaticScreenProps<undefined>) {
  const known = useIsProfileKnown();
  if (known) return <CharacterPage />;
  return (
    <Screen tab title="Character" actions={<SettingsButton />}>
      <CharacterSkeleton />
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { marginLeft: SPACE.gutter, marginRight: 16 },
  floating: { borderRadius: RADIUS.pill, backgroundColor: colors.card, boxShadow: SHADOW.floating },
  page: {
    marginTop: -OVERLAP,
    padding: SPACE.gutter,
    paddingTop: 16,
    borderTopLeftRadius: OVERLAP,
    borderTopRightRadius: OVERLAP,
    backgroundColor: colors.page,
  },
  tryingOn: { position: 'absolute', top: -7, left: SPACE.gutter, right: SPACE.gutter },
  behindStatusBar: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.page },
}));
