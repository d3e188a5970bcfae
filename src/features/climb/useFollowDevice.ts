import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOrigin } from '@/components/shared/useOrigin';
import type { Point } from '@/domain/geo';
import { useServices } from '@/services/context';
import { locateAgain } from '@/store/position';
import { showFailure } from '@/store/toast';

/** Measures distances from the device again. The chosen place stays until there is a position. */
export function useFollowDevice(onFollowing?: (position: Point) => void) {
  const { locator } = useServices();
  const { place, choosePlace } = useOrigin();
  const { mutate, reset, isPending } = useMutation({ mutationFn: locateAgain });
  // A slow fix never replaces a place that was chosen meanwhile.
  useEffect(() => reset, [place, reset]);

  function onSuccess(position: Point) {
    choosePlace(null);
    onFollowing?.(position);
  }
  return { locating: isPending, followDevice: () => mutate(locator, { onSuccess, onError: showFailure }) };
}
