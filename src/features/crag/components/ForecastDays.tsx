import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet } from 'react-native';
import { lookOfSky } from '@/components/shared/conditionLooks';
import { InlineIcon } from '@/components/ui/InlineIcon';
import { Bone } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Txt, useTextScale } from '@/components/ui/Txt';
import { localDay } from '@/domain/days';
import { type Forecast, isFresh } from '@/domain/weather';
import { formatRain, formatTemperature } from '@/lib/formatConditions';
import { RADIUS } from '@/lib/theme';
import { useUnits } from '@/store/standing';

const LEAST_DAY_WIDTH = 60;

function ForecastDay({ day, now }: { day: Forecast['days'][number]; now: number }) {
  const units = useUnits();
  const name = day.date === localDay(now) ? 'Today' : format(parseISO(day.date), 'EEE');
  const sky = lookOfSky(day.code);
  const [high, low] = [day.highC, day.lowC].map((celsius) => formatTemperature(celsius, units));
  const rain = formatRain(day.rainMm, units);
  const isSunny = day.code === 'clear' || day.code === 'partly-cloudy';
  return (
    <Column
      accessible
      role="img"
      aria-label={`${name}: ${sky.label}, high ${high}, low ${low}, rain: ${rain}`}
      gap={2}
      align="center"
      style={{ flexGrow: 1, flexBasis: LEAST_DAY_WIDTH * useTextScale() }}
    >
      <Txt variant="label">{name}</Txt>
      <InlineIcon name={sky.icon} size={30} color={isSunny ? 'star' : day.rainMm ? 'sport' : 'muted'} />
      <Txt variant="mono">
        {high}
        <Txt variant="mono" color="muted">
          /{low}
        </Txt>
      </Txt>
      <Txt variant="small" color={day.rainMm ? 'sport' : 'muted'} centred>
        {rain}
      </Txt>
    </Column>
  );
}

export function ForecastDays({ forecast, now }: { forecast: Forecast | null | undefined; now: number }) {
  if (forecast === undefined) return <Bone height={114} radius={RADIUS.control} />;
  if (forecast === null) return <Txt variant="small">No forecast is available right now.</Txt>;
  // A fresh forecast starts on the crag's today, which may be the viewer's yesterday.
  const days = forecast.days.filter(({ date }) => isFresh(forecast, now) || date >= localDay(now));
  return (
    <Column>
      <Row wrap align="flex-start">
        {days.map((day) => (
          <ForecastDay key={day.date} day={day} now={now} />
        ))}
      </Row>
      <Txt variant="small" centred style={styles.credit}>
        {forecast.attribution}
      </Txt>
    </Column>
  );
}

const styles = StyleSheet.create({ credit: { fontSize: 11, lineHeight: 16 } });
