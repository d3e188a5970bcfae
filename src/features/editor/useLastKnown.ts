import { useState } from 'react';

/** Keeps a form's subject when it vanishes from the guide, so that what was typed does not vanish with it. */
export function useLastKnown<Value>(value: Value | undefined): Value | undefined {
  const [known, setKnown] = useState(value);
  if (value !== undefined && value !== known) setKnown(value);
  return value ?? known;
}
