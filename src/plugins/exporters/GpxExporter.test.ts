import { createListContext, exportTestList, type ListContext } from 'test/helpers/testExports';
import { createTestListPlant, createTestMarker } from 'test/helpers/testRecords';
import { gpxExporter } from '@/plugins/exporters/GpxExporter';

let context: ListContext;

beforeEach(async () => {
  context = await createListContext();
});

async function exportMarker(fields) {
  await createTestMarker(context.database, context.listId, fields);
  const { files } = await exportTestList(context, gpxExporter);
  return files[0].bytes.toString();
}

test('a waypoint has its elements in the order of the GPX 1.1 schema', async () => {
  const entry = await createTestListPlant(context.database, context.listId, {
    scientificName: 'Rosa nutkana',
  });

  const gpx = await exportMarker({
    kind: 'sighting',
    entryId: entry.id,
    notes: 'In bud',
    elevationM: 812.5,
  });

  expect(gpx).toBe(`<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Florula" xmlns="http://www.topografix.com/GPX/1/1">
  <metadata><name>Ridge Walk</name></metadata>
  <wpt lat="45.7" lon="-121.7">
    <ele>812.5</ele>
    <time>2026-06-13T10:42:00.000Z</time>
    <name>Creek crossing</name>
    <desc>Rosa nutkana\nIn bud</desc>
    <type>sighting</type>
  </wpt>
</gpx>
`);
});

test('an unknown time, elevation and description are omitted', async () => {
  expect(await exportMarker({ observedAt: null })).not.toMatch(/<(time|ele|desc)>/);
});

test('markup is escaped, and characters that XML forbids are dropped', async () => {
  const gpx = await exportMarker({ title: '</name>]]> & "a"\u0007\uFFFF 🌿' });

  expect(gpx).toContain('<name>&lt;/name&gt;]]&gt; &amp; &quot;a&quot; 🌿</name>');
});

test.each([180, 179.999999999])('longitude %d is written as -180', async (lon) => {
  expect(await exportMarker({ lat: 1e-7, lon })).toContain('<wpt lat="0.0000001" lon="-180">');
});
