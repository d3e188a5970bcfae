export function PendingBadge() {
  return null;
}

export function OfflineLine() {
  return null;
}
