import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { useJsonValue } from '@/hooks/useJsonValue';
import { useQuerySource } from '@/hooks/useQuerySource';
import { useThrowInRender } from '@/hooks/useThrowInRender';
import type { SqlReader } from '@/systems/database/Database';
import { watchQuery } from '@/systems/database/QueryWatcher';
import type { Page } from '@/systems/database/Statements';

const PAGE_SIZE = 60;

export interface PagedRows<Row> {
  /** Undefined until the first page has loaded. */
  rows: Row[] | undefined;
  hasNextPage: boolean;
  loadNextPage(): void;
}

/** `useDatabaseQuery` for long lists. A commit reloads the pages that have been loaded so far. */
export function usePagedQuery<Parameters extends unknown[], Row>(
  query: (reader: SqlReader, page: Page, ...parameters: Parameters) => Promise<Row[]>,
  ...parameters: Parameters
): PagedRows<Row> {
  const source = useQuerySource();
  const navigation = useContext(NavigationContext);
  const stableParameters = useJsonValue(parameters);
  const throwInRender = useThrowInRender();
  const [result, setResult] = useState<PagedRows<Row>>({
    rows: undefined,
    hasNextPage: false,
    loadNextPage: () => undefined,
  });

  useEffect(() => {
    let isCurrent = true;
    let rows: Row[] = [];
    let requestedRowCount = PAGE_SIZE;

    async function loadRows(reader: SqlReader, offset: number) {
      const page = { limit: requestedRowCount - offset, offset };
      rows = [...rows.slice(0, offset), ...(await query(reader, page, ...stableParameters))];
      if (isCurrent) {
        setResult({ rows, hasNextPage: rows.length === offset + page.limit, loadNextPage });
      }
    }

    function loadNextPage() {
      // A hidden list can measure 0 in height, and then reports its end after every page.
      const isVisible = navigation?.isFocused() ?? true;
      // Fewer rows than requested means that a page is loading, or that there are no more.
      if (isVisible && rows.length === requestedRowCount) {
        requestedRowCount += PAGE_SIZE;
        watcher.enqueueRead((reader) => loadRows(reader, rows.length));
      }
    }

    const watcher = watchQuery(source, (reader) => loadRows(reader, 0), throwInRender);
    return () => {
      isCurrent = false;
      watcher.stopWatching();
    };
  }, [source, navigation, query, stableParameters, throwInRender]);

  return result;
}
