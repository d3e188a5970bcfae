import type { ChosenPlace } from './useOrigin';

export function KeepOffline(_: { place: ChosenPlace }) {
  return null;
}
