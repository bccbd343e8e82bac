import { herbariumImporter } from '@/plugins/importers/HerbariumImporter';
import type { Importer } from '@/plugins/importers/Importer';
import { packageImporter } from '@/plugins/importers/PackageImporter';
import { plantCsvImporter } from '@/plugins/importers/PlantCsvImporter';
import type { ImportJob } from '@/types/Models';

const IMPORTERS: Importer[] = [plantCsvImporter, herbariumImporter, packageImporter];

export function getImporter(kind: ImportJob['kind']): Importer {
  const importer = IMPORTERS.find((candidate) => candidate.kind === kind);
  if (!importer) {
    throw new Error(`No importer has kind = ${kind}`);
  }
  return importer;
}
