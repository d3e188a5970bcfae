import { useTheme } from '@/lib/theme';
import { Drawing } from './Drawing';
import { backdrop, SUBJECTS } from './vignettes/drawings';
import { INKS } from './vignettes/inks';

export type VignetteName = keyof typeof SUBJECTS;

/** The small drawing of an empty or error state. `size` is its width. */
export function Vignette({ name, size = 160 }: { name: VignetteName; size?: number }) {
  const ink = INKS[useTheme().scheme];
  const shapes = [...backdrop(ink), ...SUBJECTS[name](ink)];
  return <Drawing shapes={shapes} viewBox="0 0 160 128" width={size} height={size * 0.8} />;
}
