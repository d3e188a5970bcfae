import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { DaySheet } from '@/components/ui/DayPicker';
import { localDay } from '@/domain/days';
import { formatDay } from '@/lib/format';
import { useNow } from '@/lib/useNow';
import { BetweenSteps, FieldLine, type InAscentForm } from './FieldLine';

export function DateLine({ control }: InAscentForm) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'date' });
  const [picking, setPicking] = useState(false);
  const now = useNow();
  const [today, shown] = [localDay(now), formatDay(value, now)];
  const shifted = (days: number) => localDay(addDays(parseISO(value), days));
  return (
    <FieldLine label="Date" error={error?.message}>
      <BetweenSteps
        down={{ label: 'A day earlier', icon: 'chevron-back', to: shifted(-1) }}
        up={{ label: 'A day later', icon: 'chevron-forward', to: value < today ? shifted(1) : null }}
        onStep={onChange}
      >
        <Button
          variant="link"
          icon="calendar-outline"
          label={shown}
          aria-label={`Date: ${shown}`}
          onPress={() => setPicking(true)}
        />
      </BetweenSteps>
      {picking && (
        <DaySheet
          title="Date"
          value={value}
          latest={today}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </FieldLine>
  );
}
