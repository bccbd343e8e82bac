// Constants of PKWARE's APPNOTE.TXT, section 4.3. All fields are little-endian.

export interface RecordType {
  signature: number;
  /** The size of the fixed fields, including the signature. */
  sizeBytes: number;
}

export const LOCAL_HEADER: RecordType = { signature: 0x04034b50, sizeBytes: 30 };
export const CENTRAL_HEADER: RecordType = { signature: 0x02014b50, sizeBytes: 46 };
export const END_RECORD: RecordType = { signature: 0x06054b50, sizeBytes: 22 };
export const ZIP64_END_RECORD: RecordType = { signature: 0x06064b50, sizeBytes: 56 };
export const ZIP64_END_LOCATOR: RecordType = { signature: 0x07064b50, sizeBytes: 20 };

export const STORED_METHOD = 0;
export const DEFLATED_METHOD = 8;

/** A file in an archive, as the central directory describes it. */
export interface ZipEntry {
  /** A relative path with `/` separators. It is untrusted: never use it as a file path. */
  name: string;
  /** The uncompressed size. Reading fails when the data has any other size. */
  sizeBytes: number;
  compressedSizeBytes: number;
  compressionMethod: number;
  /** Signed, as the crc-32 package returns it. */
  crc32: number;
  isEncrypted: boolean;
  localHeaderPosition: number;
}
