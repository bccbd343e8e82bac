// Adds what the phone's runtime has and hermes-engine-cli lacks. Nothing else belongs here.
const { Buffer } = require('buffer/');

class TextEncoder {
  encode(text) {
    return new Uint8Array(Buffer.from(text));
  }
}

class NumberFormat {
  format(value) {
    return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
  }
}

function getItemAt(index) {
  return this[index < 0 ? this.length + index : index];
}

Object.assign(globalThis, {
  atob: (base64) => Buffer.from(base64, 'base64').toString('latin1'),
  btoa: (binaryText) => Buffer.from(binaryText, 'latin1').toString('base64'),
  performance: { now: Date.now },
  queueMicrotask: (callback) => Promise.resolve().then(callback),
  Intl: { NumberFormat },
  TextEncoder,
});

for (const { prototype } of [Array, String, Object.getPrototypeOf(Uint8Array)]) {
  Object.defineProperty(prototype, 'at', { value: getItemAt });
}
