export const LIST_SCHEMA = [
  // Triggers maintain the count columns, so that no screen has to count rows.
  `CREATE TABLE plantLists (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
    description TEXT,
    place TEXT,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    coverPictureId TEXT REFERENCES pictures (id) ON DELETE SET NULL,
    countsTowardQuota INTEGER NOT NULL CHECK (countsTowardQuota IN (0, 1)),
    isUnassigned INTEGER NOT NULL CHECK (isUnassigned IN (0, 1)),
    plantCount INTEGER NOT NULL DEFAULT 0,
    seenPlantCount INTEGER NOT NULL DEFAULT 0,
    pictureCount INTEGER NOT NULL DEFAULT 0,
    unlabelledPictureCount INTEGER NOT NULL DEFAULT 0,
    markerCount INTEGER NOT NULL DEFAULT 0,
    privateMarkerCount INTEGER NOT NULL DEFAULT 0,
    CHECK (NOT (isUnassigned AND countsTowardQuota))
  ) STRICT`,
  'CREATE UNIQUE INDEX singleUnassignedList ON plantLists (isUnassigned) WHERE isUnassigned = 1',
  'CREATE INDEX listsByCreation ON plantLists (createdAt)',
  'CREATE INDEX listsByCover ON plantLists (coverPictureId)',
  `CREATE TRIGGER rejectUnassignedDelete BEFORE DELETE ON plantLists WHEN old.isUnassigned BEGIN
    SELECT RAISE(ABORT, 'the list with isUnassigned = 1 cannot be deleted');
  END`,
  `CREATE TRIGGER rejectUnassignedRename BEFORE UPDATE OF name, isUnassigned ON plantLists
   WHEN old.isUnassigned BEGIN
    SELECT RAISE(ABORT, 'the list with isUnassigned = 1 cannot be renamed');
  END`,

  // Triggers maintain sortName, pictureCount and latestPictureAt, so both sort orders use an index.
  `CREATE TABLE listPlants (
    id TEXT PRIMARY KEY,
    listId TEXT NOT NULL REFERENCES plantLists (id) ON DELETE CASCADE,
    entryId TEXT NOT NULL REFERENCES dictionaryEntries (id),
    notes TEXT,
    addedAt INTEGER NOT NULL,
    firstObservedAt INTEGER,
    sortName TEXT,
    pictureCount INTEGER NOT NULL DEFAULT 0,
    latestPictureAt INTEGER,
    UNIQUE (entryId, listId)
  ) STRICT`,
  // firstObservedAt lets the Seen and Not yet filters skip rows without reading the table.
  'CREATE INDEX listPlantsByName ON listPlants (listId, sortName, firstObservedAt)',
  `CREATE INDEX listPlantsByLatestPicture
   ON listPlants (listId, latestPictureAt DESC, sortName, firstObservedAt)`,
  `CREATE TRIGGER afterListPlantInsert AFTER INSERT ON listPlants BEGIN
    UPDATE plantLists
    SET plantCount = plantCount + 1,
        seenPlantCount = seenPlantCount + (new.firstObservedAt IS NOT NULL)
    WHERE id = new.listId;
    UPDATE listPlants
    SET sortName = (SELECT normalizedName FROM dictionaryEntries WHERE id = new.entryId),
        (pictureCount, latestPictureAt) = (
          SELECT count(*), max(takenAt) FROM pictures
          WHERE listId = new.listId AND entryId = new.entryId
        )
    WHERE rowid = new.rowid;
  END`,
  `CREATE TRIGGER afterListPlantDelete AFTER DELETE ON listPlants BEGIN
    UPDATE plantLists
    SET plantCount = plantCount - 1,
        seenPlantCount = seenPlantCount - (old.firstObservedAt IS NOT NULL)
    WHERE id = old.listId;
  END`,
  `CREATE TRIGGER afterListPlantObservationUpdate AFTER UPDATE OF firstObservedAt ON listPlants BEGIN
    UPDATE plantLists
    SET seenPlantCount =
      seenPlantCount + (new.firstObservedAt IS NOT NULL) - (old.firstObservedAt IS NOT NULL)
    WHERE id = new.listId;
  END`,
  `CREATE TRIGGER rejectListPlantKeyUpdate BEFORE UPDATE OF listId, entryId ON listPlants BEGIN
    SELECT RAISE(ABORT, 'listId and entryId of a list plant are immutable; insert a new row');
  END`,
  `CREATE TRIGGER afterEntryRename AFTER UPDATE OF normalizedName ON dictionaryEntries
   WHEN new.normalizedName <> old.normalizedName BEGIN
    UPDATE listPlants SET sortName = new.normalizedName WHERE entryId = new.id;
  END`,
];
