export const DICTIONARY_SCHEMA = [
  // searchId links an entry to the full-text index; an implicit rowid could change on VACUUM.
  `CREATE TABLE dictionaryEntries (
    searchId INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    scientificName TEXT NOT NULL CHECK (scientificName <> ''),
    normalizedName TEXT NOT NULL UNIQUE,
    commonNames TEXT NOT NULL CHECK (json_type(commonNames) = 'array'),
    family TEXT,
    description TEXT,
    habitat TEXT,
    bloomMonths TEXT NOT NULL CHECK (json_type(bloomMonths) = 'array'),
    source TEXT NOT NULL CHECK (source IN ('user', 'csv', 'herbarium', 'shared')),
    updatedAt INTEGER NOT NULL,
    pictureCount INTEGER NOT NULL DEFAULT 0
  ) STRICT`,
  'CREATE UNIQUE INDEX picturedEntriesByName ON dictionaryEntries (normalizedName) WHERE pictureCount > 0',

  `CREATE TABLE dictionaryCounts (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    entryCount INTEGER NOT NULL,
    picturedEntryCount INTEGER NOT NULL
  ) STRICT`,
  'INSERT INTO dictionaryCounts (id, entryCount, picturedEntryCount) VALUES (1, 0, 0)',

  `CREATE VIRTUAL TABLE dictionaryEntriesSearch USING fts5 (
    scientificName, commonNames, family,
    content = 'dictionaryEntries', content_rowid = 'searchId',
    tokenize = 'unicode61 remove_diacritics 2', prefix = '1 2 3'
  )`,

  `CREATE TRIGGER afterEntryInsert AFTER INSERT ON dictionaryEntries BEGIN
    UPDATE dictionaryCounts SET entryCount = entryCount + 1;
    INSERT INTO dictionaryEntriesSearch (rowid, scientificName, commonNames, family)
    VALUES (new.searchId, new.scientificName, new.commonNames, new.family);
  END`,
  `CREATE TRIGGER afterEntryDelete AFTER DELETE ON dictionaryEntries BEGIN
    UPDATE dictionaryCounts SET entryCount = entryCount - 1;
    INSERT INTO dictionaryEntriesSearch
      (dictionaryEntriesSearch, rowid, scientificName, commonNames, family)
    VALUES ('delete', old.searchId, old.scientificName, old.commonNames, old.family);
  END`,
  `CREATE TRIGGER afterEntryNamesUpdate
   AFTER UPDATE OF scientificName, commonNames, family ON dictionaryEntries BEGIN
    INSERT INTO dictionaryEntriesSearch
      (dictionaryEntriesSearch, rowid, scientificName, commonNames, family)
    VALUES ('delete', old.searchId, old.scientificName, old.commonNames, old.family);
    INSERT INTO dictionaryEntriesSearch (rowid, scientificName, commonNames, family)
    VALUES (new.searchId, new.scientificName, new.commonNames, new.family);
  END`,
  `CREATE TRIGGER afterEntryPictureCountUpdate AFTER UPDATE OF pictureCount ON dictionaryEntries
   WHEN (old.pictureCount > 0) <> (new.pictureCount > 0) BEGIN
    UPDATE dictionaryCounts
    SET picturedEntryCount = picturedEntryCount + iif(new.pictureCount > 0, 1, -1);
  END`,
];
