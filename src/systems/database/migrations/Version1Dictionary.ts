const INDEX_NEW_ROW = `
  INSERT INTO dictionaryEntriesSearch (rowid, indexedWords)
  VALUES (new.searchId, new.indexedWords);`;
const UNINDEX_OLD_ROW = `
  INSERT INTO dictionaryEntriesSearch (dictionaryEntriesSearch, rowid, indexedWords)
  VALUES ('delete', old.searchId, old.indexedWords);`;

export const DICTIONARY_SCHEMA = [
  // searchId links an entry to the full-text index; an implicit rowid could change on VACUUM.
  // indexedWords holds the names as buildIndexedWords folds them for that index.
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
    indexedWords TEXT NOT NULL,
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
    indexedWords, content = 'dictionaryEntries', content_rowid = 'searchId',
    tokenize = 'ascii', prefix = '1 2 3', detail = none, columnsize = 0
  )`,
  'CREATE VIRTUAL TABLE dictionaryEntriesTerms USING fts5vocab (dictionaryEntriesSearch, row)',

  `CREATE TRIGGER afterEntryInsert AFTER INSERT ON dictionaryEntries BEGIN
    UPDATE dictionaryCounts SET entryCount = entryCount + 1;
    ${INDEX_NEW_ROW}
  END`,
  `CREATE TRIGGER afterEntryDelete AFTER DELETE ON dictionaryEntries BEGIN
    UPDATE dictionaryCounts SET entryCount = entryCount - 1;
    ${UNINDEX_OLD_ROW}
  END`,
  `CREATE TRIGGER afterEntryWordsUpdate AFTER UPDATE OF indexedWords ON dictionaryEntries
   WHEN new.indexedWords <> old.indexedWords BEGIN
    ${UNINDEX_OLD_ROW}
    ${INDEX_NEW_ROW}
  END`,
  `CREATE TRIGGER afterEntryPictureCountUpdate AFTER UPDATE OF pictureCount ON dictionaryEntries
   WHEN (old.pictureCount > 0) <> (new.pictureCount > 0) BEGIN
    UPDATE dictionaryCounts
    SET picturedEntryCount = picturedEntryCount + iif(new.pictureCount > 0, 1, -1);
  END`,
];
