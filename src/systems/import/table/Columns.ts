/** Folded headers, best first. The first of each is the template's or Darwin Core's. */
const HEADERS_BY_COLUMN = {
  scientificName: [
    'scientificname',
    'sciname',
    'latinname',
    'botanicalname',
    'botanicname',
    'scientificnames',
    'scientificnamewithauthor',
    'scientificnamewithauthors',
    'namescientific',
    'namelatin',
    'speciesscientific',
    'specieslatin',
    'taxonname',
    'taxon',
    'binomial',
    'latin',
    'scientific',
    'botanical',
    'genusspecies',
    'nomscientifique',
    'nomlatin',
    'nombrecientifico',
    'wissenschaftlichername',
    'botanischername',
    'acceptedname',
  ],
  /** Holds full names in some files and bare epithets in others. */
  species: ['species', 'speciesname', 'plantspecies', 'espece', 'especie'],
  /** Does not say which kind of name it holds. See `findPlainNameColumn`. */
  plainName: ['plantname', 'name', 'nom', 'nombre'],
  genus: ['genus'],
  specificEpithet: ['specificepithet', 'speciesepithet', 'epithet'],
  infraspecificRank: ['infraspecificrank', 'verbatimtaxonrank', 'taxonrank'],
  infraspecificEpithet: ['infraspecificepithet'],
  subspecies: ['subspecies', 'subsp', 'ssp'],
  variety: ['variety', 'var'],
  forma: ['forma'],
  cultivar: ['cultivar', 'cultivarepithet'],
  synonymSymbol: ['synonymsymbol'],
  commonName: [
    'commonname',
    'commonnames',
    'vernacularname',
    'statecommonname',
    'nationalcommonname',
    'namecommon',
    'speciescommon',
    'englishname',
    'common',
    'nomcommun',
    'nombrecomun',
  ],
  family: [
    'family',
    'familyname',
    'taxonfamilyname',
    'plantfamily',
    'famille',
    'familia',
    'familie',
  ],
  description: ['description'],
  notes: ['notes', 'note', 'comments', 'comment', 'remarks', 'observations'],
  lat: ['lat', 'decimallatitude', 'latitude', 'gpslatitude', 'gpslat', 'geolatdecimal'],
  lon: [
    'lon',
    'decimallongitude',
    'longitude',
    'long',
    'lng',
    'gpslongitude',
    'gpslon',
    'gpslong',
    'geolongdecimal',
  ],
  geoPoint: ['idigbiogeopoint'],
  accuracyM: ['coordinateuncertaintyinmeters', 'publicpositionalaccuracy'],
  elevationM: ['minimumelevationinmeters'],
  date: ['eventdate', 'idigbioeventdate', 'observedon', 'datecollected', 'collectiondate', 'date'],
  year: ['year', 'yearcollected'],
  month: ['month', 'monthcollected'],
  day: ['day', 'daycollected'],
};

const KNOWN_HEADERS = new Set(Object.values(HEADERS_BY_COLUMN).flat());

/** Headers that portals write and a home-made list does not. */
const PORTAL_HEADERS = [
  'occurrenceid',
  'basisofrecord',
  'gbifid',
  'coreid',
  'institutioncode',
  'scientificnameauthorship',
  'qualitygrade',
  'iconictaxonname',
  'taxonfamilyname',
  'synonymsymbol',
];

const NAME_HEADER_PATTERN = /nam|nom|latin|bot|sci|tax|spec|genre|genus|genero/;

export type ColumnName = keyof typeof HEADERS_BY_COLUMN;

/** The index of each recognised column. */
export type ColumnIndexes = Partial<Record<ColumnName, number>>;

/** Drops a dwc: prefix, case, accents, spacing and punctuation. */
function foldHeader(header: string): string {
  return header
    .normalize('NFKD')
    .toLowerCase()
    .replace(/^\s*dwc[^a-z]|[^a-z0-9]/g, '');
}

/** Also drops a remark in brackets, unless it changes the meaning, as in "Species (common)". */
function getHeaderKey(header: string): string {
  const foldedHeader = foldHeader(header);
  return !header.includes('(') || KNOWN_HEADERS.has(foldedHeader)
    ? foldedHeader
    : foldHeader(header.replace(/\([^()]*\)/g, ''));
}

/** Maps a header row to columns. Of two equal headers, the first is used. */
export function findColumns(headers: string[]): ColumnIndexes {
  const keys = headers.map(getHeaderKey);
  return Object.fromEntries(
    Object.entries(HEADERS_BY_COLUMN).flatMap(([columnName, knownHeaders]) => {
      const key = knownHeaders.find((knownHeader) => keys.includes(knownHeader));
      return key ? [[columnName, keys.indexOf(key)]] : [];
    })
  );
}

/**
 * Returns the index of a column that is headed only "Name", unless another header, other than a
 * common name's or a family's, suggests that the scientific name is elsewhere.
 */
export function findPlainNameColumn(headers: string[]): number | undefined {
  const { plainName, commonName, family } = findColumns(headers);
  const hasOtherCandidate = headers.some(
    (header, index) =>
      ![plainName, commonName, family].includes(index) &&
      NAME_HEADER_PATTERN.test(foldHeader(header))
  );
  return hasOtherCandidate ? undefined : plainName;
}

/** True when a row's scientific name can be read from `columns`. */
export function hasNameColumn(columns: ColumnIndexes): boolean {
  const hasNameParts = columns.genus !== undefined && columns.specificEpithet !== undefined;
  return columns.scientificName !== undefined || columns.species !== undefined || hasNameParts;
}

/** True for the header row of a herbarium or observation portal. */
export function hasPortalHeader(headers: string[]): boolean {
  return headers.some((header) => PORTAL_HEADERS.includes(foldHeader(header)));
}

/** True for Darwin Core coordinates, which a user's own table may have too. */
export function hasDarwinCoreCoordinates(headers: string[]): boolean {
  return headers.some((header) => foldHeader(header) === 'decimallatitude');
}
