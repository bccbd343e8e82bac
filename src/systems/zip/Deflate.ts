// react-zlib-js rejects Node's own Buffer. The trailing slash selects the npm package there too.
import { Buffer } from 'buffer/';
import { createDeflateRaw, createInflateRaw, type ZlibStream } from 'react-zlib-js';
import { ArchiveTooLargeError, DamagedArchiveError } from '@/systems/zip/ZipErrors';
import { concatenateBytes } from '@/utils/concatenateBytes';

/**
 * A write cannot be interrupted and expands at most 1,032 times, so inflation stops within 4 MB
 * of its limit.
 */
const SLICE_SIZE_BYTES = 4 * 1024;
const SLICES_PER_TASK = 32;
/** On JSON, the default level is several times slower without a JIT and saves little more. */
const COMPRESSION_LEVEL = 1;

function transformBytes(
  stream: ZlibStream,
  input: Uint8Array<ArrayBuffer>,
  maxOutputBytes: number
) {
  return new Promise<Uint8Array>((resolve, reject) => {
    const outputChunks: Uint8Array[] = [];
    let outputSizeBytes = 0;

    function writeSlice(sliceIndex: number) {
      const offset = sliceIndex * SLICE_SIZE_BYTES;
      if (outputSizeBytes > maxOutputBytes) {
        reject(new ArchiveTooLargeError('The inflated size', maxOutputBytes));
      } else if (offset >= input.length) {
        stream.end();
      } else {
        const length = Math.min(SLICE_SIZE_BYTES, input.length - offset);
        const slice = Buffer.from(input.buffer, input.byteOffset + offset, length);
        stream.write(slice, () => scheduleSlice(sliceIndex + 1));
      }
    }

    // A timer lets touches and renders run, but costs a frame on a phone.
    function scheduleSlice(sliceIndex: number) {
      if (sliceIndex % SLICES_PER_TASK === 0) {
        setTimeout(() => writeSlice(sliceIndex), 0);
      } else {
        writeSlice(sliceIndex);
      }
    }

    stream.on('data', (chunk) => {
      outputChunks.push(chunk);
      outputSizeBytes += chunk.length;
    });
    stream.on('error', ({ message }) => reject(new DamagedArchiveError(`zlib: ${message}`)));
    stream.on('end', () => resolve(concatenateBytes(outputChunks)));
    writeSlice(0);
  });
}

/** Compresses `bytes` to a raw deflate stream. */
export function deflateBytes(bytes: Uint8Array<ArrayBuffer>): Promise<Uint8Array> {
  const stream = createDeflateRaw({ level: COMPRESSION_LEVEL });
  return transformBytes(stream, bytes, Number.POSITIVE_INFINITY);
}

/** Decompresses a raw deflate stream, and stops as soon as the output exceeds `maxSizeBytes`. */
export function inflateBytes(
  bytes: Uint8Array<ArrayBuffer>,
  maxSizeBytes: number
): Promise<Uint8Array> {
  return transformBytes(createInflateRaw(), bytes, maxSizeBytes);
}
