/** A trigger statement that adds the `new` row to, or subtracts the `old` row from, its list. */
function buildCountUpdate(row: 'new' | 'old'): string {
  const operator = row === 'new' ? '+' : '-';
  return `
    UPDATE plantLists
    SET markerCount = markerCount ${operator} 1,
        privateMarkerCount = privateMarkerCount ${operator} (${row}.visibility = 'private')
    WHERE id = ${row}.listId;`;
}

export const MARKER_SCHEMA = [
  // isGeocodeDeferred marks a pending marker whose first lookup gave no label.
  `CREATE TABLE markers (
    id TEXT PRIMARY KEY,
    listId TEXT NOT NULL REFERENCES plantLists (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('sighting', 'trailhead', 'parking', 'waypoint', 'other')),
    entryId TEXT REFERENCES dictionaryEntries (id),
    pictureId TEXT REFERENCES pictures (id) ON DELETE SET NULL,
    title TEXT NOT NULL CHECK (title <> ''),
    notes TEXT,
    lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lon REAL NOT NULL CHECK (lon BETWEEN -180 AND 180),
    accuracyM REAL CHECK (accuracyM >= 0),
    elevationM REAL,
    placeLabel TEXT,
    isGeocodePending INTEGER NOT NULL CHECK (isGeocodePending IN (0, 1)),
    isGeocodeDeferred INTEGER NOT NULL DEFAULT 0 CHECK (isGeocodeDeferred IN (0, 1)),
    visibility TEXT NOT NULL CHECK (visibility IN ('public', 'private')),
    observedAt INTEGER
  ) STRICT`,
  'CREATE INDEX markersByList ON markers (listId, observedAt)',
  'CREATE INDEX markersByEntry ON markers (entryId, listId, observedAt)',
  'CREATE INDEX markersByPicture ON markers (pictureId) WHERE pictureId IS NOT NULL',
  'CREATE INDEX markersPendingGeocode ON markers (isGeocodeDeferred) WHERE isGeocodePending = 1',

  `CREATE TRIGGER rejectUnassignedMarker BEFORE INSERT ON markers
   WHEN (SELECT isUnassigned FROM plantLists WHERE id = new.listId) BEGIN
    SELECT RAISE(ABORT, 'the list with isUnassigned = 1 cannot have markers');
  END`,
  `CREATE TRIGGER afterMarkerInsert AFTER INSERT ON markers BEGIN ${buildCountUpdate('new')} END`,
  `CREATE TRIGGER afterMarkerDelete AFTER DELETE ON markers BEGIN ${buildCountUpdate('old')} END`,
  `CREATE TRIGGER afterMarkerUpdate AFTER UPDATE OF listId, visibility ON markers BEGIN
    ${buildCountUpdate('old')}
    ${buildCountUpdate('new')}
  END`,
  `CREATE TRIGGER renameMarkersWithEntry AFTER UPDATE OF scientificName ON dictionaryEntries
   WHEN new.scientificName <> old.scientificName BEGIN
    UPDATE markers SET title = new.scientificName
    WHERE entryId = new.id AND title = old.scientificName;
  END`,
];
