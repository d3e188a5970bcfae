import { useDeferredValue } from 'react';

/** As many rows as the tallest phone shows at once. */
const SCREENFUL = 12;

/** For rows that are not in a `List`: those in sight for the first paint, and all of them just after. */
export const useFirstFew = <Row>(rows: Row[], inSight = SCREENFUL): Row[] =>
  useDeferredValue(true, false) ? rows : rows.slice(0, inSight);
