import { listFilePaths } from 'test/helpers/testDevice';
import { getOriginalPath, getThumbnailPath } from '@/systems/pictures/PictureFiles';

/** By invariant: a statement that returns the rows that break it. */
const VIOLATION_QUERIES = {
  'exactly one Unassigned list': `
    SELECT 1 WHERE (SELECT count(*) FROM plantLists WHERE isUnassigned AND name = 'Unassigned') <> 1`,
  'Unassigned holds only pictures':
    'SELECT id FROM plantLists WHERE isUnassigned AND plantCount + markerCount > 0',
  'valid foreign keys': 'PRAGMA foreign_key_check',
  'a cover is a picture of its list': `
    SELECT id FROM plantLists AS list
    WHERE coverPictureId IS NOT NULL
      AND coverPictureId NOT IN (SELECT id FROM pictures WHERE listId = list.id)`,
  'the counter covers the free lists': `
    SELECT 1 FROM quota
    WHERE createdFreeLists < (SELECT count(*) FROM plantLists WHERE countsTowardQuota)`,
  "a labelled picture's plant is in its list": `
    SELECT id FROM pictures
    WHERE entryId IS NOT NULL AND listId IN (SELECT id FROM plantLists WHERE NOT isUnassigned)
      AND (listId, entryId) NOT IN (SELECT listId, entryId FROM listPlants)`,
  'list counts equal the rows': `
    SELECT id FROM plantLists AS list
    WHERE (plantCount, seenPlantCount) <>
        (SELECT count(*), count(firstObservedAt) FROM listPlants WHERE listId = list.id)
      OR (pictureCount, unlabelledPictureCount) <>
        (SELECT count(*), count(*) - count(entryId) FROM pictures WHERE listId = list.id)
      OR (markerCount, privateMarkerCount) <>
        (SELECT count(*), total(visibility = 'private') FROM markers WHERE listId = list.id)`,
  'list plant counts and sort keys equal the rows': `
    SELECT id FROM listPlants AS plant
    WHERE sortName IS NOT (SELECT normalizedName FROM dictionaryEntries WHERE id = plant.entryId)
      OR (pictureCount, latestPictureAt) IS NOT (
        SELECT count(*), max(takenAt) FROM pictures
        WHERE listId = plant.listId AND entryId = plant.entryId
      )`,
  'entry counts equal the rows': `
    SELECT id FROM dictionaryEntries AS entry
    WHERE pictureCount <> (SELECT count(*) FROM pictures WHERE entryId = entry.id)`,
  'dictionary counts equal the rows': `
    SELECT 1 FROM dictionaryCounts
    WHERE entryCount <> (SELECT count(*) FROM dictionaryEntries)
      OR picturedEntryCount <> (SELECT count(DISTINCT entryId) FROM pictures)`,
};

/** Returns the names of the invariants that the database breaks. */
export async function findBrokenInvariants(database) {
  const brokenNames = [];
  for (const [name, sql] of Object.entries(VIOLATION_QUERIES)) {
    if ((await database.selectRows(sql)).length > 0) {
      brokenNames.push(name);
    }
  }
  return brokenNames;
}

/** Compares the files on the device, temporary ones included, with those that its rows need. */
export async function findFileMismatches(context) {
  const { files } = context.services;
  const rows = await context.database.selectRows('SELECT filePath FROM pictures');
  const expectedPaths = rows.flatMap(({ filePath }) => [
    getOriginalPath(files, filePath),
    getThumbnailPath(files, filePath),
  ]);
  const actualPaths = listFilePaths(context);
  return {
    missingPaths: expectedPaths.filter((path) => !actualPaths.includes(path)),
    unreferencedPaths: actualPaths.filter((path) => !expectedPaths.includes(path)),
  };
}
