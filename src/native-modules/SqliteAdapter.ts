import { open } from '@op-engineering/op-sqlite';
import type { SqlDriver } from '@/types/services/SqlDriver';

export async function openSqliteAdapter(): Promise<SqlDriver> {
  const connection = open({ name: 'florula.sqlite' });
  return {
    async executeStatement(sql, parameters) {
      const { rows } = await connection.execute(sql, parameters);
      return rows;
    },
    closeConnection: () => connection.close(),
  };
}
