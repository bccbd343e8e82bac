import { takeLoggedErrors } from 'test/helpers/loggedErrors';
import { createTestContext, listFilePaths } from 'test/helpers/testDevice';
import { runWithStagedFiles, startFileDeletionWorker } from '@/systems/pictures/FileJournal';
import { yieldToEventLoop } from '@/systems/tasks/Tasks';

async function createPendingDeletions(fileCount) {
  const context = await createTestContext();
  const filePaths = Array.from({ length: fileCount }, (_, index) => `pictures/${index}.jpg`);
  await runWithStagedFiles(context.database, filePaths, async () => {
    for (const filePath of filePaths) {
      await context.services.files.writeBase64(`/documents/${filePath}`, 'AAAA');
    }
  });
  return context;
}

test('one pass deletes more files than a batch holds', async () => {
  const context = await createPendingDeletions(450);

  await startFileDeletionWorker(context);

  expect(listFilePaths(context)).toEqual([]);
});

test('a file that cannot be deleted does not block the others', async () => {
  const context = await createPendingDeletions(3);
  const { files } = context.services;
  const { deletePath } = files;
  files.deletePath = (path) =>
    path.endsWith('/0.jpg') ? Promise.reject(new Error('EPERM')) : deletePath(path);

  await startFileDeletionWorker(context);
  await yieldToEventLoop();

  expect(takeLoggedErrors()).toContainEqual(expect.stringContaining('pictures/0.jpg'));
  expect(listFilePaths(context)).toEqual(['/documents/pictures/0.jpg']);
});
