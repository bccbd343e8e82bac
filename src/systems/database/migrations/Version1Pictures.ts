/** A trigger adds its `new` row to each count, and subtracts its `old` row. */
const COUNT_OPERATORS = { new: '+', old: '-' };

function buildEntryCountUpdate(row: 'new' | 'old'): string {
  return `
    UPDATE dictionaryEntries SET pictureCount = pictureCount ${COUNT_OPERATORS[row]} 1
    WHERE id = ${row}.entryId;`;
}

function buildListCountUpdates(row: 'new' | 'old'): string {
  const operator = COUNT_OPERATORS[row];
  return `
    UPDATE plantLists
    SET pictureCount = pictureCount ${operator} 1,
        unlabelledPictureCount = unlabelledPictureCount ${operator} (${row}.entryId IS NULL)
    WHERE id = ${row}.listId;
    UPDATE listPlants
    SET pictureCount = pictureCount ${operator} 1,
        latestPictureAt = (
          SELECT takenAt FROM pictures WHERE listId = ${row}.listId AND entryId = ${row}.entryId
          ORDER BY takenDay DESC, takenAt DESC LIMIT 1
        )
    WHERE listId = ${row}.listId AND entryId = ${row}.entryId;`;
}

export const PICTURE_SCHEMA = [
  // listId does not cascade: deleting a list must first move or delete its pictures explicitly.
  // takenDay is the calendar day where the picture was taken.
  `CREATE TABLE pictures (
    id TEXT PRIMARY KEY,
    listId TEXT NOT NULL REFERENCES plantLists (id),
    entryId TEXT REFERENCES dictionaryEntries (id),
    filePath TEXT NOT NULL UNIQUE,
    width INTEGER NOT NULL CHECK (width > 0),
    height INTEGER NOT NULL CHECK (height > 0),
    takenAt INTEGER NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL CHECK (utcOffsetMinutes BETWEEN -1080 AND 1080),
    lat REAL CHECK (lat BETWEEN -90 AND 90),
    lon REAL CHECK (lon BETWEEN -180 AND 180),
    accuracyM REAL CHECK (accuracyM >= 0),
    origin TEXT NOT NULL CHECK (origin IN ('camera', 'imported')),
    caption TEXT,
    takenDay TEXT AS (date(takenAt / 1000.0 + utcOffsetMinutes * 60, 'unixepoch')) STORED,
    CHECK ((lat IS NULL) = (lon IS NULL))
  ) STRICT`,
  'CREATE INDEX picturesByDate ON pictures (takenDay, takenAt)',
  'CREATE INDEX picturesByList ON pictures (listId, takenDay, takenAt)',
  'CREATE INDEX picturesByEntry ON pictures (entryId, takenDay, takenAt)',
  'CREATE INDEX picturesByListAndEntry ON pictures (listId, entryId, takenDay, takenAt)',
  'CREATE INDEX picturedListPlantsByName ON listPlants (listId, sortName) WHERE pictureCount > 0',

  // These three tables journal file operations; see docs/picture-files.md.
  'CREATE TABLE stagedFiles (filePath TEXT PRIMARY KEY) STRICT',
  'CREATE TABLE pendingFileDeletions (filePath TEXT PRIMARY KEY) STRICT',
  `CREATE TABLE pendingCaptures (
    filePath TEXT PRIMARY KEY,
    listId TEXT NOT NULL REFERENCES plantLists (id) ON DELETE CASCADE,
    entryId TEXT REFERENCES dictionaryEntries (id) ON DELETE SET NULL,
    openedAt INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE orphanScan (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    finishedAt INTEGER NOT NULL
  ) STRICT`,
  'INSERT INTO orphanScan (id, finishedAt) VALUES (1, 0)',

  `CREATE TRIGGER afterPictureInsert AFTER INSERT ON pictures BEGIN
    ${buildListCountUpdates('new')}
    ${buildEntryCountUpdate('new')}
    DELETE FROM stagedFiles WHERE filePath = new.filePath;
    DELETE FROM pendingCaptures WHERE filePath = new.filePath;
  END`,
  `CREATE TRIGGER afterPictureDelete AFTER DELETE ON pictures BEGIN
    ${buildListCountUpdates('old')}
    ${buildEntryCountUpdate('old')}
    INSERT INTO pendingFileDeletions (filePath) VALUES (old.filePath);
  END`,
  `CREATE TRIGGER afterPictureReassign AFTER UPDATE OF listId, entryId ON pictures BEGIN
    ${buildListCountUpdates('old')}
    ${buildListCountUpdates('new')}
    UPDATE plantLists SET coverPictureId = NULL WHERE coverPictureId = new.id AND id <> new.listId;
  END`,
  `CREATE TRIGGER afterPictureLabel AFTER UPDATE OF entryId ON pictures BEGIN
    ${buildEntryCountUpdate('old')}
    ${buildEntryCountUpdate('new')}
  END`,
];
