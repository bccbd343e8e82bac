import type { DictionaryEntryFields } from '@/systems/dictionary/DictionaryEntrySchema';
import type { ImportRowError, Marker, Picture, PlantList } from '@/types/Models';

export interface DraftPlant {
  /** An index into `ImportDraft.entries`. */
  entryIndex: number;
  notes: string | null;
}

/** A marker without a `placeLabel` is geocoded after the commit. */
export interface DraftMarker
  extends Omit<Marker, 'id' | 'listId' | 'entryId' | 'pictureId' | 'isGeocodePending'> {
  entryIndex: number | null;
  /** An index into `ImportDraft.pictures`. */
  pictureIndex: number | null;
}

export interface DraftPicture extends Omit<Picture, 'id' | 'listId' | 'entryId' | 'filePath'> {
  entryIndex: number | null;
  isCover: boolean;
  /** Writes the JPEG to the absolute `path`, which does not exist yet. */
  writeFile(path: string): Promise<void>;
}

export interface DraftError extends ImportRowError {
  scientificName?: string;
}

/** The validated contents of a file, before anything is stored. Records have no ids yet. */
export interface ImportDraft {
  list: Pick<PlantList, 'name' | 'description' | 'place'>;
  /** Distinct by `foldName`. An entry that only markers or pictures use has no `plants` item. */
  entries: DictionaryEntryFields[];
  /** At most one for each entry. */
  plants: DraftPlant[];
  markers: DraftMarker[];
  pictures: DraftPicture[];
  /** The number of valid rows, or of records for a format without rows. */
  rowsOk: number;
  /** One for each skipped row. */
  errors: DraftError[];
}
