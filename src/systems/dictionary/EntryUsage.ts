import type { SqlReader } from '@/systems/database/Database';

/** How one list uses an entry. The counts and the picture are of this plant in this list. */
export interface EntryUsage {
  listId: string;
  listName: string;
  /** `markersOnly` is a list that has markers for the plant, but not the plant itself. */
  kind: 'listPlant' | 'markersOnly' | 'unassigned';
  pictureCount: number;
  markerCount: number;
  pictureFilePath: string | null;
}

/** Returns each list whose plants, pictures or markers use the entry, with Unassigned last. */
export function getEntryUsages(reader: SqlReader, entryId: string): Promise<EntryUsage[]> {
  return reader.selectRows(
    `SELECT list.id AS listId, list.name AS listName,
       CASE
         WHEN list.isUnassigned THEN 'unassigned'
         WHEN list.id IN (SELECT listId FROM listPlants WHERE entryId = ?1) THEN 'listPlant'
         ELSE 'markersOnly'
       END AS kind,
       (SELECT count(*) FROM pictures WHERE listId = list.id AND entryId = ?1) AS pictureCount,
       (SELECT count(*) FROM markers WHERE listId = list.id AND entryId = ?1) AS markerCount,
       (SELECT filePath FROM pictures WHERE listId = list.id AND entryId = ?1
        ORDER BY takenDay DESC, takenAt DESC LIMIT 1) AS pictureFilePath
     FROM plantLists AS list
     WHERE list.id IN (
       SELECT listId FROM listPlants WHERE entryId = ?1
       UNION SELECT listId FROM pictures WHERE entryId = ?1
       UNION SELECT listId FROM markers WHERE entryId = ?1
     )
     ORDER BY list.isUnassigned, list.createdAt DESC, list.rowid DESC`,
    [entryId]
  );
}
