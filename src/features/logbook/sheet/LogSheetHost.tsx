import { useEffect } from 'react';
import { closeLogSheet, useLogRequest } from '@/store/logSheet';
import { AscentSheet } from './AscentSheet';

/** Draws the sheet that `openLogSheet` asks for. */
export function LogSheetHost() {
  const { request } = useLogRequest();
  // One user's request must not open for the next.
  useEffect(() => closeLogSheet, []);
  return request && <AscentSheet key={request.ascent?.id ?? request.route.routeId} {...request} />;
}
