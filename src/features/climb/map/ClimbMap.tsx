import type { Point } from '@/domain/geo';
import type { Finder } from '../useFinder';

export default function ClimbMap(_: { finder: Finder; origin: Point; shown: boolean; onShowList(): void }) {
  return null;
}
