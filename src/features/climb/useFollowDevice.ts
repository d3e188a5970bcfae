import { useOrigin } from '@/components/shared/useOrigin';
import { useServices } from '@/services/context';
import { locateAgain } from '@/store/position';
import { showToast } from '@/store/toast';

/** Measures distances from the device again, and tells whether that is allowed. */
export function useFollowDevice() {
  const { locator } = useServices();
  const { choosePlace } = useOrigin();
  return async () => {
    if (!(await locator.requestPermission())) {
      showToast({ tone: 'problem', message: 'Allow location for Cragling in your phone’s settings first.' });
      return false;
    }
    locateAgain();
    choosePlace(null);
    return true;
  };
}
