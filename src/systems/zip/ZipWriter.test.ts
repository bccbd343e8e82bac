import { randomBytes } from 'node:crypto';
import JSZip from 'jszip';
import { createTestDevice } from 'test/helpers/testDevice';
import { writeFileBytes } from '@/systems/storage/FileBytes';
import { ArchiveTooLargeError } from '@/systems/zip/ZipErrors';
import { openZipReader } from '@/systems/zip/ZipReader';
import { createZipWriter } from '@/systems/zip/ZipWriter';

const ARCHIVE_PATH = '/cache/archive.zip';

async function writeArchive(addEntries) {
  const { files } = createTestDevice().services;
  const writer = await createZipWriter(files, ARCHIVE_PATH);
  await addEntries(writer, files);
  await writer.finishArchive();
  const bytes = files.readBytes(ARCHIVE_PATH);
  return { files, bytes, zip: await JSZip.loadAsync(bytes, { checkCRC32: true }) };
}

test('text is deflated under its UTF-8 name', async () => {
  const text = 'Érable à sucre\n'.repeat(20_000);

  const { zip, bytes } = await writeArchive((writer) => writer.addText('flore/été.csv', text));

  expect(await zip.file('flore/été.csv').async('string')).toBe(text);
  expect(bytes.length).toBeLessThan(5000);
});

test.each([0, 1, 512 * 1024, 1_300_001])('%i bytes are stored unchanged', async (sizeBytes) => {
  const content = randomBytes(sizeBytes);

  const { zip } = await writeArchive(async (writer, files) => {
    await writeFileBytes(files, '/cache/source.jpg', new Uint8Array(content));
    await writer.addFile('file.jpg', '/cache/source.jpg');
    await writer.addBytes('bytes.jpg', new Uint8Array(content));
  });

  expect(await zip.file('file.jpg').async('base64')).toBe(content.toString('base64'));
  expect(await zip.file('bytes.jpg').async('base64')).toBe(content.toString('base64'));
});

test('entries carry no real timestamp', async () => {
  const { zip } = await writeArchive((writer) => writer.addText('list.json', '{}'));

  expect(zip.file('list.json').date.toISOString()).toBe('1980-01-01T00:00:00.000Z');
});

test.each(['', 'Acer', randomBytes(400_000).toString('hex')])(
  'the reader returns written text %#',
  async (text) => {
    const { files } = await writeArchive((writer) => writer.addText('list.json', text));

    const reader = await openZipReader(files, ARCHIVE_PATH);
    const bytes = await reader.readEntry(reader.findEntry('list.json'), text.length);

    expect(Buffer.from(bytes).toString()).toBe(text);
  }
);

test('the 65,535th entry is refused', async () => {
  const discardingFiles = { writeBase64: async () => null, appendBase64: async () => null };
  const writer = await createZipWriter(discardingFiles, ARCHIVE_PATH);
  for (let index = 0; index < 65_534; index += 1) {
    await writer.addBytes(`${index}.jpg`, new Uint8Array());
  }

  await expect(writer.addBytes('last.jpg', new Uint8Array())).rejects.toThrow(ArchiveTooLargeError);
});
