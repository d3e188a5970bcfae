import { noop } from 'es-toolkit/function';
import * as Haptics from 'expo-haptics';

/** Felt only on a selection, a send and a deletion. A device without a motor is no reason to fail. */
export const buzz = {
  selection: () => void Haptics.selectionAsync().catch(noop),
  send: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(noop),
  deletion: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(noop),
};
