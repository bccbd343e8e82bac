import type { ExportedMarker, ExportedPicture, ListExport } from '@/systems/export/ListExport';
import {
  PACKAGE_FORMAT,
  PACKAGE_VERSION,
  type PackageManifest,
} from '@/systems/export/PackageFormat';
import { mapInBatches } from '@/systems/tasks/Batches';

export interface PackagedPicture extends ExportedPicture {
  /** The name of its zip entry. */
  file: string;
}

function convertPicture(picture: PackagedPicture) {
  const { file, width, height, scientificName, caption, takenDay, time, location } = picture;
  return {
    file,
    width,
    height,
    scientificName,
    caption,
    takenDay,
    time: time && { ...time, takenAt: new Date(time.takenAt).toISOString() },
    location,
  };
}

/** Builds list.json. A reference to a picture that is not among `pictures` becomes null. */
export async function buildManifest(
  listExport: ListExport,
  pictures: PackagedPicture[]
): Promise<PackageManifest> {
  const { name, place, description, coverFilePath } = listExport;
  const entryNames = new Map<string | null, string>(
    pictures.map(({ filePath, file }) => [filePath, file])
  );

  function convertMarker({ pictureFilePath, observedAt, ...fields }: ExportedMarker) {
    return {
      ...fields,
      observedAt: observedAt === null ? null : new Date(observedAt).toISOString(),
      pictureFile: entryNames.get(pictureFilePath) ?? null,
    };
  }

  return {
    format: PACKAGE_FORMAT,
    version: PACKAGE_VERSION,
    list: { name, place, description, coverPictureFile: entryNames.get(coverFilePath) ?? null },
    entries: listExport.entries,
    plants: listExport.plants.map(({ entry, notes }) => ({
      scientificName: entry.scientificName,
      notes,
    })),
    markers: await mapInBatches(listExport.markers, convertMarker),
    pictures: await mapInBatches(pictures, convertPicture),
  };
}
