import type { Locator } from '@/services/ports';
import { type PretendDevice, usePretendDevice } from '../device';

const watch =
  <Key extends keyof PretendDevice>(key: Key) =>
  (report: (value: PretendDevice[Key]) => void) => {
    report(usePretendDevice.getState()[key]);
    return usePretendDevice.subscribe((now, before) => now[key] !== before[key] && report(now[key]));
  };

export const pretendLocator: Locator = {
  requestPermission: async () => usePretendDevice.getState().allowLocation,
  watchPosition: (report) =>
    watch('position')((position) => usePretendDevice.getState().hasFix && report(position)),
  watchHeading: watch('heading'),
  async freshFix() {
    const { hasFix, position } = usePretendDevice.getState();
    if (!hasFix) throw new Error('Location services are off.');
    return position;
  },
};
