import type { Timestamp } from '@/types/Models';
import type { ImageFile } from '@/types/services/ImageEditor';

export type CameraRefusal = { status: 'cancelled' | 'denied' | 'unavailable' };

export type CameraResult = { status: 'captured'; photo: ImageFile } | CameraRefusal;

export interface Camera {
  /** Opens the system camera. The photo is a temporary JPEG that the caller moves or deletes. */
  capturePhoto(): Promise<CameraResult>;
  /** The path of a photo written after `openedAt` whose result was lost with the process. */
  findUndeliveredPhoto(openedAt: Timestamp): Promise<string | null>;
}
