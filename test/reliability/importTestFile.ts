import { queueImportFile } from 'test/helpers/importFiles';
import { getImporter } from '@/plugins/importers/Importers';
import { commitImport } from '@/systems/import/CommitImport';
import { createImportJob } from '@/systems/import/ImportJobs';
import { createTemporaryDirectory } from '@/systems/storage/TemporaryFiles';
import { NULL_TASK_MONITOR } from '@/systems/tasks/Tasks';

/** Picks, reads and commits text or bytes, as Import Review does. Returns the new list. */
export async function importTestFile(context, kind, contents) {
  const { database, services } = context;
  queueImportFile(context, contents);
  const file = await services.documentPicker.pickDocument(await createTemporaryDirectory(services));
  const draft = await getImporter(kind).readDraft(services, file, { monitor: NULL_TASK_MONITOR });
  const job = await createImportJob(database, { kind, fileName: file.name }, draft);
  return commitImport(context, job, draft, NULL_TASK_MONITOR);
}
