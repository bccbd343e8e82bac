/** The bytes do not have the structure that their image format requires. */
export class MalformedImageError extends Error {}

/** The bytes end inside a structure. They may be only the start of a well-formed file. */
export class TruncatedImageError extends MalformedImageError {
  constructor(byteCount: number) {
    super(`Image data ends inside a structure, at byteCount = ${byteCount}`);
  }
}
