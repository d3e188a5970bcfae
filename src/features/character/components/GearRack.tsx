import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { TappableCard } from '@/components/ui/Card';
import { ChipLine } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Segments } from '@/components/ui/Segments';
import { Column, Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { GEAR, type GearPiece, type GearSlot, SLOT_NAMES, wearing } from '@/domain/gear';
import { buzz } from '@/lib/haptics';
import { themedStyles } from '@/lib/theme';
import { useStanding } from '@/store/standing';
import { showFailure } from '@/store/toast';
import { useChangeAppearance } from '../useChangeAppearance';
import { GearMedallion } from './GearMedallion';

/** On a shorter screen, a second row of gear would push the climber who wears it out of sight. */
const TWO_ROWS_FROM = 760;

interface Props {
  tried: GearPiece | null;
  onTry(piece: GearPiece | null): void;
}

export function GearRack({ tried, onTry }: Props) {
  const styles = useStyles();
  const { xp, level, equipped } = useStanding(({ character }) => character);
  const changeAppearance = useChangeAppearance();
  const [slot, setSlot] = useState<GearSlot>('helmet');
  const { height, fontScale } = useWindowDimensions();
  const inGrid = height >= TWO_ROWS_FROM * fontScale;

  function tile(piece: GearPiece) {
    const locked = piece.unlockLevel > level;
    const on = locked ? piece === tried : equipped.includes(piece.id);
    const status = locked ? `Level ${piece.unlockLevel}` : on ? 'Wearing' : 'Tap to wear';

    function toggle() {
      buzz.selection();
      onTry(locked && !on ? piece : null);
      // A worn piece that a tried one was hiding only comes back into view.
      if (locked || (on && tried?.slot === piece.slot)) return;
      const next = on ? equipped.filter((id) => id !== piece.id) : wearing(equipped, piece);
      changeAppearance({ equipped: next }).catch(showFailure);
    }

    return (
      <TappableCard
        key={piece.id}
        aria-label={`${piece.name}, ${status.toLowerCase()}${locked ? ', locked' : ''}`}
        accessibilityHint={on ? 'Takes it off' : locked ? 'Tries it on' : undefined}
        style={[
          styles.tile,
          inGrid ? styles.third : styles.inLine,
          on && styles.on,
          on && locked && styles.tried,
        ]}
        onPress={toggle}
      >
        <GearMedallion piece={piece} xp={xp} faint={locked && !on} />
        <Txt variant="strong" centred style={styles.name}>
          {piece.name}
        </Txt>
        <Txt variant="small" centred color={on ? 'accent' : 'muted'}>
          {status}
        </Txt>
        <View style={styles.corner}>
          {locked ? (
            <Icon name="lock-closed" size={13} color="muted" />
          ) : (
            on && <Icon name="checkmark-circle" size={18} color="accent" />
          )}
        </View>
      </TappableCard>
    );
  }

  const tiles = GEAR.filter((piece) => piece.slot === slot).map(tile);
  return (
    <Column>
      <Segments label="Gear slot" options={SLOT_NAMES} value={slot} onChange={setSlot} />
      {inGrid ? (
        <Row wrap align="stretch">
          {tiles}
        </Row>
      ) : (
        <ChipLine key={slot}>{tiles}</ChipLine>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: 6,
    borderWidth: 2,
    borderColor: colors.card,
  },
  third: { flexGrow: 1, flexBasis: '30%' },
  inLine: { minWidth: 108, paddingHorizontal: 8 },
  on: { borderColor: colors.accent },
  tried: { borderStyle: 'dashed' },
  name: { marginTop: 2, fontSize: 14, lineHeight: 19 },
  corner: { position: 'absolute', top: 5, right: 5 },
}));
