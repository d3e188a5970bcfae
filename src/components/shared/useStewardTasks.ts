import { useLive } from '@/store/live';
import { useWaitingSources } from '@/store/submissions';

/** How much waits for a steward's decision. */
export function useStewardTasks(cragId: string) {
  const sources = useWaitingSources(cragId);
  return {
    routes: useLive(sources.routes).data?.length ?? 0,
    requests: useLive(sources.requests).data?.length ?? 0,
  };
}
