import { createListContext, exportTestList } from 'test/helpers/testExports';
import { createTestListPlant, createTestMarker, createTestPicture } from 'test/helpers/testRecords';
import { printExporter } from '@/plugins/exporters/PrintExporter';
import { findOrCreateEntry } from '@/systems/dictionary/DictionaryEntries';
import { getThumbnailPath } from '@/systems/pictures/PictureFiles';
import { createPicture } from '@/systems/pictures/Pictures';

async function addPicturedPlant(context) {
  const scientificName = 'Rosa nutkana';
  const entry = await createTestListPlant(context.database, context.listId, { scientificName });
  return createTestPicture(context, { listId: context.listId, entryId: entry.id });
}

function getBodyText(html) {
  return html.slice(html.indexOf('<body>')).replace(/(\s*<[^>]+>\s*)+/g, '|');
}

test('the page has the name, the place, the plants and the public markers', async () => {
  const context = await createListContext({ place: 'Dog Mountain' });
  const commonNames = ['Nootka rose', 'wild rose'];
  await createTestListPlant(context.database, context.listId, {
    scientificName: 'Rosa nutkana',
    commonNames,
  });
  await createTestMarker(context.database, context.listId, { notes: 'Slippery', observedAt: null });

  const { html } = await exportTestList(context, printExporter);

  expect(getBodyText(html)).toBe(
    '|Ridge Walk|Dog Mountain|1 plant|Rosa nutkana|Nootka rose, wild rose' +
      '|1 marker|Creek crossing|Waypoint|Slippery|45.70000, -121.70000|'
  );
});

test('markup in any field is printed as text', async () => {
  const text = '<script>';
  const context = await createListContext({ name: text, place: text, description: text });
  const { database, listId } = context;
  const entry = await createTestListPlant(database, listId, {
    scientificName: text,
    commonNames: [text],
    family: text,
  });
  await createTestMarker(database, listId, {
    kind: 'sighting',
    entryId: entry.id,
    title: text,
    notes: text,
  });

  const { html } = await exportTestList(context, printExporter);

  expect(html).not.toContain('<script>');
  expect(html).toContain('<h1>&lt;script&gt;</h1>');
});

test('at most 500 thumbnails are embedded', async () => {
  const context = await createListContext();
  const { files } = context.services;
  const picture = await addPicturedPlant(context);
  for (let index = 0; index < 500; index += 1) {
    const entry = await findOrCreateEntry(context.database, { scientificName: `Carex ${index}` });
    const filePath = `pictures/${index}.jpg`;
    await files.copyFile(
      getThumbnailPath(files, picture.filePath),
      getThumbnailPath(files, filePath)
    );
    await createPicture(context.database, { ...picture, entryId: entry.id, filePath });
  }

  const { html } = await exportTestList(context, printExporter);

  expect(html.match(/src="data:image\/jpeg;base64,/g)).toHaveLength(500);
});

test('a plant whose thumbnail is missing is printed without it', async () => {
  const context = await createListContext();
  const { files } = context.services;
  const picture = await addPicturedPlant(context);
  await files.deletePath(getThumbnailPath(files, picture.filePath));

  const { html, skippedPictureCount } = await exportTestList(context, printExporter);

  expect(getBodyText(html)).toBe('|Ridge Walk|1 plant|✓|Rosa nutkana|');
  expect(skippedPictureCount).toBe(1);
});
