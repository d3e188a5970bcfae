import { type ComponentType, useEffect, useEffectEvent, useState } from 'react';
import { afterFrame } from '@/lib/afterFrame';
import type { SurfaceProps } from './port';

/** A surface that is prepared when a map is first wanted. Unlike `lazy`, it tries again after a failure. */
export function deferredSurface(prepare: () => Promise<ComponentType<SurfaceProps>>) {
  return function DeferredSurface(props: SurfaceProps) {
    const [Surface, setSurface] = useState<ComponentType<SurfaceProps>>();
    const onFail = useEffectEvent(props.onFail);
    useEffect(() => {
      // The screen around the map answers the tap first.
      afterFrame()
        .then(prepare)
        .then(
          (prepared) => setSurface(() => prepared),
          () => onFail(),
        );
    }, []);
    return Surface && <Surface {...props} />;
  };
}
