import { readFile } from 'node:fs/promises';
import { readPhotoMetadata } from '@/systems/images/ExifReader';

/** The date and location that importing the file would read, with null for what it lacks. */
export async function inspectExif(path: string): Promise<object> {
  const { localDateTime, utcOffsetMinutes, lat, lon } = readPhotoMetadata(await readFile(path));
  return { localDateTime, utcOffsetMinutes, lat, lon };
}
