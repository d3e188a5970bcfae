import * as SplashScreen from 'expo-splash-screen';
import { use, useCallback, useState } from 'react';
import { ClimbOpening } from '@/features/climb';
import { AccountContext } from '@/services/context';
import { usePositionTracking } from '@/store/position';
import { Navigation } from './Navigation';

function PositionTracking() {
  usePositionTracking();
  return null;
}

/** Takes the app from the splash screen to the navigator, by way of Climb's stored cards when there are some. */
export function Launch() {
  const isSignedIn = use(AccountContext) !== null;
  const [isOpening, setOpening] = useState(isSignedIn);
  const [hasNavigator, setHasNavigator] = useState(!isSignedIn);
  const buildNavigator = useCallback(() => setHasNavigator(true), []);
  const handOver = useCallback(() => {
    setOpening(false);
    SplashScreen.hide();
  }, []);

  return (
    <>
      {isSignedIn && <PositionTracking />}
      {hasNavigator && <Navigation onReady={handOver} />}
      {isSignedIn && isOpening && <ClimbOpening onShown={SplashScreen.hide} onDone={buildNavigator} />}
    </>
  );
}
