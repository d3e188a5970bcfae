import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

/**
 * Tells, on each try at saving, which fields to send: those that differ from what the form opened with,
 * or from an earlier try, which may have arrived although its answer did not. A form that adds something
 * opens with nothing, so its changes are the corrections made since such a try.
 */
export function trackChanges<Values extends Record<string, unknown>>(opened?: Values) {
  const maybeHeld: Record<string, unknown>[] = opened ? [opened] : [];
  return (values: Values): Partial<Values> => {
    const changes = pickBy(values, (value, field) => maybeHeld.some((held) => !isEqual(held[field], value)));
    maybeHeld.push(values);
    return changes;
  };
}

export const hasAny = (changes: object) => Object.keys(changes).length > 0;
