/** The file is not a zip, is truncated, lacks an entry or fails a checksum. */
export class DamagedArchiveError extends Error {}

export class ArchiveTooLargeError extends Error {
  constructor(quantity: string, limit: number) {
    super(`${quantity} must be at most ${limit}`);
  }
}

export class EncryptedArchiveError extends Error {
  constructor(entryName: string) {
    super(`Entry ${entryName} is encrypted`);
  }
}

/** The archive spans several files, or uses a compression method other than deflate. */
export class UnsupportedArchiveError extends Error {}

/** Throws `ArchiveTooLargeError` when `value` exceeds `limit`. */
export function assertWithinLimit(quantity: string, value: number, limit: number): void {
  if (value > limit) {
    throw new ArchiveTooLargeError(`${quantity} (${value})`, limit);
  }
}
