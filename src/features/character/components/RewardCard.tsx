import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { css, cubicBezier, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Climber, GearPicture, TerrainScenery, useMoves } from '@/components/art/climber';
import { Button } from '@/components/ui/Button';
import { RoundButton } from '@/components/ui/RoundButton';
import { Column, Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { fullGearName, gearBetween, type GearPiece, SLOT_NAMES, wearing } from '@/domain/gear';
import { terrainAt } from '@/domain/terrain';
import { HEADER_HEIGHT, RADIUS, SHADOW, themedStyles } from '@/lib/theme';
import { useStanding } from '@/store/standing';
import { showFailure } from '@/store/toast';
import { dismissReward, type Reward } from '../reward';
import { useChangeAppearance } from '../useChangeAppearance';

function NewPiece({ piece }: { piece: GearPiece }) {
  const styles = useStyles();
  const equipped = useStanding(({ character }) => character.equipped);
  const changeAppearance = useChangeAppearance();
  const worn = equipped.includes(piece.id);
  return (
    <Row wrap style={styles.onlyButtons}>
      <Row style={styles.piece}>
        <View style={styles.picture}>
          <GearPicture piece={piece} size={40} />
        </View>
        <Column gap={0} style={styles.pieceWords}>
          <Txt variant="strong" color="onNight">
            {piece.name}
          </Txt>
          <Txt variant="small" color="onNightMuted">
            {worn ? 'Now wearing' : `New ${SLOT_NAMES[piece.slot].toLowerCase()}`}
          </Txt>
        </Column>
      </Row>
      {!worn && (
        <Button
          variant="solid"
          label="Wear it"
          accessibilityHint={`Puts on the ${fullGearName(piece)}`}
          style={styles.offer}
          onPress={() => changeAppearance({ equipped: wearing(equipped, piece) }).catch(showFailure)}
        />
      )}
    </Row>
  );
}

/** It rests below the header and only its buttons take touches, so the screen beneath stays in use. */
export function RewardCard({ fromLevel, toLevel }: Reward) {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + HEADER_HEIGHT;
  const { look, equipped } = useStanding(({ character }) => character);
  const { motion, play } = useMoves(true);
  useEffect(() => play('cheer'), [play, toLevel]);

  const terrain = terrainAt(toLevel);
  const unlocked = gearBetween(fromLevel, toLevel);
  const [next] = gearBetween(toLevel, Infinity);
  return (
    <Animated.View
      role="region"
      aria-label="New level"
      style={[styles.card, { top }, !useReducedMotion() && motions.springIn]}
    >
      <View style={styles.portrait}>
        <View style={styles.scenery}>
          <TerrainScenery terrain={terrain} />
        </View>
        <Climber look={look} equipped={equipped} height={108} {...motion} />
      </View>
      <Column fill justify="space-between" style={styles.onlyButtons}>
        <Column gap={0} style={styles.heading}>
          <Txt variant="label" color="onNightAccent">
            {terrain === terrainAt(fromLevel) ? 'Level up' : `New view: ${terrain.name}`}
          </Txt>
          <Txt variant="hero" color="onNight">
            Level {toLevel}
          </Txt>
          {unlocked.length === 0 && (
            <Txt variant="small" color="onNightMuted">
              {next
                ? `Next: the ${fullGearName(next)}, at level ${next.unlockLevel}`
                : 'Every piece of gear is yours'}
            </Txt>
          )}
        </Column>
        {unlocked.map((piece) => (
          <NewPiece key={piece.id} piece={piece} />
        ))}
      </Column>
      <RoundButton
        variant="plain"
        icon="close"
        color="onNightMuted"
        label="Dismiss"
        style={styles.close}
        onPress={dismissReward}
      />
    </Animated.View>
  );
}

const motions = css.create({
  springIn: {
    animationName: { from: { transform: [{ translateY: -280 }] } },
    animationDuration: 480,
    animationTimingFunction: cubicBezier(0.3, 1.4, 0.5, 1),
  },
});

const useStyles = themedStyles((colors) => ({
  card: {
    position: 'absolute',
    left: 12,
    right: 12,
    flexDirection: 'row',
    gap: 12,
    padding: 10,
    borderRadius: 24,
    backgroundColor: colors.night,
    boxShadow: SHADOW.floating,
    pointerEvents: 'box-none',
  },
  onlyButtons: { pointerEvents: 'box-none' },
  portrait: {
    width: 88,
    minHeight: 118,
    paddingBottom: 8,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  scenery: { position: 'absolute', inset: 0 },
  heading: { paddingTop: 4, paddingRight: 28, pointerEvents: 'none' },
  piece: { flexGrow: 20, flexShrink: 1, pointerEvents: 'none' },
  pieceWords: { flexShrink: 1 },
  picture: { padding: 2, borderRadius: RADIUS.control, backgroundColor: colors.onNightMuted },
  offer: { flexGrow: 1 },
  close: { position: 'absolute', top: 2, right: 2 },
}));
