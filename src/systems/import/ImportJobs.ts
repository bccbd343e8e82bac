import type { Database, Transaction } from '@/systems/database/Database';
import type { ImportDraft } from '@/systems/import/ImportDraft';
import type { ImportJob } from '@/types/Models';

/** Records that a file has been read, with the status `parsed`. */
export function createImportJob(
  database: Database,
  { kind, fileName }: Pick<ImportJob, 'kind' | 'fileName'>,
  draft: ImportDraft
): Promise<ImportJob> {
  return database.runTransaction(async (transaction) => {
    const job: ImportJob = {
      id: transaction.generateId(),
      kind,
      fileName,
      rowsOk: draft.rowsOk,
      rowsFailed: draft.errors.length,
      errors: draft.errors.map(({ row, message }) => ({ row, message })),
      status: 'parsed',
    };
    await transaction.executeStatement(
      `INSERT INTO importJobs (id, kind, fileName, rowsOk, rowsFailed, errors, status)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [job.id, kind, fileName, job.rowsOk, job.rowsFailed, JSON.stringify(job.errors), job.status]
    );
    return job;
  });
}

/** Sets the status `committed`, in the transaction that stores the job's records. */
export async function completeImportJob(transaction: Transaction, jobId: string): Promise<void> {
  await transaction.executeStatement("UPDATE importJobs SET status = 'committed' WHERE id = ?", [
    jobId,
  ]);
}

/** Sets the status `cancelled` unless the job has been committed. */
export async function cancelImportJob(database: Database, jobId: string): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.executeStatement(
      "UPDATE importJobs SET status = 'cancelled' WHERE id = ? AND status = 'parsed'",
      [jobId]
    )
  );
}
