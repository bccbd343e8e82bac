import { writeTextFile } from '@/systems/storage/FileBytes';
import { detectFullDisk } from '@/systems/storage/StorageErrors';
import { createTemporaryDirectory } from '@/systems/storage/TemporaryFiles';
import type { Services } from '@/types/Services';

/** The byte-order mark makes Excel open the file as UTF-8, and save it that way again. */
const TEMPLATE_LINES = [
  '\uFEFFscientific_name,common_name,family,description,notes,lat,lon',
  'Aquilegia formosa,western columbine; crimson columbine,Ranunculaceae,Nodding red flowers,By the creek,46.786,-121.735',
  'Lupinus latifolius,broadleaf lupine,Fabaceae,,,,',
];

/** Opens the share sheet with a CSV that has every column and two example rows. */
export async function shareImportTemplate(services: Services): Promise<void> {
  const path = `${await createTemporaryDirectory(services)}/florula-template.csv`;
  await detectFullDisk(services.files, () =>
    writeTextFile(services.files, path, `${TEMPLATE_LINES.join('\r\n')}\r\n`)
  );
  await services.shareSheet.shareFiles([path], 'text/csv');
}
