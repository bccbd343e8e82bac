import type { DictionaryEntryFields } from '@/systems/dictionary/DictionaryEntrySchema';
import type { Coordinates, Marker, Picture, PlantList } from '@/types/Models';

export interface ExportedPlant {
  entry: DictionaryEntryFields;
  notes: string | null;
  /** Without `firstObservedAt`, which may be the time of a private sighting. */
  isSeen: boolean;
}

export interface ExportedMarker
  extends Coordinates,
    Pick<
      Marker,
      'kind' | 'title' | 'notes' | 'accuracyM' | 'elevationM' | 'placeLabel' | 'observedAt'
    > {
  scientificName: string | null;
  /** Null when the marker would give a sensitive picture a location. */
  pictureFilePath: string | null;
}

export interface ExportedPicture
  extends Pick<Picture, 'filePath' | 'width' | 'height' | 'caption'> {
  scientificName: string | null;
  /** The ISO day (YYYY-MM-DD) where the picture was taken. */
  takenDay: string;
  /** Null for a sensitive picture, whose location could be interpolated from its time. */
  time: Pick<Picture, 'takenAt' | 'utcOffsetMinutes'> | null;
  /** Null for a sensitive picture, and unless the user asked for locations. */
  location: (Coordinates & Pick<Picture, 'accuracyM'>) | null;
}

/** All that an exporter may know about a list. It has no record ids and no private data. */
export interface ListExport extends Pick<PlantList, 'name' | 'place' | 'description'> {
  coverFilePath: string | null;
  /** Sorted by name. Markers and pictures refer to them by `scientificName`. */
  entries: DictionaryEntryFields[];
  /** Sorted by name. An entry that only a marker or a picture uses has none. */
  plants: ExportedPlant[];
  markers: ExportedMarker[];
  /** Oldest day first. */
  pictures: ExportedPicture[];
}

/** How much of the list's pictures a `ListExport` holds. */
export type PictureScope = 'none' | 'withoutLocations' | 'withLocations';
