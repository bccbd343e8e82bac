import { useMemo } from 'react';

/** Returns the same reference for as long as `value` serialises to the same JSON. */
export function useJsonValue<Value>(value: Value): Value {
  const json = JSON.stringify(value);
  // biome-ignore lint/correctness/useExhaustiveDependencies: json is the identity of value.
  return useMemo(() => value, [json]);
}
