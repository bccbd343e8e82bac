// A global that Hermes provides and React Native's types omit.

declare class TextEncoder {
  encode(text: string): Uint8Array<ArrayBuffer>;
}
