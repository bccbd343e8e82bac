import { importTestFile } from 'test/helpers/importFiles';
import { createTestContext } from 'test/helpers/testDevice';
import { createListContext, exportTestList } from 'test/helpers/testExports';
import { createTestListPlant, createTestMarker } from 'test/helpers/testRecords';
import { csvExporter } from '@/plugins/exporters/CsvExporter';
import { buildListExport } from '@/systems/export/ListExportBuilder';
import { updateListPlantNotes } from '@/systems/lists/ListPlants';

async function addPlant({ database, listId }, entryFields, notes) {
  const { id: entryId } = await createTestListPlant(database, listId, entryFields);
  await updateListPlantNotes(database, { listId, entryId }, { notes });
}

test('the plants file has a BOM, CRLF line ends and RFC 4180 quoting', async () => {
  const context = await createListContext();
  await addPlant(
    context,
    { scientificName: 'Isoëtes', commonNames: ['quillwort'] },
    'A "mat",\nsubmerged'
  );

  const { files } = await exportTestList(context, csvExporter);

  expect(files[0].name).toBe('Ridge Walk plants.csv');
  expect(files[0].bytes.toString()).toBe(
    '\uFEFFscientific_name,common_name,family,description,notes\r\n' +
      'Isoëtes,quillwort,,,"A ""mat"",\nsubmerged"\r\n'
  );
});

test('in the markers file, formulas are escaped and negative numbers are not', async () => {
  const context = await createListContext();
  await createTestMarker(context.database, context.listId, {
    title: '=1+1',
    notes: '-5\n@home',
    elevationM: -3,
  });

  const { files } = await exportTestList(context, csvExporter);

  expect(files[1].name).toBe('Ridge Walk markers.csv');
  expect(files[1].bytes.toString()).toBe(
    '\uFEFFtitle,kind,scientific_name,notes,lat,lon,accuracy_m,elevation_m,place,observed_at\r\n' +
      `'=1+1,waypoint,,"'-5\n@home",45.7,-121.7,,-3,,2026-06-13T10:42:00.000Z\r\n`
  );
});

test.each([
  '=SUM(A1)',
  "'=quoted",
  "'Zwartkop'",
  '+ Laburnocytisus',
  'a; b, "c" \\ d',
  'Forêt 森 🌿',
  'one\ntwo\tthree',
  'pasted\r\nlines',
  'NA',
])('a plant with %j in every field imports back unchanged', async (text) => {
  const sender = await createListContext();
  const recipient = await createTestContext();
  await addPlant(
    sender,
    { scientificName: text, commonNames: [text, 'rose'], family: text, description: text },
    text
  );
  const { plants: expectedPlants } = await buildListExport(sender.database, sender.listId, 'none');

  const { files } = await exportTestList(sender, csvExporter);
  const listId = await importTestFile(recipient, 'csv', files[0].bytes);

  const { plants } = await buildListExport(recipient.database, listId, 'none');
  expect(plants).toEqual(expectedPlants);
});
