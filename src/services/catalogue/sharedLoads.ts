/** Wraps a loader so that an id which is already on its way is waited for instead of loaded again. */
export function sharedLoads(load: (ids: string[]) => Promise<void>) {
  const underWay = new Map<string, Promise<void>>();
  return async (ids: readonly string[]): Promise<void> => {
    const unasked = ids.filter((id) => !underWay.has(id));
    if (unasked.length > 0) {
      const loading = load(unasked).finally(() => unasked.forEach((id) => underWay.delete(id)));
      unasked.forEach((id) => underWay.set(id, loading));
    }
    await Promise.all(ids.map((id) => underWay.get(id)));
  };
}
