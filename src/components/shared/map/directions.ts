import { Linking, Platform } from 'react-native';
import type { Point } from '@/domain/geo';
import { showToast } from '@/store/toast';

/** Hands the crag to the phone's own maps app. */
export function showTheWay({ name, lat, lon }: Point & { name: string }) {
  const spot = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  // Brackets end the label in a geo link, even when they are escaped.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  const link = Platform.select({
    android: `geo:${spot}?q=${spot}(${label})`,
    default: `https://maps.apple.com/?daddr=${spot}`,
  });
  Linking.openURL(link).catch(() => showToast({ message: 'No maps app could be opened.', tone: 'problem' }));
}
