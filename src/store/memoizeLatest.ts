/** Recomputes only when a parameter's identity changes, so selectors can return stable derived collections. */
export function memoizeLatest<Parameters extends [object, ...unknown[]], Result>(
  compute: (...parameters: Parameters) => Result,
): (...parameters: Parameters) => Result {
  // Keyed weakly on the first parameter, so a signed-out user's records are not retained.
  const cache = new WeakMap<object, { parameters: Parameters; result: Result }>();
  return (...parameters) => {
    const entry = cache.get(parameters[0]);
    if (entry?.parameters.every((parameter, index) => parameter === parameters[index])) {
      return entry.result;
    }
    const result = compute(...parameters);
    cache.set(parameters[0], { parameters, result });
    return result;
  };
}
