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
    'taxonname',
    'taxon',
    'binomial',
    'latin',
    'nomscientifique',
    'nomlatin',
    'nombrecientifico',
    'wissenschaftlichername',
    'botanischername',
    'acceptedname',
  ],
  /** Holds full names in some files and bare epithets in others. */
  species: ['species', 'speciesname', 'plantspecies'],
  genus: ['genus'],
  specificEpithet: ['specificepithet', 'speciesepithet', 'epithet'],
  infraspecificRank: ['infraspecificrank', 'verbatimtaxonrank', 'taxonrank'],
  infraspecificEpithet: ['infraspecificepithet'],
  subspecies: ['subspecies', 'subsp', 'ssp'],
  variety: ['variety', 'var'],
  cultivar: ['cultivar', 'cultivarepithet'],
  synonymSymbol: ['synonymsymbol'],
  commonName: [
    'commonname',
    'commonnames',
    'vernacularname',
    'statecommonname',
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
  lat: ['lat', 'decimallatitude', 'latitude'],
  lon: ['lon', 'decimallongitude', 'longitude', 'long', 'lng'],
  geoPoint: ['idigbiogeopoint'],
  accuracyM: ['coordinateuncertaintyinmeters', 'publicpositionalaccuracy'],
  elevationM: ['minimumelevationinmeters'],
  date: ['eventdate', 'observedon', 'datecollected', 'collectiondate', 'date'],
  year: ['year', 'yearcollected'],
  month: ['month', 'monthcollected'],
  day: ['day', 'daycollected'],
};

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

export type ColumnName = keyof typeof HEADERS_BY_COLUMN;

/** The index of each recognised column. */
export type ColumnIndexes = Partial<Record<ColumnName, number>>;

/** Drops a dwc: prefix, a remark in brackets, case, accents, spacing and punctuation. */
function foldHeader(header: string): string {
  return header
    .normalize('NFKD')
    .toLowerCase()
    .replace(/^\s*dwc[^a-z]|\([^()]*\)/g, '')
    .replace(/[^a-z0-9]/g, '');
}

/** Maps a header row to columns. Of two equal headers, the first is used. */
export function findColumns(headers: string[]): ColumnIndexes {
  const foldedHeaders = headers.map(foldHeader);
  return Object.fromEntries(
    Object.entries(HEADERS_BY_COLUMN).flatMap(([columnName, knownHeaders]) => {
      const header = knownHeaders.find((knownHeader) => foldedHeaders.includes(knownHeader));
      return header ? [[columnName, foldedHeaders.indexOf(header)]] : [];
    })
  );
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
