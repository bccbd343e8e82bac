// Globals that Hermes provides and React Native's types omit.

declare class TextEncoder {
  encode(text: string): Uint8Array<ArrayBuffer>;
}

declare function atob(base64: string): string;
declare function btoa(binaryText: string): string;
