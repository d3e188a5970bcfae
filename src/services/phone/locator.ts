import { noop } from 'es-toolkit/function';
import { withTimeout } from 'es-toolkit/promise';
import * as Location from 'expo-location';
import type { Locator, Stop } from '../ports';

/** The library's own request for a fix never times out. */
const FIX_PATIENCE_MS = 20_000;
const FIX_INTERVAL_MS = 15_000;

const WATCHING = {
  // High means GPS: lower accuracies lean on masts and Wi-Fi, which a crag does not have.
  accuracy: Location.Accuracy.High,
  distanceInterval: 30,
  timeInterval: FIX_INTERVAL_MS,
  // Otherwise Android asks for network location at every launch, and a "No" ends the GPS too.
  mayShowUserSettingsDialog: false,
};

/** Other negative headings are real: Android gives them where the compass points west of north. */
const UNKNOWN_HEADING = -1;

const pointOf = ({ coords }: Location.LocationObject) => ({ lat: coords.latitude, lon: coords.longitude });

const currentPoint = (mayShowUserSettingsDialog: boolean) =>
  Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Highest, mayShowUserSettingsDialog }).then(
    pointOf,
  );

/** A watch that cannot start simply never reports. */
function stopperOf(watch: Promise<Location.LocationSubscription>): Stop {
  const started = watch.catch(noop);
  return () => void started.then((subscription) => subscription?.remove());
}

const watchPosition: Locator['watchPosition'] = (onPosition) => {
  let stop = stopperOf(
    Location.getLastKnownPositionAsync().then((lastKnown) => {
      if (lastKnown) onPosition(pointOf(lastKnown));
      return Location.watchPositionAsync(WATCHING, (fix) => onPosition(pointOf(fix)), startAgain);
    }),
  );
  // On iOS a watch ends for good when location services are off, even if they are then switched on.
  function startAgain() {
    stop();
    const pause = setTimeout(() => (stop = watchPosition(onPosition)), FIX_INTERVAL_MS);
    stop = () => clearTimeout(pause);
  }
  return () => stop();
};

export const phoneLocator: Locator = {
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,

  watchPosition,

  watchHeading: (onHeading) =>
    stopperOf(
      Location.watchHeadingAsync(({ trueHeading, magHeading }) =>
        onHeading(trueHeading === UNKNOWN_HEADING ? magHeading : trueHeading),
      ),
    ),

  // Android offers to switch on network location, and gives up after a "No" although the GPS works.
  freshFix: () => withTimeout(() => currentPoint(true).catch(() => currentPoint(false)), FIX_PATIENCE_MS),
};
