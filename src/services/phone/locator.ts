import { noop } from 'es-toolkit/function';
import { withTimeout } from 'es-toolkit/promise';
import * as Location from 'expo-location';
import type { Locator, Stop } from '../ports';

/** The library's own request for a fix never times out. */
const FIX_PATIENCE_MS = 20_000;

const pointOf = ({ coords }: Location.LocationObject) => ({ lat: coords.latitude, lon: coords.longitude });

/** A watch that cannot start, with location services off, simply never reports. */
function stopperOf(watch: Promise<Location.LocationSubscription>): Stop {
  const started = watch.catch(noop);
  return () => void started.then((subscription) => subscription?.remove());
}

export const phoneLocator: Locator = {
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,

  watchPosition: (onPosition) =>
    stopperOf(
      Location.getLastKnownPositionAsync().then((lastKnown) => {
        if (lastKnown) onPosition(pointOf(lastKnown));
        const options = {
          // High means GPS: lower accuracies lean on masts and Wi-Fi, which a crag does not have.
          accuracy: Location.Accuracy.High,
          distanceInterval: 30,
          timeInterval: 15_000,
          // Otherwise Android asks for network location at every launch, and a "No" ends the GPS too.
          mayShowUserSettingsDialog: false,
        };
        return Location.watchPositionAsync(options, (fix) => onPosition(pointOf(fix)));
      }),
    ),

  watchHeading: (onHeading) =>
    stopperOf(
      Location.watchHeadingAsync(({ trueHeading, magHeading }) =>
        onHeading(trueHeading < 0 ? magHeading : trueHeading),
      ),
    ),

  freshFix: async () =>
    pointOf(
      await withTimeout(
        () => Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Highest }),
        FIX_PATIENCE_MS,
      ),
    ),
};
