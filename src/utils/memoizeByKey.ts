/** Returns a function that calls `computeResult` once for each distinct `key`. */
export function memoizeByKey<Key, Result>(computeResult: (key: Key) => Result) {
  const results = new Map<Key, Result>();
  return (key: Key): Result => {
    let result = results.get(key);
    if (result === undefined) {
      result = computeResult(key);
      results.set(key, result);
    }
    return result;
  };
}
