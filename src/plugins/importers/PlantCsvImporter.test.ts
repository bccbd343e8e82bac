import { listDraftNames, readTestDraft } from 'test/helpers/importFiles';

function readRows(...rows) {
  return readTestDraft('csv', rows.join('\n'));
}

test('names stay as typed, apart from spacing', async () => {
  const draft = await readRows('scientific_name', ' canna  indica L. (?) ');

  expect(listDraftNames(draft)).toEqual(['canna indica L. (?)']);
});

test('a located row becomes a private sighting, which alone carries its notes', async () => {
  const draft = await readRows(
    'scientific_name,notes,lat,lon',
    'Calypso,Behind the log,46.5,-121.5'
  );

  expect(draft.plants).toEqual([{ entryIndex: 0, notes: null }]);
  expect(draft.markers).toMatchObject([
    {
      kind: 'sighting',
      title: 'Calypso',
      visibility: 'private',
      notes: 'Behind the log',
      observedAt: null,
    },
  ]);
});

test('repeated rows add common names and notes, and overwrite nothing', async () => {
  const draft = await readRows(
    'scientific_name,common_name,family,description,notes',
    'Acer rubrum,red maple,,First,By the gate',
    'ACER RUBRUM,Red Maple; swamp maple,Sapindaceae,Second,By the pond',
    'Acer rubrum,,,,By the gate'
  );

  expect(draft.entries).toMatchObject([
    { commonNames: ['red maple', 'swamp maple'], family: 'Sapindaceae', description: 'First' },
  ]);
  expect(draft.plants[0].notes).toBe('By the gate\nBy the pond');
});

test('commas separate common names only in a cell too long for one name', async () => {
  const draft = await readRows(
    'Species,Common name',
    'Quercus,"oak, white"',
    `Acer,"${'maple, '.repeat(40)}sycamore"`
  );

  expect(draft.entries.map((entry) => entry.commonNames)).toEqual([
    ['oak, white'],
    ['maple', 'sycamore'],
  ]);
});

test('a huge cell of common names fails only its row', async () => {
  const draft = await readRows(
    'Species,Common name',
    'Poa,bluegrass',
    `Acer,${'a;'.repeat(60_000)}`
  );

  expect(draft).toMatchObject({ rowsOk: 1, errors: [{ row: 3 }] });
});

test('removes the apostrophe that guards an exported cell', async () => {
  const draft = await readRows('scientific_name,notes', "Acer,'-15 °C");

  expect(draft.plants[0].notes).toBe('-15 °C');
});

test.each([
  ['Acer,rubrum,,', 'Acer rubrum'],
  ['Acer,Acer rubrum,,', 'Acer rubrum'],
  ['Acer,A. rubrum,,', 'Acer rubrum'],
  ['Acer,,,', 'Acer'],
  ['Alnus,incana,rugosa,', 'Alnus incana subsp. rugosa'],
  ['Acer,glabrum,,douglasii', 'Acer glabrum var. douglasii'],
  ['Acer,palmatum,,Bloodgood', "Acer palmatum 'Bloodgood'"],
])('joins the name parts %s', async (row, expectedName) => {
  expect(listDraftNames(await readRows('Genus,Species,Subspecies,Variety', row))).toEqual([
    expectedName,
  ]);
});

test.each([
  ['46.5°', '−121.25°'],
  ['46.5 N', 'W 121.25'],
  ['46°30′N', '121° 15\' 0" W'],
  ['46 30 N', 'W121 15 00'],
  ["46°30'00''N", '-121°15'],
  ['４６.５', '(121.25)'],
])('reads the coordinates %s, %s', async (lat, lon) => {
  const draft = await readRows('Species,Lat,Lon', `Acer,${lat},${lon}`);

  expect(draft.markers).toMatchObject([{ lat: 46.5, lon: -121.25 }]);
});

test.each(['33.5,70.5', '-33.5,-70.5'])('the headers give %s its hemispheres', async (cells) => {
  const draft = await readRows('Species,Latitude (S),Long (°W)', `Puya,${cells}`);

  expect(draft.markers).toMatchObject([{ lat: -33.5, lon: -70.5 }]);
});

test('a remark in brackets tells the common name from the scientific one', async () => {
  const draft = await readRows('Species (common),Species (Latin)', 'dog rose,Rosa canina');

  expect(draft.entries).toMatchObject([
    { scientificName: 'Rosa canina', commonNames: ['dog rose'] },
  ]);
});

test('NA is blank in a file that R wrote', async () => {
  const draft = await readRows('"","species","common_name","family"', '"1","Poa annua",NA,NA');

  expect(draft.entries).toMatchObject([{ commonNames: [], family: null }]);
});

test.each([
  [',1,2', 'The scientific name is missing.'],
  ['Acer,409.8,2', 'Latitude 409.8 is not between -90 and 90.'],
  ['Acer,1,-181', 'Longitude -181 is not between -180 and 180.'],
  ['Acer,0x10,2', 'Latitude “0x10” is not a number.'],
  ['Acer,46.5 12.1,2', 'Latitude “46.5 12.1” is not a number.'],
  ['Acer,1,', 'The longitude is missing.'],
  [
    'Acer,46,5,-121,25',
    'This row has more cells than the header. Put quotes around any cell that contains “,”.',
  ],
  [`${'A'.repeat(201)},,`, `“${'A'.repeat(60)}…” is longer than 200 characters.`],
])('skips the row %s', async (row, expectedMessage) => {
  const draft = await readRows('scientific_name,lat,lon', row);

  expect(draft).toMatchObject({
    rowsOk: 0,
    entries: [],
    errors: [{ row: 2, message: expectedMessage }],
  });
});
