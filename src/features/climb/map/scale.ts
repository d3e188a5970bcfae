import type { Units } from '@/domain/people';
import { KM_PER_MILE, METRES_PER_FOOT } from '@/lib/format';

const SCALE_UNITS = {
  metric: { short: { name: 'm', metres: 1 }, long: { name: 'km', metres: 1000 } },
  imperial: {
    short: { name: 'ft', metres: METRES_PER_FOOT },
    long: { name: 'mi', metres: KM_PER_MILE * 1000 },
  },
};

/** The longest round distance, one that starts with 1, 2 or 5, within `metres`. */
export function roundDistanceWithin(metres: number, units: Units) {
  const { short, long } = SCALE_UNITS[units];
  const unit = metres < long.metres ? short : long;
  const most = metres / unit.metres;
  const magnitude = 10 ** Math.floor(Math.log10(most));
  const length = magnitude * ([5, 2].find((step) => step * magnitude <= most) ?? 1);
  return { metres: length * unit.metres, label: `${length} ${unit.name}` };
}
