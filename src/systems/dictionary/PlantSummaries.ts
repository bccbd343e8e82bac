import type { SqlReader } from '@/systems/database/Database';
import type { DictionaryEntry } from '@/types/Models';
import type { SqlParameter } from '@/types/services/SqlDriver';

/** What a plant row shows. `id` is the dictionary entry's. */
export interface PlantSummary
  extends Pick<DictionaryEntry, 'id' | 'scientificName' | 'commonNames' | 'family'> {
  pictureFilePath: string | null;
}

type PlantSummaryRow = Omit<PlantSummary, 'commonNames'> & { commonNames: string };

/** Runs a statement that selects the `PlantSummary` columns and any `ExtraColumns`. */
export async function selectPlantSummaries<ExtraColumns>(
  reader: SqlReader,
  sql: string,
  parameters: SqlParameter[]
): Promise<(PlantSummary & ExtraColumns)[]> {
  const rows = await reader.selectRows<PlantSummaryRow & ExtraColumns>(sql, parameters);
  return rows.map((row) => ({ ...row, commonNames: JSON.parse(row.commonNames) }));
}
