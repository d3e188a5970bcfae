import { compact } from 'es-toolkit/array';
import { View } from 'react-native';
import { ClimberFigure } from '@/components/shared/ClimberFigure';
import { Column, Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import type { PlacedEntry } from '@/domain/placings';
import { RADIUS, themedStyles } from '@/lib/theme';

const STEP_HEIGHT = 14;

/** The three leaders' characters. Decoration: the rows below say the same. */
export function Podium({ entries }: { entries: PlacedEntry[] }) {
  const styles = useStyles();
  const [first, second, third] = entries.filter(({ completedCount }) => completedCount > 0);
  if (!first) return null;
  return (
    <Row aria-hidden gap={4} align="flex-end" justify="center" style={styles.podium}>
      {compact([second, first, third]).map(({ userId, place }) => (
        <Column key={userId} gap={0} align="center" style={styles.place}>
          <View style={styles.figure}>
            <ClimberFigure userId={userId} height={120} stance={place === 1 ? 'cheering' : 'proud'} />
          </View>
          <Column
            align="center"
            justify="center"
            style={[styles.step, place === 1 && styles.top, { height: 76 - place * STEP_HEIGHT }]}
          >
            <Txt variant="figure" color={place === 1 ? 'onAccent' : 'accent'} maxFontSizeMultiplier={1}>
              {place}
            </Txt>
          </Column>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  podium: { paddingTop: 4 },
  place: { flexBasis: 104, flexShrink: 1 },
  figure: { zIndex: 1, marginBottom: -3 },
  step: {
    alignSelf: 'stretch',
    borderRadius: 4,
    borderTopLeftRadius: RADIUS.control,
    borderTopRightRadius: RADIUS.control,
    backgroundColor: colors.accentWash,
  },
  top: { backgroundColor: colors.accentFill },
}));
