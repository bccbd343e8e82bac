import type { ReactElement } from 'react';
import type { Coordinates } from '@/types/Models';

/** The centre of a north-up map. At `zoom`, the world is 256 × 2^zoom points wide. */
export interface MapCamera extends Coordinates {
  zoom: number;
}

export interface MapPin extends Coordinates {
  /** Must change whenever `content` does, because the map draws each pin once. */
  key: string;
  label: string;
  /** A view of fixed size, centred on the coordinates. */
  content: ReactElement;
  isOnTop?: boolean;
  onPress?(): void;
}

/** The map fills its parent. */
export interface MapViewProps {
  label: string;
  /** The map moves here each time that it receives another object. */
  targetCamera: MapCamera;
  pins: MapPin[];
  isInteractive: boolean;
  /** The heights that other views cover. The camera and the attribution stay between them. */
  topInset?: number;
  bottomInset?: number;
  /** Called when the map has come to rest. */
  onCameraChange?(camera: MapCamera): void;
  onPress?(coordinates: Coordinates): void;
  onTilesLoad(): void;
}
