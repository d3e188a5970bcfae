import { useState } from 'react';
import { Calendar } from 'react-native-calendars';
import type { Day } from '@/domain/days';
import { formatDay } from '@/lib/format';
import { SPACE, TARGET, useTheme } from '@/lib/theme';
import { Button } from './Button';
import { CalendarCell, CalendarHeading } from './CalendarParts';
import { useControlFill } from './Card';
import { Labelled } from './Field';
import { Sheet } from './Sheet';

interface DayChoice {
  value: Day | null;
  earliest?: Day;
  latest?: Day;
  onPick(day: Day): void;
}

const CALENDAR_FRAME = {
  // Seven full-size targets need the gutter too on the narrowest phone.
  marginHorizontal: -SPACE.gutter,
  // Room for the heading and six weeks, so that the arrows stay under the thumb from month to month.
  minHeight: TARGET * 7 + 32,
};

function DayCalendar({ value, earliest, latest, onPick }: DayChoice) {
  return (
    <Calendar
      current={value ?? earliest}
      minDate={earliest}
      maxDate={latest}
      firstDay={1}
      hideExtraDays
      markedDates={value ? { [value]: { selected: true } } : {}}
      onDayPress={({ dateString }) => onPick(dateString)}
      customHeader={CalendarHeading}
      dayComponent={CalendarCell}
      theme={{ calendarBackground: useTheme().colors.clear, weekVerticalMargin: 0 }}
      style={CALENDAR_FRAME}
    />
  );
}

interface DaySheetProps extends DayChoice {
  title: string;
  onClear?: () => void;
  onClose(): void;
}

/** The calendar in a sheet, which closes on a pick. */
export function DaySheet({ title, onPick, onClear, onClose, ...choice }: DaySheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <DayCalendar
        {...choice}
        onPick={(day) => {
          onPick(day);
          onClose();
        }}
      />
      {onClear && (
        <Button
          label="No date"
          onPress={() => {
            onClear();
            onClose();
          }}
        />
      )}
    </Sheet>
  );
}

/** A form field that opens the calendar. With `onClear`, the day may be left out. */
export function DayField({
  label,
  error,
  ...choice
}: DayChoice & { label: string; error?: string; onClear?: () => void }) {
  const [picking, setPicking] = useState(false);
  const backgroundColor = useTheme().colors[useControlFill()];
  const shown = choice.value ? formatDay(choice.value) : 'Pick a day';
  return (
    <Labelled label={label} error={error}>
      <Button
        icon="calendar-outline"
        label={shown}
        aria-label={`${label}: ${shown}`}
        onPress={() => setPicking(true)}
        style={{ backgroundColor, justifyContent: 'flex-start', minHeight: TARGET + 4 }}
      />
      {picking && <DaySheet {...choice} title={label} onClose={() => setPicking(false)} />}
    </Labelled>
  );
}
