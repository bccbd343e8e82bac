/** Returns a function that calls `computeResult` once for each distinct `text`. */
export function memoizeByText<Result>(computeResult: (text: string) => Result) {
  const results = new Map<string, Result>();
  return (text: string): Result => {
    let result = results.get(text);
    if (result === undefined) {
      result = computeResult(text);
      results.set(text, result);
    }
    return result;
  };
}
