// The part of react-zlib-js, a port of Node's zlib, that the app uses. The package has no types.

declare module 'react-zlib-js' {
  import type { Buffer } from 'buffer/';

  export interface ZlibStream {
    on(event: 'data', listener: (chunk: Uint8Array) => void): void;
    on(event: 'error', listener: (error: Error) => void): void;
    on(event: 'end', listener: () => void): void;
    write(chunk: Buffer, onProcessed: () => void): void;
    end(): void;
  }

  export function createDeflateRaw(options: { level: number }): ZlibStream;
  export function createInflateRaw(): ZlibStream;
}
