import type { SqlReader } from '@/systems/database/Database';
import { selectRow } from '@/systems/database/Statements';
import { selectEntries } from '@/systems/dictionary/EntryRows';
import { LIST_PLANT_COLUMNS } from '@/systems/lists/ListPlants';
import { PLANT_LIST_COLUMNS } from '@/systems/lists/PlantLists';
import { MARKER_COLUMNS } from '@/systems/markers/Markers';
import { PICTURE_COLUMNS } from '@/systems/pictures/Pictures';
import { getQuotaStatus } from '@/systems/purchases/Quota';
import type {
  DictionaryEntry,
  ImportJob,
  ListPlant,
  Marker,
  Picture,
  PlantList,
} from '@/types/Models';

export const IMPORT_JOB_COLUMNS = [
  'id',
  'kind',
  'fileName',
  'rowsOk',
  'rowsFailed',
  'errors',
  'status',
] as const;

/** The rows of one part: its own pictures, and every other row of the library. */
export interface BackupRows {
  createdFreeLists: number;
  lists: PlantList[];
  entries: DictionaryEntry[];
  listPlants: ListPlant[];
  pictures: Picture[];
  markers: Marker[];
  importJobs: ImportJob[];
}

export interface LibraryCounts {
  /** Excludes Unassigned. */
  listCount: number;
  entryCount: number;
  pictureCount: number;
  markerCount: number;
}

function selectTable<Row>(reader: SqlReader, tableName: string, columnNames: readonly string[]) {
  return reader.selectRows<Row>(
    `SELECT ${columnNames.join(', ')} FROM ${tableName} ORDER BY rowid`
  );
}

async function selectLists(reader: SqlReader): Promise<PlantList[]> {
  const rows = await selectTable<PlantList>(reader, 'plantLists', PLANT_LIST_COLUMNS);
  return rows.map((row) => ({
    ...row,
    countsTowardQuota: Boolean(row.countsTowardQuota),
    isUnassigned: Boolean(row.isUnassigned),
  }));
}

async function selectMarkers(reader: SqlReader): Promise<Marker[]> {
  const rows = await selectTable<Marker>(reader, 'markers', MARKER_COLUMNS);
  return rows.map((row) => ({ ...row, isGeocodePending: Boolean(row.isGeocodePending) }));
}

async function selectImportJobs(reader: SqlReader): Promise<ImportJob[]> {
  type ImportJobRow = Omit<ImportJob, 'errors'> & { errors: string };
  const rows = await selectTable<ImportJobRow>(reader, 'importJobs', IMPORT_JOB_COLUMNS);
  return rows.map((row) => ({ ...row, errors: JSON.parse(row.errors) }));
}

/** Reads the rows of the part that holds the pictures at `filePaths`. It omits the purchase. */
export async function selectBackupRows(
  reader: SqlReader,
  filePaths: string[]
): Promise<BackupRows> {
  const { createdFreeLists } = await getQuotaStatus(reader);
  return {
    createdFreeLists,
    lists: await selectLists(reader),
    entries: await selectEntries(reader, 'TRUE', []),
    listPlants: await selectTable<ListPlant>(reader, 'listPlants', LIST_PLANT_COLUMNS),
    pictures: await reader.selectRows<Picture>(
      `SELECT ${PICTURE_COLUMNS.join(', ')} FROM pictures
       WHERE filePath IN (SELECT value FROM json_each(?)) ORDER BY rowid`,
      [JSON.stringify(filePaths)]
    ),
    markers: await selectMarkers(reader),
    importJobs: await selectImportJobs(reader),
  };
}

/** Counts what a backup would hold, from the counts that triggers maintain. */
export function getLibraryCounts(reader: SqlReader) {
  return selectRow<LibraryCounts & { privateMarkerCount: number }>(
    reader,
    `SELECT sum(NOT isUnassigned) AS listCount,
            (SELECT entryCount FROM dictionaryCounts) AS entryCount,
            sum(pictureCount) AS pictureCount,
            sum(markerCount) AS markerCount,
            sum(privateMarkerCount) AS privateMarkerCount
     FROM plantLists`
  );
}

/** Counts what `rows` hold. */
export function countBackupRows(
  rows: Pick<BackupRows, 'lists' | 'entries' | 'pictures' | 'markers'>
): LibraryCounts {
  return {
    listCount: rows.lists.filter((list) => !list.isUnassigned).length,
    entryCount: rows.entries.length,
    pictureCount: rows.pictures.length,
    markerCount: rows.markers.length,
  };
}
