import type { CragDigest } from '@/domain/area';

export function ConditionPills(_: { crag: CragDigest }) {
  return null;
}
