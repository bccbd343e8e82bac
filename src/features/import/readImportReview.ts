import type { MarkerOption, ReadOptions } from '@/plugins/importers/Importer';
import { getImporter } from '@/plugins/importers/Importers';
import { getPlantPreviews, type PlantPreview } from '@/systems/import/DraftPreview';
import type { ImportDraft } from '@/systems/import/ImportDraft';
import { createImportJob } from '@/systems/import/ImportJobs';
import { detectImportKind } from '@/systems/import/ImportKind';
import type { SystemContext } from '@/systems/SystemContext';
import type { ImportJob } from '@/types/Models';
import type { StackRoutes } from '@/types/Routes';

export interface ImportReview {
  job: ImportJob;
  draft: ImportDraft;
  plants: PlantPreview[];
  markerOption?: MarkerOption;
}

/** Runs the importer that suits the file, and records the job. */
export async function readImportReview(
  { database, services }: SystemContext,
  { file, kind }: StackRoutes['ImportReview'],
  options: ReadOptions
): Promise<ImportReview> {
  const importer = getImporter(await detectImportKind(services, file, kind));
  const draft = await importer.readDraft(services, file, options);
  const plants = await getPlantPreviews(database, draft);
  const job = await createImportJob(database, { kind: importer.kind, fileName: file.name }, draft);
  return { job, draft, plants, markerOption: importer.markerOption };
}
