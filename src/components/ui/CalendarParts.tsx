import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { DateData } from 'react-native-calendars';
import { localDay } from '@/domain/days';
import { RADIUS, TARGET, themedStyles } from '@/lib/theme';
import { RoundButton } from './RoundButton';
import { Row } from './Stack';
import { Tappable } from './Tappable';
import { GRID_TEXT_SCALE, Txt } from './Txt';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

interface CalendarHeadingProps {
  month: { toString(pattern: string): string };
  addMonth(count: number): void;
}

export function CalendarHeading({ month, addMonth }: CalendarHeadingProps) {
  const styles = useStyles();
  return (
    <>
      <Row gap={0} style={styles.arrows}>
        <RoundButton
          variant="plain"
          icon="play-back-outline"
          color="muted"
          label="Previous year"
          onPress={() => addMonth(-12)}
        />
        <RoundButton
          variant="plain"
          icon="chevron-back"
          label="Previous month"
          onPress={() => addMonth(-1)}
        />
        <Txt variant="strong" centred maxFontSizeMultiplier={GRID_TEXT_SCALE} style={styles.fill}>
          {month.toString('MMMM yyyy')}
        </Txt>
        <RoundButton variant="plain" icon="chevron-forward" label="Next month" onPress={() => addMonth(1)} />
        <RoundButton
          variant="plain"
          icon="play-forward-outline"
          color="muted"
          label="Next year"
          onPress={() => addMonth(12)}
        />
      </Row>
      <Row aria-hidden gap={0} style={styles.weekdays}>
        {WEEKDAYS.map((weekday) => (
          <Txt key={weekday} variant="label" centred maxFontSizeMultiplier={1.2} style={styles.fill}>
            {weekday}
          </Txt>
        ))}
      </Row>
    </>
  );
}

interface CalendarCellProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date: DateData) => void;
}

export function CalendarCell({ date, state, marking, onPress }: CalendarCellProps) {
  const styles = useStyles();
  if (!date) return null;
  const chosen = marking?.selected ?? false;
  return (
    <Tappable
      aria-label={format(parseISO(date.dateString), 'EEEE d MMMM yyyy')}
      aria-pressed={chosen}
      accessibilityState={{ selected: chosen }}
      disabled={state === 'disabled'}
      onPress={() => onPress?.(date)}
      style={[styles.cell, date.dateString === localDay() && styles.today, chosen && styles.chosen]}
    >
      <Txt
        variant="mono"
        color={chosen ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={GRID_TEXT_SCALE}
        style={styles.number}
      >
        {date.day}
      </Txt>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  arrows: { paddingHorizontal: 5 },
  weekdays: { paddingVertical: 8 },
  fill: { flex: 1 },
  cell: {
    width: TARGET,
    height: TARGET,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { backgroundColor: colors.accentWash },
  chosen: { backgroundColor: colors.accentFill },
  number: { fontSize: 16, lineHeight: 22 },
}));
