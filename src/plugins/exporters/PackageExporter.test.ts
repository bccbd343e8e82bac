import jpeg from 'jpeg-js';
import { listFilePaths } from 'test/helpers/testDevice';
import {
  createAnnotatedJpeg,
  createListContext,
  exportTestList,
  type ListContext,
  unzipFiles,
} from 'test/helpers/testExports';
import { createTestListPlant, createTestMarker, createTestPicture } from 'test/helpers/testRecords';
import { packageExporter } from '@/plugins/exporters/PackageExporter';
import { ListTooLargeError } from '@/systems/export/PackageErrors';
import { getOriginalPath } from '@/systems/pictures/PictureFiles';
import { NotEnoughSpaceError } from '@/systems/storage/StorageErrors';
import { TaskCancelledError } from '@/systems/tasks/Tasks';

let context: ListContext;

beforeEach(async () => {
  context = await createListContext();
});

function addPicture(fields = {}) {
  return createTestPicture(context, { listId: context.listId, ...fields });
}

async function exportPackage(options = {}) {
  const { files, skippedPictureCount } = await exportTestList(context, packageExporter, options);
  const entries = await unzipFiles(files[0].bytes);
  return { entries, manifest: JSON.parse(entries['list.json']), skippedPictureCount };
}

test('list.json has the documented fields and no others', async () => {
  const scientificName = 'Rosa nutkana';
  const entry = await createTestListPlant(context.database, context.listId, { scientificName });
  const picture = await addPicture({ entryId: entry.id, lat: 45.5, lon: -121.5, accuracyM: 4 });
  await createTestMarker(context.database, context.listId, { pictureId: picture.id });

  const { manifest } = await exportPackage({ pictureScope: 'withLocations' });

  expect(manifest).toEqual({
    format: 'florula-list',
    version: 1,
    list: { name: 'Ridge Walk', place: null, description: null, coverPictureFile: null },
    entries: [
      {
        scientificName,
        commonNames: [],
        family: null,
        description: null,
        habitat: null,
        bloomMonths: [],
      },
    ],
    plants: [{ scientificName, notes: null }],
    markers: [
      {
        kind: 'waypoint',
        title: 'Creek crossing',
        notes: null,
        lat: 45.7,
        lon: -121.7,
        accuracyM: null,
        elevationM: null,
        placeLabel: null,
        observedAt: '2026-06-13T10:42:00.000Z',
        scientificName: null,
        pictureFile: 'pictures/1.jpg',
      },
    ],
    pictures: [
      {
        file: 'pictures/1.jpg',
        width: 16,
        height: 12,
        scientificName,
        caption: null,
        takenDay: '2026-06-13',
        time: { takenAt: '2026-06-13T10:42:00.000Z', utcOffsetMinutes: 0 },
        location: { lat: 45.5, lon: -121.5, accuracyM: 4 },
      },
    ],
  });
});

test('smaller pictures are scaled down, and their temporary copies are deleted', async () => {
  await addPicture();

  const { entries } = await exportPackage({ maxPictureEdgeLength: 8 });

  expect(jpeg.decode(entries['pictures/1.jpg'])).toMatchObject({ width: 8, height: 6 });
  expect(listFilePaths(context, '/cache')).toEqual([expect.stringMatching(/\/Ridge Walk\.zip$/)]);
});

test('a resized copy that keeps its metadata, as on Android, is stripped too', async () => {
  const { files, imageEditor } = context.services;
  await addPicture();
  const path = files.writeLibraryFile('resized.jpg', createAnnotatedJpeg('GPSLatitude'));
  imageEditor.resizeImage = async () => ({ path, width: 8, height: 6 });

  const { entries } = await exportPackage({ maxPictureEdgeLength: 8 });

  expect(entries['pictures/1.jpg'].includes('GPSLatitude')).toBe(false);
});

describe.each([undefined, 8])('with maxPictureEdgeLength = %s', (maxPictureEdgeLength) => {
  test.each([
    ['missing', (files, path) => files.deletePath(path)],
    ['damaged', (files, path) => files.writeBase64(path, 'AAAA')],
  ])('a %s picture is left out and counted', async (_title, alterFile) => {
    const { files } = context.services;
    await addPicture();
    const picture = await addPicture();
    await createTestMarker(context.database, context.listId, { pictureId: picture.id });
    await alterFile(files, getOriginalPath(files, picture.filePath));

    const { entries, manifest, skippedPictureCount } = await exportPackage({
      maxPictureEdgeLength,
    });

    expect(skippedPictureCount).toBe(1);
    expect(Object.keys(entries)).toEqual(['pictures/1.jpg', 'list.json']);
    expect(manifest).toMatchObject({
      pictures: [{ file: 'pictures/1.jpg' }],
      markers: [{ pictureFile: null }],
    });
  });
});

test('cancelling stops after the current picture and leaves no file', async () => {
  await addPicture();
  await addPicture();
  const reports = [];
  const monitor = {
    reportProgress: (progress) => reports.push(progress),
    isCancelled: () => reports.length > 0,
  };

  await expect(exportPackage({ monitor })).rejects.toThrow(TaskCancelledError);

  expect(reports).toEqual([{ completedCount: 1, totalCount: 2 }]);
  expect(listFilePaths(context, '/cache')).toEqual([]);
});

test('a full disk is reported as NotEnoughSpaceError', async () => {
  context.device$.disk.set('full');

  await expect(exportPackage()).rejects.toThrow(NotEnoughSpaceError);
});

test('a list.json that the importer would refuse is not written', async () => {
  await context.database.runTransaction((transaction) =>
    transaction.executeStatement(
      'UPDATE plantLists SET description = hex(zeroblob(17e6)) WHERE id = ?',
      [context.listId]
    )
  );

  await expect(exportPackage()).rejects.toThrow(ListTooLargeError);
});
