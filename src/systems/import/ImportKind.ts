import { FileRefusedError } from '@/systems/import/ImportErrors';
import { hasDarwinCoreCoordinates, hasPortalHeader } from '@/systems/import/table/Columns';
import { openTableFile } from '@/systems/import/table/TableFile';
import {
  detectLayout,
  LAYOUT_SAMPLE_LENGTH,
  type TableLayout,
} from '@/systems/import/table/TableLayout';
import { decodeTable } from '@/systems/import/table/TextDecoding';
import { hasZipSignature, openZipReader } from '@/systems/zip/ZipReader';
import type { ImportJob } from '@/types/Models';
import type { Services } from '@/types/Services';
import type { PickedFile } from '@/types/services/DocumentPicker';

function getTableKind({ header, columns }: TableLayout, requestedKind?: ImportJob['kind']) {
  if (hasPortalHeader(header.cells)) {
    return 'herbarium';
  }
  // These may be common names, in which "Pomme de terre" would lose "de terre" as an author.
  const hasPlainNames =
    columns.plainName !== undefined && columns.plainName === columns.scientificName;
  if (hasPlainNames || requestedKind === 'csv') {
    return 'csv';
  }
  return requestedKind === 'herbarium' || hasDarwinCoreCoordinates(header.cells)
    ? 'herbarium'
    : 'csv';
}

/**
 * Chooses the importer by the file's contents. `requestedKind`, the user's choice in the menu,
 * decides only for a table that could be of either kind. Rejects a file that no importer reads.
 */
export async function detectImportKind(
  { files }: Pick<Services, 'files'>,
  file: PickedFile,
  requestedKind?: ImportJob['kind']
): Promise<ImportJob['kind']> {
  if (await hasZipSignature(files, file.path)) {
    const zip = await openZipReader(files, file.path);
    if (zip.findEntry('backup.json')) {
      throw new FileRefusedError('backup');
    }
    if (zip.findEntry('list.json')) {
      return 'shared';
    }
  }
  const tableFile = await openTableFile(files, file.path);
  if (tableFile.isPortalDownload) {
    return 'herbarium';
  }
  const text = decodeTable(await tableFile.readBytes(LAYOUT_SAMPLE_LENGTH));
  const layout = detectLayout(text);
  return layout ? getTableKind(layout, requestedKind) : 'csv';
}
