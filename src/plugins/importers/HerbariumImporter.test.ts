import {
  createZipBytes,
  encodeText,
  listDraftNames,
  readTestDraft,
} from 'test/helpers/importFiles';

function readRows(...rows) {
  return readTestDraft('herbarium', rows.join('\n'));
}

test.each([
  [
    'Symbiota',
    'family,scientificName,eventDate,decimalLatitude,decimalLongitude',
    'Sapindaceae,Acer rubrum,1995-03-09,46.5,-121.5',
  ],
  [
    'GBIF',
    'family\tscientificName\teventDate\tdecimalLatitude\tdecimalLongitude',
    'Sapindaceae\tAcer rubrum L.\t1995-03-09T00:00:00\t46.5\t-121.5',
  ],
  [
    'iDigBio',
    'dwc:family,dwc:scientificName,dwc:eventDate,idigbio:geoPoint',
    'sapindaceae,acer rubrum,1995-03-09,"{""lat"": 46.5, ""lon"": -121.5}"',
  ],
  [
    'PNW Herbaria',
    'Family,Accepted.Name,Scientific.Name,Day.Collected,Month.Collected,Year.Collected,Decimal.Latitude,Decimal.Longitude',
    'Sapindaceae,Rufacer rubrum,Acer rubrum,9,3,1995,46.5,-121.5',
  ],
  [
    'UBC',
    'Family,Genus,Species,Variety,Geo_LatDecimal,Geo_LongDecimal,Date',
    'SAPINDACEAE,Acer,rubrum,,46.5,-121.5,1995 Mar 9',
  ],
  [
    'iNaturalist',
    'observed_on,description,latitude,longitude,scientific_name,taxon_family_name',
    '1995-03-09,In my yard,46.5,-121.5,Acer rubrum,Sapindaceae',
  ],
])('reads a record from %s', async (_portal, header, row) => {
  expect(await readRows(header, row)).toMatchObject({
    entries: [{ scientificName: 'Acer rubrum', family: 'Sapindaceae', description: null }],
    markers: [
      {
        lat: 46.5,
        lon: -121.5,
        visibility: 'public',
        observedAt: new Date(1995, 2, 9, 12).getTime(),
      },
    ],
  });
});

test('reads the common names and notes of a checklist', async () => {
  const draft = await readRows(
    'Family,ScientificName,CommonName,Notes',
    'NA,Acer rubrum,red maple,Rare'
  );

  expect(draft).toMatchObject({
    entries: [{ commonNames: ['red maple'], family: null }],
    plants: [{ notes: 'Rare' }],
  });
});

test('spellings of one taxon become one plant', async () => {
  const draft = await readRows(
    'scientificName',
    'Mentha x piperita',
    'Mentha ×piperita L.',
    'mentha X piperita'
  );

  expect(draft).toMatchObject({ rowsOk: 3, entries: [{ scientificName: 'Mentha × piperita' }] });
});

test('scientificName outranks a species column that drops the variety', async () => {
  const draft = await readRows(
    'species,scientificName',
    'Acer glabrum,Acer glabrum var. douglasii'
  );

  expect(listDraftNames(draft)).toEqual(['Acer glabrum var. douglasii']);
});

test('the epithet column tells a capitalised epithet from an author', async () => {
  const draft = await readRows(
    'scientificName,specificEpithet',
    'Acer Rubrum,rubrum',
    'Carya Nuttall,'
  );

  expect(listDraftNames(draft)).toEqual(['Acer rubrum', 'Carya']);
});

test('the epithet columns tell a lower-case author from an epithet', async () => {
  const draft = await readRows(
    'dwc:scientificName,dwc:specificEpithet,dwc:infraspecificEpithet',
    'acer saccharum marshall,saccharum,',
    'acer glabrum var. douglasii (hook.) dippel,glabrum,douglasii'
  );

  expect(listDraftNames(draft)).toEqual(['Acer saccharum', 'Acer glabrum var. douglasii']);
});

test.each([',', 'NA,NA', 'redacted,redacted', '0,0', '46.5,', "49° 43' 30 W,49.7"])(
  'the coordinates %s mean no location',
  async (coordinates) => {
    const draft = await readRows(
      'scientificName,decimalLatitude,decimalLongitude',
      `Acer,${coordinates}`
    );

    expect(draft).toMatchObject({ rowsOk: 1, markers: [] });
  }
);

test('a coordinate out of range is an error that names the plant', async () => {
  const draft = await readRows(
    'scientificName,decimalLatitude,decimalLongitude',
    'Acer L.,409.8,1'
  );

  expect(draft.errors).toMatchObject([{ row: 2, scientificName: 'Acer' }]);
});

test('skips the synonyms of a USDA state list', async () => {
  const draft = await readRows(
    'Synonym Symbol,Scientific Name with Author',
    ',Acer negundo L.',
    'NEAC,Negundo aceroides Moench'
  );

  expect(listDraftNames(draft)).toEqual(['Acer negundo']);
});

test.each([
  ['occurrences.csv', 'identifications.csv'],
  ['occurrence_raw.csv', 'occurrence.csv'],
  ['occurrence.txt', 'verbatim.txt'],
  ['download.csv', 'README.txt'],
])('in a zip, reads %s and not %s', async (tableName, otherName) => {
  const zip = await createZipBytes({
    [otherName]: 'scientificName\nPoa',
    [tableName]: 'scientificName\nAcer',
  });

  expect(listDraftNames(await readTestDraft('herbarium', zip))).toEqual(['Acer']);
});

test('decodes a zip with the encoding that meta.xml declares', async () => {
  const zip = await createZipBytes({
    'meta.xml':
      '<?xml version="1.0" encoding="UTF-8"?><archive><core encoding="ISO-8859-1"/></archive>',
    'occurrences.csv': encodeText('scientificName\nIsoëtes', 'latin1'),
  });

  expect(listDraftNames(await readTestDraft('herbarium', zip))).toEqual(['Isoëtes']);
});
