import { useState } from 'react';
import { Calendar } from 'react-native-calendars';
import type { Day } from '@/domain/days';
import { formatDay } from '@/lib/format';
import { SPACE, TARGET, useTheme } from '@/lib/theme';
import { Button } from './Button';
import { CalendarCell, CalendarHeading, MonthOnShow } from './CalendarParts';
import { useControlFill } from './Card';
import { FieldError } from './Field';
import { Sheet } from './Sheet';
import { Column } from './Stack';
import { Txt } from './Txt';

interface DayChoice {
  value: Day | null;
  earliest?: Day;
  latest?: Day;
  onPick(day: Day): void;
}

export function DayCalendar({ value, earliest, latest, onPick }: DayChoice) {
  const [onShow, setOnShow] = useState(value ?? earliest ?? localDay());
  return (
    <MonthOnShow value={onShow}>
      <Calendar
        current={onShow}
        onMonthChange={({ dateString }) => setOnShow(dateString)}
        minDate={earliest}
        maxDate={latest}
        firstDay={1}
        // Every month is as tall as the next, so the arrows stay under the thumb.
        showSixWeeks
        markedDates={value ? { [value]: { selected: true } } : {}}
        onDayPress={({ dateString }) => onPick(dateString)}
        customHeader={CalendarHeading}
        dayComponent={CalendarCell}
        theme={{ calendarBackground: useTheme().colors.clear, weekVerticalMargin: 0 }}
        // Seven full-size targets need the gutter too on the narrowest phone.
        style={{ marginHorizontal: -SPACE.gutter }}
      />
    </MonthOnShow>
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
    <Column gap={6}>
      <Txt variant="label" aria-hidden>
        {label}
      </Txt>
      <Button
        icon="calendar-outline"
        label={shown}
        aria-label={`${label}: ${shown}`}
        onPress={() => setPicking(true)}
        style={{ backgroundColor, justifyContent: 'flex-start', minHeight: TARGET + 4 }}
      />
      <FieldError message={error} />
      {picking && <DaySheet {...choice} title={label} onClose={() => setPicking(false)} />}
    </Column>
  );
}
