import { addCameraSizePictures, createListContext } from 'test/helpers/testExports';
import { createTestMarker, createTestPicture } from 'test/helpers/testRecords';
import { getPackagePreview } from '@/systems/export/PackagePreview';
import { getOriginalPath } from '@/systems/pictures/PictureFiles';

async function previewCameraPictures(pictureCount) {
  const context = await createListContext();
  await addCameraSizePictures(context, pictureCount);
  return getPackagePreview(context, context.listId);
}

test('the full size is the size of the picture files', async () => {
  const { fullSize } = await previewCameraPictures(10);

  expect(fullSize.sizeBytes / 1e6).toBeCloseTo(40, 1);
  expect(fullSize.isOversized).toBe(false);
});

test.each([
  [600, 1600],
  [3000, 1024],
  [6000, 640],
])(
  '%d camera pictures are oversized, and fit at %d pixels',
  async (pictureCount, maxPictureEdgeLength) => {
    expect(await previewCameraPictures(pictureCount)).toMatchObject({
      fullSize: { isOversized: true },
      reducedSize: { isOversized: false, maxPictureEdgeLength },
    });
  }
);

test('sensitive and missing pictures are counted', async () => {
  const context = await createListContext();
  const { database, listId, services } = context;
  await createTestMarker(database, listId, { visibility: 'private', lat: 45, lon: -121 });
  await createTestPicture(context, { listId, lat: 45, lon: -121 });
  await createTestPicture(context, { listId, lat: 45, lon: -121 });
  const { filePath } = await createTestPicture(context, { listId });
  await services.files.deletePath(getOriginalPath(services.files, filePath));

  expect(await getPackagePreview(context, listId)).toMatchObject({
    sensitivePictureCount: 2,
    missingPictureCount: 1,
  });
});
