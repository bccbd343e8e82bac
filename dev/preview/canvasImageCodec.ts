import type { ImageCodec } from '../fakes/FakeHost';
import { createBlob } from './browserFiles';

export const canvasImageCodec: ImageCodec = {
  async getImageSize(bytes) {
    const { width, height } = await createImageBitmap(createBlob(bytes));
    return { width, height };
  },

  async encodeJpeg(bytes, { width, height }, quality) {
    const bitmap = await createImageBitmap(createBlob(bytes));
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return new Uint8Array(await blob.arrayBuffer());
  },
};
