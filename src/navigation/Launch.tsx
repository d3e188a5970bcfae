import * as SplashScreen from 'expo-splash-screen';
import { use, useCallback, useState } from 'react';
import { ClimbOutline, OpeningCards } from '@/features/climb';
import { AccountContext } from '@/services/context';
import { usePositionTracking } from '@/store/position';
import { Navigation } from './Navigation';

function PositionTracking() {
  usePositionTracking();
  return null;
}

/** Takes the app from the splash screen to the navigator, by way of Climb's stored cards when there are some. */
export function Launch({ isResuming }: { isResuming: boolean }) {
  const isSignedIn = use(AccountContext) !== null;
  const [isOpening, setOpening] = useState(isResuming || isSignedIn);
  const [hasNavigator, setHasNavigator] = useState(!isOpening);
  const buildNavigator = useCallback(() => setHasNavigator(true), []);
  const handOver = useCallback(() => {
    setOpening(false);
    SplashScreen.hide();
  }, []);

  return (
    <>
      {(isResuming || isSignedIn) && <PositionTracking />}
      {hasNavigator && <Navigation onReady={handOver} />}
      {/* The outline is drawn while the account is being read, so that only its cards are left to do. */}
      {isOpening && (
        <ClimbOutline>
          {isSignedIn && <OpeningCards onShown={SplashScreen.hide} onDone={buildNavigator} />}
        </ClimbOutline>
      )}
    </>
  );
}
