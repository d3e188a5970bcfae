import { useDeferredValue } from 'react';

/** False in a component's first frame, so that what is costly to draw can follow the answer to a tap. */
export const useIsPainted = () => useDeferredValue(true, false);
