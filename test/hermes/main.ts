// Runs the byte-level code on Hermes, which lacks APIs that Node and Chromium have.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createZipBytes, encodeText } from '../helpers/importFiles';
import {
  createExifHeic,
  createExifJpeg,
  createExifPng,
  TEST_GPS_TAGS,
} from '../helpers/testImages';
import { runOnHermes } from './runOnHermes';

const EXIF_FIELDS = {
  ExifDirectory: { DateTimeOriginal: '2026:06:13 10:42:00' },
  GPSDirectory: TEST_GPS_TAGS,
};
const PHOTO_METADATA = { localDateTime: '2026-06-13T10:42:00', lat: 45.5, lon: -121.75 };
const ISOETES_CSV_RESULT = { kind: 'csv', names: ['Isoëtes lacustris'], markers: [], errors: [] };

const EXPECTED_RESULTS = {
  csv: {
    kind: 'csv',
    names: ['Acer rubrum', 'érable rouge', 'red maple'],
    markers: [[46.5, -121.25, 'By the\n"old" gate 🌿']],
    errors: [[4, 'Latitude 409.8 is not between -90 and 90.']],
  },
  encodingPreview: {
    encoding: 'windows-1252',
    label: 'Western European',
    text: 'Isoëtes lacustris',
  },
  chosenEncoding: ISOETES_CSV_RESULT,
  herbariumZip: {
    kind: 'herbarium',
    names: ['Isoëtes lacustris', 'Acer negundo var. negundo'],
    markers: [[45.7, -121.7, null]],
    errors: [],
  },
  damagedZip: 'This zip file is damaged',
  zipRoundTrip: ISOETES_CSV_RESULT,
  jpegExif: PHOTO_METADATA,
  heicExif: PHOTO_METADATA,
  pngExif: PHOTO_METADATA,
  strippedJpeg: { localDateTime: null, lat: null, lon: null },
  placeLabels: ['41 km E of Eatonville, Washington', 'Near Tromsø, Troms', null],
};

async function createFixtures() {
  const herbariumZip = await createZipBytes({
    'meta.xml': '<archive><core encoding="ISO-8859-1"></core></archive>',
    'occurrences.csv': encodeText(
      'scientificName,decimalLatitude,decimalLongitude\nIsoëtes lacustris L.,45.7,-121.7\nAcer negundo L. var. negundo,0,0\n',
      'latin1'
    ),
  });
  return {
    csv: encodeText(
      '\uFEFFMy garden\r\nLatin name;Common name;Notes;Lat;Lon\r\nAcer rubrum;"érable rouge;red maple";"By the\r\n""old"" gate 🌿";46,5;-121,25\r\nCarex stricta;;;409,8;1\r\n'
    ),
    latin1Csv: encodeText('scientific_name\nIsoëtes lacustris\n', 'latin1'),
    herbariumZip,
    damagedZip: herbariumZip.subarray(0, 100),
    jpeg: createExifJpeg(EXIF_FIELDS),
    heic: createExifHeic(EXIF_FIELDS),
    png: createExifPng(EXIF_FIELDS),
  };
}

test('on Hermes', async (context) => {
  const base64Fixtures = Object.entries(await createFixtures()).map(([name, bytes]) => [
    name,
    Buffer.from(bytes).toString('base64'),
  ]);

  const results = runOnHermes('test/hermes/checks.ts', Object.fromEntries(base64Fixtures));

  for (const [name, expectedResult] of Object.entries(EXPECTED_RESULTS)) {
    await context.test(name, () => assert.deepEqual(results[name], expectedResult));
  }
});
