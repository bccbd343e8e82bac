import { openDatabase } from '@/systems/database/Database';
import { startGeocodeWorker } from '@/systems/geocoding/GeocodeWorker';
import {
  discardInterruptedStagedFiles,
  startFileDeletionWorker,
} from '@/systems/pictures/FileJournal';
import { recoverOrphanedFiles } from '@/systems/pictures/OrphanScan';
import { createPictureDirectories } from '@/systems/pictures/PictureFiles';
import { recoverPendingCaptures } from '@/systems/pictures/PictureRecovery';
import type { SystemContext } from '@/systems/SystemContext';
import { deleteTemporaryFiles } from '@/systems/storage/TemporaryFiles';
import type { Services } from '@/types/Services';
import { logError } from '@/utils/logError';

export interface StartupResult {
  context: SystemContext;
  recoveredCaptureCount: number;
}

/** The work that precedes the first screen. Its duration does not depend on the library's size. */
export async function startSystems(services: Services): Promise<StartupResult> {
  await createPictureDirectories(services.files);
  const context = { database: await openDatabase(services), services };
  let recoveredCaptureCount = 0;
  try {
    await discardInterruptedStagedFiles(context.database);
    recoveredCaptureCount = await recoverPendingCaptures(context);
    // Only after recovery has succeeded, because an undelivered photo is a temporary file.
    await deleteTemporaryFiles(services.files);
  } catch (error) {
    // The app must open on a full disk, so that pictures can be deleted. The next launch retries.
    logError('Startup recovery', error);
  }
  return { context, recoveredCaptureCount };
}

/** The work that runs behind the first screen. Returns the number of pictures it recovered. */
export async function runStartupMaintenance(context: SystemContext): Promise<number> {
  startGeocodeWorker(context);
  await startFileDeletionWorker(context);
  return recoverOrphanedFiles(context);
}
