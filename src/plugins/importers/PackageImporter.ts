import type { Importer } from '@/plugins/importers/Importer';
import { foldName } from '@/systems/dictionary/EntryRows';
import { type ParsedManifest, readManifest } from '@/systems/export/ManifestReader';
import { InvalidPackageError } from '@/systems/export/PackageErrors';
import { MAX_PICTURE_SIZE_BYTES } from '@/systems/export/PackageFormat';
import { isJpegFile } from '@/systems/images/PhotoFiles';
import type { DraftMarker, DraftPicture, DraftPlant } from '@/systems/import/ImportDraft';
import { mapInBatches } from '@/systems/tasks/Batches';
import { assertWithinLimit } from '@/systems/zip/ZipErrors';
import type { ZipEntry } from '@/systems/zip/ZipFormat';
import { MAX_ARCHIVE_SIZE_BYTES } from '@/systems/zip/ZipLimits';
import { openZipReader, type ZipReader } from '@/systems/zip/ZipReader';
import type { FileSystem } from '@/types/services/FileSystem';

const NO_LOCATION = { lat: null, lon: null, accuracyM: null };

function assertDistinct(fieldName: string, values: unknown[]) {
  if (new Set(values).size < values.length) {
    throw new InvalidPackageError(`The values of ${fieldName} must be distinct`);
  }
}

/** Returns a function that resolves a reference to its index in `keys`. */
function createIndexLookup(fieldName: string, keys: string[]): (key: string) => number {
  assertDistinct(fieldName, keys);
  const indexes = new Map(keys.map((key, index) => [key, index]));
  return (key) => {
    const index = indexes.get(key);
    if (index === undefined) {
      throw new InvalidPackageError(`No ${fieldName} matches ${key}`);
    }
    return index;
  };
}

function getPictureEntry(zip: ZipReader, file: string): ZipEntry {
  const entry = zip.findEntry(file);
  if (!entry) {
    throw new InvalidPackageError(`The archive has no entry ${file}`);
  }
  return entry;
}

/** Declared sizes suffice, because extraction rejects an entry of any other size. */
function assertPictureSizes(zip: ZipReader, pictures: ParsedManifest['pictures']) {
  let totalSizeBytes = 0;
  for (const { file } of pictures) {
    const { sizeBytes } = getPictureEntry(zip, file);
    assertWithinLimit(`The size of ${file}`, sizeBytes, MAX_PICTURE_SIZE_BYTES);
    totalSizeBytes += sizeBytes;
  }
  assertWithinLimit('The size of all pictures', totalSizeBytes, MAX_ARCHIVE_SIZE_BYTES);
}

async function extractPicture(files: FileSystem, zip: ZipReader, file: string, path: string) {
  await zip.extractEntry(getPictureEntry(zip, file), path, MAX_PICTURE_SIZE_BYTES);
  if (!(await isJpegFile(files, path))) {
    throw new InvalidPackageError(`Entry ${file} must be a JPEG`);
  }
}

/** Returns the functions that turn the manifest's records, which refer by name, into a draft's. */
function createRecordConverters(files: FileSystem, zip: ZipReader, manifest: ParsedManifest) {
  const normalizedNames = manifest.entries.map((entry) => foldName(entry.scientificName));
  const pictureFiles = manifest.pictures.map((picture) => picture.file);
  const getEntryIndex = createIndexLookup('entries.scientificName', normalizedNames);
  const getPictureIndex = createIndexLookup('pictures.file', pictureFiles);

  function findEntryIndex(scientificName: string | null) {
    return scientificName === null ? null : getEntryIndex(foldName(scientificName));
  }

  function convertPlant({ scientificName, notes }: ParsedManifest['plants'][number]): DraftPlant {
    return { entryIndex: getEntryIndex(foldName(scientificName)), notes };
  }

  function convertMarker(marker: ParsedManifest['markers'][number]): DraftMarker {
    const { scientificName, pictureFile, ...fields } = marker;
    return {
      ...fields,
      visibility: 'public',
      entryIndex: findEntryIndex(scientificName),
      pictureIndex: pictureFile === null ? null : getPictureIndex(pictureFile),
    };
  }

  function convertPicture(picture: ParsedManifest['pictures'][number]): DraftPicture {
    const noon = { takenAt: Date.parse(`${picture.takenDay}T12:00:00Z`), utcOffsetMinutes: 0 };
    return {
      ...(picture.time ?? noon),
      ...(picture.location ?? NO_LOCATION),
      width: picture.width,
      height: picture.height,
      caption: picture.caption,
      origin: 'imported',
      entryIndex: findEntryIndex(picture.scientificName),
      isCover: picture.file === manifest.list.coverPictureFile,
      writeFile: (path) => extractPicture(files, zip, picture.file, path),
    };
  }

  return { convertPlant, convertMarker, convertPicture };
}

/** A list shows a labelled picture under its plant, so each such picture needs one. */
function addPicturedPlants(plants: DraftPlant[], pictures: DraftPicture[]): DraftPlant[] {
  const plantsByEntryIndex = new Map(plants.map((plant) => [plant.entryIndex, plant]));
  for (const { entryIndex } of pictures) {
    if (entryIndex !== null && !plantsByEntryIndex.has(entryIndex)) {
      plantsByEntryIndex.set(entryIndex, { entryIndex, notes: null });
    }
  }
  return [...plantsByEntryIndex.values()];
}

export const packageImporter: Importer = {
  kind: 'shared',

  async readDraft({ files }, file, { monitor }) {
    const zip = await openZipReader(files, file.path);
    const manifest = await readManifest(zip, monitor);
    assertPictureSizes(zip, manifest.pictures);
    const converters = createRecordConverters(files, zip, manifest);
    const plants = await mapInBatches(manifest.plants, converters.convertPlant);
    const markers = await mapInBatches(manifest.markers, converters.convertMarker);
    const pictures = await mapInBatches(manifest.pictures, converters.convertPicture);
    const plantEntryIndexes = plants.map((plant) => plant.entryIndex);
    assertDistinct('plants.scientificName', plantEntryIndexes);
    const { name, place, description } = manifest.list;
    return {
      list: { name, place, description },
      entries: manifest.entries,
      plants: addPicturedPlants(plants, pictures),
      markers,
      pictures,
      rowsOk: plants.length + markers.length + pictures.length,
      errors: [],
    };
  },
};
