import { Buffer } from 'buffer';
import fc from 'fast-check';
import {
  createAnnotatedJpeg,
  createListContext,
  exportTestList,
  unzipFiles,
} from 'test/helpers/testExports';
import { createTestListPlant, createTestMarker, createTestPicture } from 'test/helpers/testRecords';
import { csvExporter } from '@/plugins/exporters/CsvExporter';
import { gpxExporter } from '@/plugins/exporters/GpxExporter';
import { packageExporter } from '@/plugins/exporters/PackageExporter';
import { printExporter } from '@/plugins/exporters/PrintExporter';
import { createPlantList } from '@/systems/lists/PlantLists';
import { getThumbnailPath } from '@/systems/pictures/PictureFiles';
import { writeFileBytes } from '@/systems/storage/FileBytes';

const EXPORTERS = [csvExporter, gpxExporter, printExporter, packageExporter];

/** A marker with a picture taken beside it. No two sites have the same whole `degrees`. */
const siteArbitrary = fc.record({
  degrees: fc.integer({ min: 10, max: 59 }),
  fraction: fc.integer({ min: 100, max: 999 }),
  sign: fc.constantFrom(1, -1),
  text: fc.string({ unit: 'grapheme' }),
  visibility: fc.constantFrom('private', 'public'),
  isInOtherList: fc.boolean(),
  isLinkedToPicture: fc.boolean(),
  markerPlantName: fc.constantFrom(null, 'Calypso bulbosa', 'Rosa nutkana'),
  picturePlantName: fc.constantFrom(null, 'Calypso bulbosa', 'Rosa nutkana'),
});
const sitesArbitrary = fc.uniqueArray(siteArbitrary, {
  selector: (site) => site.degrees,
  minLength: 2,
  maxLength: 6,
});
const optionsArbitrary = fc.record({
  pictureScope: fc.constantFrom('withLocations', 'withoutLocations'),
  maxPictureEdgeLength: fc.constantFrom(undefined, 8),
});

/** The strings that identify one site, each of which survives every format's escaping. */
function getSiteTokens({ degrees, fraction }) {
  return {
    title: `title${degrees}`,
    notes: `notes${degrees}`,
    lat: `${degrees}.${fraction}`,
    lon: `${degrees + 50}.${fraction}`,
    time: `T10:${degrees}`,
  };
}

async function findEntryId({ database, listId }, scientificName) {
  return scientificName && (await createTestListPlant(database, listId, { scientificName })).id;
}

async function addSite(context, otherListId, site) {
  const { files } = context.services;
  const tokens = getSiteTokens(site);
  const getLocation = (digit) => ({
    lat: site.sign * Number(tokens.lat + digit),
    lon: site.sign * Number(tokens.lon + digit),
  });
  const timestamp = Date.parse(`2026-06-13${tokens.time}Z`);
  const bytes = createAnnotatedJpeg(Object.values(tokens).join(' '));
  const picture = await createTestPicture(context, {
    ...getLocation(7),
    bytes,
    listId: context.listId,
    entryId: await findEntryId(context, site.picturePlantName),
    takenAt: timestamp,
  });
  // On Android, a thumbnail has the metadata of its original.
  await writeFileBytes(files, getThumbnailPath(files, picture.filePath), bytes);
  await createTestMarker(context.database, site.isInOtherList ? otherListId : context.listId, {
    ...getLocation(2),
    kind: 'sighting',
    title: tokens.title + site.text,
    notes: site.text + tokens.notes,
    visibility: site.visibility,
    entryId: await findEntryId(context, site.markerPlantName),
    pictureId: site.isLinkedToPicture ? picture.id : null,
    observedAt: timestamp,
  });
}

/** Returns everything in an export as text, with zips unpacked and embedded images decoded. */
async function readOutputText({ files, html = '' }) {
  const parts = [
    html,
    ...[...html.matchAll(/base64,([^"]+)/g)].map((match) => Buffer.from(match[1], 'base64')),
  ];
  for (const { name, bytes } of files) {
    const contents = name.endsWith('.zip') ? await unzipFiles(bytes) : { [name]: bytes };
    parts.push(...Object.entries(contents).flat());
  }
  return parts.join('\n');
}

test("every output has the public markers' text and coordinates, and no private marker's", async () => {
  const property = fc.asyncProperty(sitesArbitrary, optionsArbitrary, async (sites, options) => {
    const context = await createListContext();
    const otherList = await createPlantList(context.database, { name: 'Orchids' });
    for (const site of sites) {
      await addSite(context, otherList.id, site);
    }
    const privateTokens = sites
      .filter((site) => site.visibility === 'private')
      .flatMap((site) => Object.values(getSiteTokens(site)));
    const publicTokens = sites
      .filter((site) => site.visibility === 'public' && !site.isInOtherList)
      .map(getSiteTokens)
      .flatMap(({ title, notes, lat, lon }) => [title, notes, lat, lon]);

    for (const exporter of EXPORTERS) {
      const outputText = await readOutputText(await exportTestList(context, exporter, options));

      expect(privateTokens.filter((token) => outputText.includes(token))).toEqual([]);
      expect(publicTokens.filter((token) => !outputText.includes(token))).toEqual([]);
    }
  });

  await fc.assert(property, { seed: 8, numRuns: 25 });
});
