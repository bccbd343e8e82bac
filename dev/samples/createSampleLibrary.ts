import { Buffer } from 'buffer';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { findOrCreateEntry } from '@/systems/dictionary/DictionaryEntries';
import { addListPlant } from '@/systems/lists/ListPlants';
import { getUnassignedListId } from '@/systems/lists/PlantListQueries';
import { createPlantList } from '@/systems/lists/PlantLists';
import { createMarker } from '@/systems/markers/Markers';
import { saveCameraPhoto } from '@/systems/pictures/PictureCapture';
import { generatePictureFilePath } from '@/systems/pictures/PictureFiles';
import { setPictureLocation } from '@/systems/pictures/Pictures';
import type { SystemContext } from '@/systems/SystemContext';
import { getSampleEntries } from './sampleEntries';
import { SAMPLE_LISTS, type SampleList } from './sampleLists';

const FIRST_PICTURE_MINUTE = 600;
const MINUTES_BETWEEN_PICTURES = 14;
const MARKER_AGE_DAYS = 12;

export type LoadPicture = (name: string) => Promise<Uint8Array>;

async function getEntryId({ database }: SystemContext, scientificName: string): Promise<string> {
  const entry = await findOrCreateEntry(database, { scientificName });
  return entry.id;
}

async function createPictures(
  context: SystemContext,
  listId: string,
  list: SampleList,
  loadPicture: LoadPicture
) {
  const { files, imageEditor } = context.services;
  const path = `${files.cacheDirectory}/sample.jpg`;
  const samples = list.visits.flatMap((visit) =>
    visit.pictureNames.map((name) => ({ ...visit, name }))
  );

  for (const [index, { name, daysAgo, isUnlabelled }] of samples.entries()) {
    await files.writeBase64(path, Buffer.from(await loadPicture(name)).toString('base64'));
    const photo = { path, ...(await imageEditor.getImageSize(path)) };
    const scientificName = name.split('-').slice(0, 2).join(' ');
    const destination = {
      listId,
      entryId: isUnlabelled ? null : await getEntryId(context, scientificName),
      filePath: generatePictureFilePath(context.services),
    };
    const minuteOfDay = FIRST_PICTURE_MINUTE + index * MINUTES_BETWEEN_PICTURES;
    const takenAt = addMinutes(startOfDay(subDays(Date.now(), daysAgo)), minuteOfDay).getTime();
    const picture = await saveCameraPhoto(context, photo, destination, takenAt);
    await setPictureLocation(context.database, picture.id, {
      lat: list.origin.lat + index * list.stepDegrees,
      lon: list.origin.lon + (index * list.stepDegrees) / 2,
      accuracyM: 4 + (index % 5),
    });
  }
}

/** Fills an empty device with two lists, unassigned pictures, markers and 30 entries. */
export async function createSampleLibrary(context: SystemContext, loadPicture: LoadPicture) {
  const { database } = context;
  for (const entry of getSampleEntries()) {
    await findOrCreateEntry(database, entry);
  }
  for (const list of SAMPLE_LISTS) {
    const listId = list.fields
      ? (await createPlantList(database, list.fields)).id
      : await getUnassignedListId(database);
    await createPictures(context, listId, list, loadPicture);
    for (const name of list.unseenPlantNames) {
      await addListPlant(database, listId, await getEntryId(context, name));
    }
    for (const { plantName, ...marker } of list.markers) {
      const entryId = plantName ? await getEntryId(context, plantName) : null;
      const observedAt = subDays(Date.now(), MARKER_AGE_DAYS).getTime();
      await createMarker(database, listId, { ...marker, entryId, observedAt });
    }
  }
}
