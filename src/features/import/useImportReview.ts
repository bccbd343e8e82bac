import { useObservable } from '@legendapp/state/react';
import { useEffect, useState } from 'react';
import { type ImportReview, readImportReview } from '@/features/import/readImportReview';
import { useRuntime } from '@/hooks/useRuntime';
import type { ReadOptions } from '@/plugins/importers/Importer';
import { cancelImportJob } from '@/systems/import/ImportJobs';
import type { TableChoices } from '@/systems/import/table/TableDraft';
import { getErrorMessage } from '@/systems/messages/ErrorMessages';
import type { SystemContext } from '@/systems/SystemContext';
import { deletePathIfExists } from '@/systems/storage/TemporaryFiles';
import type { Progress, TaskMonitor } from '@/systems/tasks/Tasks';
import type { StackRoutes } from '@/types/Routes';
import { logError } from '@/utils/logError';

const NO_PROGRESS: Progress = { completedCount: 0, totalCount: 0 };

type ReadResult = { review: ImportReview } | { review: null; error: unknown };

async function readResult(
  context: SystemContext,
  request: StackRoutes['ImportReview'],
  options: ReadOptions
): Promise<ReadResult> {
  try {
    return { review: await readImportReview(context, request, options) };
  } catch (error) {
    if (!options.monitor.isCancelled() && !getErrorMessage(error)) {
      logError('readImportReview', error);
    }
    return { review: null, error };
  }
}

/**
 * Reads the file, and again whenever `choices` change. `result` is null meanwhile. Leaving cancels
 * the job unless it was committed, and deletes the app's copy of the file.
 */
export function useImportReview({ file, kind }: StackRoutes['ImportReview']) {
  const runtime = useRuntime();
  const progress$ = useObservable(NO_PROGRESS);
  const [choices, setChoices] = useState<TableChoices>({});
  // Not an observable, which would traverse a draft of 20,000 rows.
  const [result, setResult] = useState<ReadResult | null>(null);

  useEffect(() => {
    let isCancelled = false;
    const monitor: TaskMonitor = {
      reportProgress: (progress) => progress$.set(progress),
      isCancelled: () => isCancelled,
    };

    const pendingResult = readResult(runtime, { file, kind }, { ...choices, monitor });
    pendingResult.then((nextResult) => {
      if (!isCancelled) {
        setResult(nextResult);
      }
    });
    return () => {
      isCancelled = true;
      pendingResult
        .then(async ({ review }) => review && cancelImportJob(runtime.database, review.job.id))
        .catch((error) => logError('cancelImportJob', error));
    };
  }, [runtime, file, kind, choices, progress$]);

  useEffect(
    () => () => {
      deletePathIfExists(runtime.services.files, file.path).catch((error) =>
        logError('deletePathIfExists', error)
      );
    },
    [runtime, file.path]
  );

  function changeChoices(changes: TableChoices) {
    progress$.set(NO_PROGRESS);
    setResult(null);
    setChoices((current) => ({ ...current, ...changes }));
  }

  return { result, progress$, choices, changeChoices };
}
