import { open } from '@op-engineering/op-sqlite';
import { openSqliteAdapter } from '@/native-modules/SqliteAdapter';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

test('a statement binds its parameters and returns only the rows', async () => {
  open.mockReturnValue({
    execute: async (_sql, [value]) => ({ rowsAffected: 0, rows: [{ value }] }),
  });
  const driver = await openSqliteAdapter();

  expect(await driver.executeStatement('SELECT ? AS value', [7])).toEqual([{ value: 7 }]);
});
