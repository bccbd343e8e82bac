import type { BackupRows } from '@/systems/backup/BackupRows';
import type { Transaction } from '@/systems/database/Database';

type LinkedRows = Pick<BackupRows, 'lists' | 'markers' | 'pictures'>;

interface PictureLink {
  id: string;
  pictureId: string | null;
}

const LINKS_SQL = `SELECT value ->> 'id' AS id, value ->> 'pictureId' AS pictureId FROM json_each(?)`;

/**
 * Sets list covers and marker pictures. The two ends of a link can arrive in different parts, so
 * it is set by the restore that inserts the later end. A link between two rows that both existed
 * before stays as the user left it.
 */
export async function restorePictureLinks(
  transaction: Transaction,
  backupRows: LinkedRows,
  insertedRows: LinkedRows
): Promise<void> {
  const { lists, markers, pictures } = insertedRows;
  const insertedIds = new Set([...lists, ...markers, ...pictures].map(({ id }) => id));

  function serializeNewLinks(links: PictureLink[]): string {
    const newLinks = links.filter(
      ({ id, pictureId }) =>
        pictureId !== null && (insertedIds.has(id) || insertedIds.has(pictureId))
    );
    return JSON.stringify(newLinks, ['id', 'pictureId']);
  }

  const coverLinks = backupRows.lists.map((list) => ({
    id: list.id,
    pictureId: list.coverPictureId,
  }));
  await transaction.executeStatement(
    `UPDATE plantLists SET coverPictureId = pictures.id
     FROM (${LINKS_SQL}) AS link CROSS JOIN pictures ON pictures.id = link.pictureId
     WHERE plantLists.id = link.id AND pictures.listId = link.id AND coverPictureId IS NULL`,
    [serializeNewLinks(coverLinks)]
  );
  await transaction.executeStatement(
    `UPDATE markers SET pictureId = pictures.id
     FROM (${LINKS_SQL}) AS link CROSS JOIN pictures ON pictures.id = link.pictureId
     WHERE markers.id = link.id AND markers.pictureId IS NULL`,
    [serializeNewLinks(backupRows.markers)]
  );
}
