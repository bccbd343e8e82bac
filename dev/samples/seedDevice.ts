import { getOriginalPath, getThumbnailPath } from '@/systems/pictures/PictureFiles';
import { startSystems } from '@/systems/Startup';
import { createDeviceState } from '../fakes/DeviceState';
import type { FakeHost } from '../fakes/FakeHost';
import { createFakeServices } from '../fakes/FakeServices';
import {
  createLargeLibrary,
  LARGE_LIBRARY_SIZE,
  type LibrarySize,
  TENTH_LIBRARY_SIZE,
} from './createLargeLibrary';
import { createSampleLibrary, type LoadPicture } from './createSampleLibrary';
import { SAMPLE_PICTURE_NAMES } from './sampleLists';

export const GENERATED_LIBRARY_SIZES: Record<string, LibrarySize> = {
  large: LARGE_LIBRARY_SIZE,
  medium: TENTH_LIBRARY_SIZE,
};

/** Fills an empty device with the generated library named `seed`, else with the sample library. */
export async function seedDevice(host: FakeHost, seed: string, loadPicture: LoadPicture) {
  // The default state, so that parameters such as disk=full do not affect the seeding.
  const services = createFakeServices(host, createDeviceState({}));
  const { context } = await startSystems(services);
  const size = GENERATED_LIBRARY_SIZES[seed];
  if (!size) {
    await createSampleLibrary(context, loadPicture);
    return;
  }
  const drawings = await Promise.all(SAMPLE_PICTURE_NAMES.map(loadPicture));
  const { pictures } = await createLargeLibrary(context.database, size);
  for (const [index, { filePath, takenAt }] of pictures.entries()) {
    // The files share the bytes of the drawings, so they take little memory.
    const file = {
      bytes: drawings[index % drawings.length] ?? new Uint8Array(),
      modifiedAt: takenAt,
    };
    host.fileStore.set(getOriginalPath(services.files, filePath), file);
    host.fileStore.set(getThumbnailPath(services.files, filePath), file);
  }
}
