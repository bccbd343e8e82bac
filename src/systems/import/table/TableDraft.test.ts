import {
  createZipBytes,
  encodeText,
  listDraftNames,
  readRefusalMessage,
  readTestDraft,
} from 'test/helpers/importFiles';
import { UnknownNameColumnError } from '@/systems/import/ImportErrors';
import { TaskCancelledError } from '@/systems/tasks/Tasks';
import { createJpeg } from '../../../../dev/fakes/NodeHost';

const CLEAN_CSV =
  'scientific_name,notes,lat,lon\nAcer rubrum,"Tall,\nold",46.5,-121.25\nIsoëtes,,,\n';
const TEN_MEGABYTES = 10 * 1024 * 1024;

test.each([
  ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
  ['bare CR', CLEAN_CSV.replaceAll('\n', '\r')],
  ['mixed line endings', CLEAN_CSV.replace('\n', '\r\n')],
  ['two byte-order marks', `\uFEFF\uFEFF${CLEAN_CSV}`],
  ['UTF-16', encodeText(`\uFEFF${CLEAN_CSV}`, 'utf16le')],
  ['blank rows', `\n,,,\n${CLEAN_CSV}\n , ,,\n`],
  ['a title', `Ridge walk, June; second visit\n\n${CLEAN_CSV}`],
  ['a title that is a known header', `Species\n${CLEAN_CSV}`],
  ['a repeated header', CLEAN_CSV.replace('Iso', 'scientific_name,notes,lat,lon\nIso')],
  ['a sep= line', `sep=,\n${CLEAN_CSV}`],
  ['GPS headers', CLEAN_CSV.replace('lat,lon', 'GPS Latitude,GPS Longitude')],
  ['a code fence', `\`\`\`csv\n${CLEAN_CSV}\`\`\`\n`],
  ['a stray NUL', CLEAN_CSV.replace('Tall', 'Ta\0ll')],
  [
    'aliases',
    CLEAN_CSV.replace(/.*/, ' Botanical Name ,COMMENTS,Latitude (°N),dwc:decimalLongitude'),
  ],
  [
    'semicolons and decimal commas',
    'Species;Notes;Lat;Lon\nAcer rubrum;"Tall,\nold";46,5;-121,25\nIsoëtes',
  ],
  ['tabs', 'Species\tLat\tLon\tNotes\nAcer rubrum\t46.5\t-121.25\t"Tall,\nold"\nIsoëtes\t\t\t'],
])('a file with %s gives the clean result', async (_description, contents) => {
  expect(await readTestDraft('csv', contents)).toMatchObject({
    entries: [{ scientificName: 'Acer rubrum' }, { scientificName: 'Isoëtes' }],
    markers: [{ lat: 46.5, lon: -121.25, notes: 'Tall,\nold' }],
    errors: [],
  });
});

test('row numbers count a title and blank rows, and a multi-line row once', async () => {
  const draft = await readTestDraft('csv', 'My garden\n\nSpecies,Notes\nAcer,"a\nb"\n\n,nameless');

  expect(draft.errors).toMatchObject([{ row: 6 }]);
});

test('a quote mark in an unquoted tab file swallows no rows', async () => {
  const draft = await readTestDraft('csv', 'Species\tNotes\nAcer\t"Big tree\nCarex\tleaves 6"\n');

  expect(draft.plants.map((plant) => plant.notes)).toEqual(['"Big tree', 'leaves 6"']);
});

test('multi-line cells survive the slicing of a long file', async () => {
  const notes = `${'line\n'.repeat(100)}end`;

  const draft = await readTestDraft('csv', `Species,Notes\n${`Acer,"${notes}"\n`.repeat(2000)},x`);

  expect(draft).toMatchObject({ rowsOk: 2000, plants: [{ notes }], errors: [{ row: 2002 }] });
});

test('reads 20,000 rows, not counting blank ones', async () => {
  const draft = await readTestDraft('csv', `Species\n${'Acer\n\n'.repeat(20_000)}`);

  expect(draft.rowsOk).toBe(20_000);
});

test('stops when it is cancelled', async () => {
  const monitor = { reportProgress: () => undefined, isCancelled: () => true };

  await expect(readTestDraft('csv', CLEAN_CSV, { monitor })).rejects.toThrow(TaskCancelledError);
});

test.each([
  ['ridge_walk.CSV', 'Ridge walk'],
  ['.csv', 'Imported list'],
  [`${'A'.repeat(100)}.csv`, 'A'.repeat(80)],
])('suggests a list name for %s', async (fileName, expectedName) => {
  expect((await readTestDraft('csv', CLEAN_CSV, { fileName })).list.name).toBe(expectedName);
});

describe('refusals', () => {
  test.each([
    ['This file is empty', ''],
    ['This file is empty', '\uFEFF \r\n'],
    ['This file has no plants', 'scientific_name,notes\n'],
    ['This is a picture', createJpeg({ width: 8, height: 8 })],
    ['This is a spreadsheet workbook', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0)],
    ['This isn’t a CSV file', Uint8Array.of(0x1f, 0x8b, 8, 0, 0, 0)],
    ['This file is too large', new Uint8Array(TEN_MEGABYTES + 1)],
    ['This file has too many rows', `Species\n${'Acer\n'.repeat(20_001)}`],
    ['Row 3 has an unclosed quote', 'Species,Notes\nAcer,a\nCarex,"open\nPoa,b'],
    ['Row 2 has an unclosed quote', 'Species,Notes\nAcer,"open\nCarex,"closed"\nPoa,b'],
  ])('%s', async (expectedTitle, contents) => {
    expect(await readRefusalMessage(contents)).toMatchObject({ title: expectedTitle });
  });

  test.each([
    ['This is a spreadsheet workbook', { '[Content_Types].xml': '', 'xl/workbook.xml': '' }],
    ['This file is too large', { 'occurrences.csv': new Uint8Array(TEN_MEGABYTES + 1) }],
    ['This zip file has no plant list', { 'photo.jpg': 'x' }],
    ['This zip file has several tables', { 'a.csv': CLEAN_CSV, 'b.csv': CLEAN_CSV }],
  ])('zipped: %s', async (expectedTitle, entries) => {
    expect(await readRefusalMessage(await createZipBytes(entries))).toMatchObject({
      title: expectedTitle,
    });
  });

  test('a truncated zip is reported as damaged', async () => {
    const zip = await createZipBytes({ 'a.csv': CLEAN_CSV });

    expect(await readRefusalMessage(zip.subarray(0, 60))).toMatchObject({
      title: 'This zip file is damaged',
    });
  });
});

describe('encodings', () => {
  const LATIN_1_CSV = encodeText('Species,Notes\nCarex,wet\nAcer,près du mur', 'latin1');

  test('Latin-1 accents in an unused column do not matter', async () => {
    const draft = await readTestDraft('csv', encodeText('Species,Collector\nAcer,Peña', 'latin1'));

    expect(draft.rowsOk).toBe(1);
  });

  test('an undecoded cell is previewed as Western European first', async () => {
    const error = await readTestDraft('csv', LATIN_1_CSV).catch((rejection) => rejection);

    expect(error.cell).toEqual({ rowNumber: 3, columnIndex: 1, text: 'pr\uFFFDs du mur' });
    expect(error.previews[0]).toMatchObject({ label: 'Western European', text: 'près du mur' });
  });

  test('decodes with the chosen encoding', async () => {
    const draft = await readTestDraft('csv', LATIN_1_CSV, { encoding: 'windows-1252' });

    expect(draft.plants[1].notes).toBe('près du mur');
  });

  test('a cell that was already damaged in a UTF-8 file fails only its row', async () => {
    const draft = await readTestDraft('csv', 'Species\nCarex\nIso\uFFFDtes');

    expect(draft).toMatchObject({
      rowsOk: 1,
      errors: [{ row: 3, message: 'Some letters in “Iso\uFFFDtes” can’t be read.' }],
    });
  });

  test('skips undecoded rows on request', async () => {
    const draft = await readTestDraft('csv', LATIN_1_CSV, { shouldSkipUndecodedRows: true });

    expect(draft).toMatchObject({ entries: [{ scientificName: 'Carex' }], errors: [{ row: 3 }] });
  });
});

describe('without a known name column', () => {
  test('lists the columns, and does not take a value for the header', async () => {
    await expect(
      readTestDraft('csv', 'Jardin\nplante;rang\nAcer;Genus\nPoa annua;Species')
    ).rejects.toMatchObject({
      columns: [
        { index: 0, header: 'plante', examples: ['Acer', 'Poa annua'] },
        { index: 1, header: 'rang', examples: ['Genus', 'Species'] },
      ],
    });
  });

  test.each(['id;nom;famille', 'Bed;Name;Common name'])(
    '%s has its names in the only candidate',
    async (header) => {
      const draft = await readTestDraft('csv', `${header}\n1;Artichaut;`);

      expect(listDraftNames(draft)).toEqual(['Artichaut']);
    }
  );

  test('asks when Name is not the only candidate', async () => {
    await expect(readTestDraft('csv', 'Name,Bot. name\nDog rose,Rosa canina')).rejects.toThrow(
      UnknownNameColumnError
    );
  });

  test('reads the chosen column together with the known ones', async () => {
    const nameColumn = { index: 1, hasHeader: true };

    const draft = await readTestDraft('csv', 'famille;plante\nRosacées;Fraisier', { nameColumn });

    expect(draft.entries).toMatchObject([{ scientificName: 'Fraisier', family: 'Rosacées' }]);
  });

  test('keeps the first row of a file without a header', async () => {
    const nameColumn = { index: 0, hasHeader: false };

    const draft = await readTestDraft('csv', 'Acer rubrum\nPoa annua', { nameColumn });

    expect(listDraftNames(draft)).toEqual(['Acer rubrum', 'Poa annua']);
  });
});
