import { type Forecast, isFresh } from '@/domain/weather';
import { formatAgo, joinFacts } from '@/lib/format';
import { formatTemperature, NO_VALUE } from '@/lib/formatConditions';
import { RADIUS } from '@/lib/theme';
import { useUnits } from '@/store/standing';
import { Pill } from '../ui/Pill';
import { Bone } from '../ui/Skeleton';
import { Row } from '../ui/Stack';
import { lookOfSky } from './conditionLooks';

export const PillBone = ({ width }: { width: number }) => (
  <Bone width={width} height={24} radius={RADIUS.control} />
);

/** The sky and the temperature, with their age once they are old, or a dash. */
export function WeatherPill({ forecast, now }: { forecast: Forecast | null | undefined; now: number }) {
  const units = useUnits();
  if (forecast === undefined) return <PillBone width={54} />;
  const sky = lookOfSky(forecast?.code ?? null);
  const label = forecast
    ? joinFacts(
        formatTemperature(forecast.tempC, units),
        !isFresh(forecast, now) && formatAgo(forecast.fetchedAt, now),
      )
    : NO_VALUE;
  return (
    <Row
      accessible
      role="img"
      aria-label={`Weather: ${forecast ? `${sky.label}, ${label}` : 'not available'}`}
    >
      <Pill icon={sky.icon} label={label} tone={forecast ? 'plain' : 'quiet'} />
    </Row>
  );
}
