import { randomBytes } from 'node:crypto';
import JSZip from 'jszip';
import { createTestDevice } from 'test/helpers/testDevice';
import { getErrorMessage } from '@/systems/messages/ErrorMessages';
import {
  ArchiveTooLargeError,
  DamagedArchiveError,
  EncryptedArchiveError,
  UnsupportedArchiveError,
} from '@/systems/zip/ZipErrors';
import { hasZipSignature, openZipReader } from '@/systems/zip/ZipReader';

const CSV_TEXT = 'scientific_name\nAcer rubrum\n';
const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
/** The output of `zip -X -fz`, which uses Zip64 records, for plants.csv with CSV_TEXT. */
const ZIP64_BASE64 =
  'UEsDBC0AAAAAAOq7KF5rgMNA//////////8KABQAcGxhbnRzLmNzdgEAEAAcAAAAAAAAABwAAAAAAAAAc2NpZW50aWZpY19uYW1lCkFjZXIgcnVicnVtClBLAQIeAy0AAAAAAOq7KF5rgMNAHAAAAP////8KAAwAAAAAAAEAAACkgQAAAABwbGFudHMuY3N2AQAIABwAAAAAAAAAUEsGBiwAAAAAAAAAHgMtAAAAAAAAAAAAAQAAAAAAAAABAAAAAAAAAEQAAAAAAAAAWAAAAAAAAABQSwYHAAAAAJwAAAAAAAAAAQAAAFBLBQYAAAAAAQABAEQAAAD/////AAA=';

const { files } = createTestDevice().services;

function createZip(contents, options = {}) {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(contents)) {
    zip.file(name, content, { date: new Date(Date.UTC(2026, 5, 13)) });
  }
  return zip.generateAsync({ type: 'nodebuffer', ...options });
}

function openZip(bytes) {
  return openZipReader(files, files.writeLibraryFile('archive.zip', bytes));
}

async function readFirstEntry(bytes, maxSizeBytes = 1000) {
  const reader = await openZip(bytes);
  return Buffer.from(await reader.readEntry(reader.entries[0], maxSizeBytes)).toString();
}

async function listEntryNames(names) {
  const reader = await openZip(
    await createZip(Object.fromEntries(names.map((name) => [name, 'x'])))
  );
  return reader.entries.map(({ name }) => name);
}

test.each([
  ['a stored entry', { compression: 'STORE' }],
  ['a deflated entry', { compression: 'DEFLATE' }],
  ['a stored entry with a data descriptor', { streamFiles: true }],
  ['a deflated entry with a data descriptor', { compression: 'DEFLATE', streamFiles: true }],
  ['an archive with a comment', { comment: 'PK\x05\x06 is the signature of the end record' }],
])('reads %s', async (_title, options) => {
  expect(await readFirstEntry(await createZip({ 'plants.csv': CSV_TEXT }, options))).toBe(CSV_TEXT);
});

test('reads a small archive with Zip64 records', async () => {
  expect(await readFirstEntry(Buffer.from(ZIP64_BASE64, 'base64'))).toBe(CSV_TEXT);
});

test.each(['STORE', 'DEFLATE'])('extracts a %s entry of several chunks', async (compression) => {
  const content = randomBytes(1_200_001);
  const reader = await openZip(await createZip({ '1.jpg': content }, { compression }));

  await reader.extractEntry(reader.findEntry('1.jpg'), '/cache/1.jpg', 1_200_001);

  expect(await files.readBase64('/cache/1.jpg')).toBe(content.toString('base64'));
});

test('the top directory and metadata files of macOS are removed', async () => {
  const names = await listEntryNames([
    'Forêt/list.json',
    'Forêt/.DS_Store',
    'Forêt/pictures/été.jpg',
    '__MACOSX/Forêt/._list.json',
  ]);

  expect(names).toEqual(['list.json', 'pictures/été.jpg']);
});

test('the backslashes and metadata files of Windows are removed', async () => {
  const names = await listEntryNames([
    'Walk\\Walk\\pictures\\1.jpg',
    'Walk\\Walk\\pictures\\Thumbs.db',
    'Walk\\Walk\\list.json',
  ]);

  expect(names).toEqual(['pictures/1.jpg', 'list.json']);
});

test('an entry that declares a size over the limit is refused', async () => {
  const bytes = await createZip({ 'plants.csv': CSV_TEXT });

  await expect(readFirstEntry(bytes, 27)).rejects.toThrow(ArchiveTooLargeError);
});

test('inflation stops at the limit when the header understates the size', async () => {
  const bytes = await createZip({ 'a.csv': Buffer.alloc(20e6) }, { compression: 'DEFLATE' });
  const headerPosition = bytes.lastIndexOf(CENTRAL_HEADER_SIGNATURE);
  bytes.writeUInt32LE(10, headerPosition + 24);
  // Inflating as far as these bytes would report a damaged archive instead.
  bytes.fill(0xff, 10_000, headerPosition);

  await expect(readFirstEntry(bytes, 100_000)).rejects.toThrow(ArchiveTooLargeError);
});

test('an archive of 2 GiB is refused without being read', async () => {
  const largeFiles = { getFileStats: async () => ({ sizeBytes: 2 ** 31 }) };

  await expect(openZipReader(largeFiles, '/cache/a.zip')).rejects.toThrow(ArchiveTooLargeError);
});

test.each([
  ['encrypted', 8, 1, EncryptedArchiveError],
  ['compressed with bzip2', 10, 12, UnsupportedArchiveError],
  ['different from its CRC', 16, 0, DamagedArchiveError],
  ['different from its declared size', 24, 5, DamagedArchiveError],
])('an entry that is %s is refused', async (_title, fieldOffset, value, expectedError) => {
  const bytes = await createZip({ 'plants.csv': CSV_TEXT });
  bytes.writeUInt16LE(value, bytes.indexOf(CENTRAL_HEADER_SIGNATURE) + fieldOffset);
  const { entries, readEntry, extractEntry } = await openZip(bytes);

  await expect(readEntry(entries[0], 1000)).rejects.toThrow(expectedError);
  await expect(extractEntry(entries[0], '/cache/a.csv', 1000)).rejects.toThrow(expectedError);
});

test('an archive that is truncated at any length is damaged', async () => {
  const bytes = await createZip({ 'plants.csv': CSV_TEXT });

  for (let length = 0; length < bytes.length; length += 1) {
    await expect(openZip(bytes.subarray(0, length))).rejects.toThrow(DamagedArchiveError);
  }
});

test('inverting any byte gives the right content or an error with a message', async () => {
  const bytes = await createZip({ 'plants.csv': CSV_TEXT }, { compression: 'DEFLATE' });
  const outcomes = new Set();

  for (let index = 0; index < bytes.length; index += 1) {
    const changedBytes = Buffer.from(bytes);
    changedBytes[index] ^= 0xff;
    outcomes.add(
      await readFirstEntry(changedBytes).catch((error) => getErrorMessage(error)?.title)
    );
  }

  expect(outcomes).toEqual(
    new Set([
      CSV_TEXT,
      'This zip file is damaged',
      'This zip file has a password',
      'This file is too large',
      'Florula can’t open this kind of zip file',
    ])
  );
});

test.each([
  ['PK\x03\x04 and no more', true],
  ['PK,name\n1,Acer', false],
  ['', false],
])('hasZipSignature of %j is %s', async (text, expected) => {
  const path = files.writeLibraryFile('document', Buffer.from(text));

  expect(await hasZipSignature(files, path)).toBe(expected);
});
