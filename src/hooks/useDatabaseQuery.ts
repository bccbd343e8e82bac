import { useEffect, useState } from 'react';
import { useJsonValue } from '@/hooks/useJsonValue';
import { useQuerySource } from '@/hooks/useQuerySource';
import { useThrowInRender } from '@/hooks/useThrowInRender';
import type { SqlReader } from '@/systems/database/Database';
import { watchQuery } from '@/systems/database/QueryWatcher';

/**
 * Runs `query(reader, ...parameters)`, and again after each commit that affects it. `query` must
 * be a module-level function and `parameters` must be JSON values.
 *
 * Returns undefined until the first result, and the previous result while new parameters load.
 * A failure goes to the screen's error boundary.
 */
export function useDatabaseQuery<Parameters extends unknown[], Result>(
  query: (reader: SqlReader, ...parameters: Parameters) => Promise<Result>,
  ...parameters: Parameters
): Result | undefined {
  const source = useQuerySource();
  const stableParameters = useJsonValue(parameters);
  const throwInRender = useThrowInRender();
  const [result, setResult] = useState<Result>();

  useEffect(() => {
    let isCurrent = true;
    async function reloadResult(reader: SqlReader) {
      const nextResult = await query(reader, ...stableParameters);
      if (isCurrent) {
        setResult(nextResult);
      }
    }
    const watcher = watchQuery(source, reloadResult, throwInRender);
    return () => {
      isCurrent = false;
      watcher.stopWatching();
    };
  }, [source, query, stableParameters, throwInRender]);

  return result;
}
