import { createTestDatabase } from 'test/helpers/testDevice';
import { insertTestPictures } from 'test/helpers/testPictures';
import { getPictureWindow } from '@/systems/pictures/PictureWindow';

const SEQUENCE = { filter: {}, sortOrder: 'date' };

test('the window holds only the blocks around the picture', async () => {
  const database = await createTestDatabase();
  const ids = await insertTestPictures(database, 500);

  const result = await getPictureWindow(database, SEQUENCE, {
    pictureId: ids[400],
    fallbackIndex: 0,
  });

  expect(result).toMatchObject({ index: 400, totalCount: 500, offset: 360 });
  expect(result.pictures.map((picture) => picture.id)).toEqual(ids.slice(360, 450));
});

test.each([
  [1, 1],
  [3, 2],
])(
  'a picture removed from index %i is replaced by index %i',
  async (fallbackIndex, expectedIndex) => {
    const database = await createTestDatabase();
    const ids = await insertTestPictures(database, 3);

    const result = await getPictureWindow(database, SEQUENCE, {
      pictureId: 'deleted',
      fallbackIndex,
    });

    expect(result.picture.id).toBe(ids[expectedIndex]);
  }
);

test('an empty sequence has no window', async () => {
  const database = await createTestDatabase();
  const cursor = { pictureId: 'deleted', fallbackIndex: 0 };

  expect(await getPictureWindow(database, SEQUENCE, cursor)).toBeNull();
});
