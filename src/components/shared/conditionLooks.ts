import type { NoticeKind } from '@/domain/notices';
import type { ReportInput } from '@/domain/reports';
import type { Sky } from '@/domain/weather';
import type { IconName } from '../ui/Icon';
import type { Tone } from '../ui/Pill';

interface ConditionLook {
  label: string;
  icon: IconName;
  tone?: Tone;
}

export const CROWD_LOOKS: Record<ReportInput['crowd'], ConditionLook> = {
  empty: { label: 'Empty', icon: 'person-outline', tone: 'accent' },
  some: { label: 'Some', icon: 'people-outline' },
  busy: { label: 'Busy', icon: 'people', tone: 'warning' },
};

export const PARKING_LOOKS: Record<ReportInput['parking'], ConditionLook> = {
  free: { label: 'Free', icon: 'car-outline', tone: 'accent' },
  filling: { label: 'Filling', icon: 'car-outline' },
  full: { label: 'Full', icon: 'car', tone: 'warning' },
};

export const NOTICE_LOOKS: Record<NoticeKind, ConditionLook> = {
  closure: { label: 'Closure', icon: 'hand-left', tone: 'danger' },
  parking: { label: 'Parking notice', icon: 'car', tone: 'warning' },
  crowd: { label: 'Crowd notice', icon: 'people', tone: 'warning' },
};

const SKY_LOOKS: Record<Sky, ConditionLook> = {
  clear: { label: 'Clear', icon: 'sunny-outline' },
  'partly-cloudy': { label: 'Partly cloudy', icon: 'partly-sunny-outline' },
  overcast: { label: 'Overcast', icon: 'cloudy-outline' },
  fog: { label: 'Fog', icon: 'reorder-three-outline' },
  drizzle: { label: 'Drizzle', icon: 'rainy-outline' },
  showers: { label: 'Showers', icon: 'rainy-outline' },
  rain: { label: 'Rain', icon: 'rainy' },
  snow: { label: 'Snow', icon: 'snow-outline' },
  thunder: { label: 'Thunder', icon: 'thunderstorm-outline' },
};

export const lookOfSky = (sky: Sky | null): ConditionLook =>
  sky ? SKY_LOOKS[sky] : { label: 'Sky unknown', icon: 'thermometer-outline' };
