import { Buffer } from 'buffer';
import { TruncatedImageError } from '@/systems/images/ImageErrors';

/** Returns a view of `length` bytes. Throws `TruncatedImageError` when fewer remain. */
export function readBytes(bytes: Uint8Array, position: number, length: number): Uint8Array {
  if (position + length > bytes.length) {
    throw new TruncatedImageError(bytes.length);
  }
  return bytes.subarray(position, position + length);
}

/** Reads a big-endian unsigned integer of `length` bytes. A `length` of 0 gives 0. */
export function readUnsigned(bytes: Uint8Array, position: number, length: number): number {
  return readBytes(bytes, position, length).reduce((value, byte) => value * 256 + byte, 0);
}

/** True when the bytes at `position` are the Latin-1 encoding of `signature`. */
export function hasSignature(bytes: Uint8Array, position: number, signature: string): boolean {
  return (
    String.fromCharCode(...bytes.subarray(position, position + signature.length)) === signature
  );
}

/** Encodes `value` as a big-endian unsigned integer of `length` bytes. */
export function encodeUnsigned(value: number, length: number): Uint8Array {
  const bytes = Buffer.alloc(length);
  bytes.writeUIntBE(value, 0, length);
  return bytes;
}
