// Runs on Hermes. main.ts passes the fixtures in `scriptInput`, and asserts the results.
import './shims';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { getImporter } from '@/plugins/importers/Importers';
import { reverseGeocode } from '@/systems/geocoding/ReverseGeocoder';
import { readPhotoMetadata } from '@/systems/images/ExifReader';
import { stripJpegMetadata } from '@/systems/images/JpegMetadata';
import { detectImportKind } from '@/systems/import/ImportKind';
import { getErrorMessage } from '@/systems/messages/ErrorMessages';
import { NULL_TASK_MONITOR } from '@/systems/tasks/Tasks';
import { createZipWriter } from '@/systems/zip/ZipWriter';
import { createFakeFileSystem } from '../../dev/fakes/FakeFileSystem';
import { printResult } from './printResult';

const files = createFakeFileSystem({ fileStore: new Map() }, { disk: { peek: () => 'free' } });
const file = { path: `${files.cacheDirectory}/document`, name: 'document' };

async function importFile(choices = {}) {
  const importer = getImporter(await detectImportKind({ files }, file));
  const draft = await importer.readDraft({ files }, file, {
    ...choices,
    monitor: NULL_TASK_MONITOR,
  });
  return {
    kind: importer.kind,
    names: draft.entries.flatMap((entry) => [entry.scientificName, ...entry.commonNames]),
    markers: draft.markers.map(({ lat, lon, notes }) => [lat, lon, notes]),
    errors: draft.errors.map(({ row, message }) => [row, message]),
  };
}

async function importFixture(fixtureName, choices) {
  await files.writeBase64(file.path, scriptInput[fixtureName]);
  return importFile(choices);
}

async function importOwnZip() {
  const writer = await createZipWriter(files, file.path);
  await writer.addText('plants.csv', `scientific_name\n${'Isoëtes lacustris\n'.repeat(5000)}`);
  await writer.finishArchive();
  return importFile();
}

function summarizePhoto(bytes) {
  const { localDateTime, lat, lon } = readPhotoMetadata(bytes);
  return { localDateTime, lat, lon };
}

async function runChecks() {
  return {
    csv: await importFixture('csv'),
    encodingPreview: await importFixture('latin1Csv').catch((error) => error.previews[0]),
    chosenEncoding: await importFixture('latin1Csv', { encoding: 'windows-1252' }),
    herbariumZip: await importFixture('herbariumZip'),
    damagedZip: await importFixture('damagedZip').catch((error) => getErrorMessage(error)?.title),
    zipRoundTrip: await importOwnZip(),
    jpegExif: summarizePhoto(fromBase64(scriptInput.jpeg)),
    heicExif: summarizePhoto(fromBase64(scriptInput.heic)),
    pngExif: summarizePhoto(fromBase64(scriptInput.png)),
    strippedJpeg: summarizePhoto(stripJpegMetadata(fromBase64(scriptInput.jpeg))),
    placeLabels: [
      await reverseGeocode(46.786, -121.735),
      await reverseGeocode(69.677, 18.977),
      await reverseGeocode(0, -63),
    ],
  };
}

printResult(runChecks());
