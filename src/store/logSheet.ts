import { create } from 'zustand';
import type { Ascent } from '@/domain/ascents';
import type { RouteStamp } from '@/domain/routes';

export interface LogRequest {
  route: RouteStamp;
  /** The ascent, or refused draft, to edit. Without it a new one is logged. */
  ascent?: Ascent;
}

/** Any screen can open the log sheet, which the logbook feature draws above them all. */
export const useLogRequest = create<{ request: LogRequest | null }>(() => ({ request: null }));

export const openLogSheet = (request: LogRequest) => useLogRequest.setState({ request });
export const closeLogSheet = () => useLogRequest.setState({ request: null });
