import { useCallback, useState } from 'react';

/** Returns a function that passes an asynchronous failure to the nearest error boundary. */
export function useThrowInRender(): (error: unknown) => void {
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  const throwInRender = useCallback((error: unknown) => setFailure({ error }), []);
  if (failure) {
    throw failure.error;
  }
  return throwInRender;
}
