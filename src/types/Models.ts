/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** WGS 84 degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

export interface PlantList {
  id: string;
  name: string;
  description: string | null;
  place: string | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  /** The cover that the user chose. While null, the latest picture is shown. */
  coverPictureId: string | null;
  countsTowardQuota: boolean;
  isUnassigned: boolean;
}

export type EntrySource = 'user' | 'csv' | 'herbarium' | 'shared';

export interface DictionaryEntry {
  id: string;
  scientificName: string;
  /** scientificName folded for case, Unicode form and spacing. Unique. */
  normalizedName: string;
  commonNames: string[];
  family: string | null;
  description: string | null;
  habitat: string | null;
  /** Month numbers in [1, 12], ascending. */
  bloomMonths: number[];
  source: EntrySource;
  updatedAt: Timestamp;
}

export interface ListPlant {
  id: string;
  listId: string;
  entryId: string;
  notes: string | null;
  addedAt: Timestamp;
  /** Set once the plant has been seen. */
  firstObservedAt: Timestamp | null;
}

export interface Picture {
  id: string;
  listId: string;
  entryId: string | null;
  /** Relative to the document directory, which moves when iOS updates the app. */
  filePath: string;
  /** Pixels, after the EXIF orientation is applied. */
  width: number;
  height: number;
  takenAt: Timestamp;
  /** The UTC offset where the picture was taken. */
  utcOffsetMinutes: number;
  lat: number | null;
  lon: number | null;
  accuracyM: number | null;
  origin: 'camera' | 'imported';
  caption: string | null;
}

export type MarkerKind = 'sighting' | 'trailhead' | 'parking' | 'waypoint' | 'other';

export type MarkerVisibility = 'public' | 'private';

export interface Marker extends Coordinates {
  id: string;
  listId: string;
  kind: MarkerKind;
  entryId: string | null;
  pictureId: string | null;
  title: string;
  notes: string | null;
  accuracyM: number | null;
  elevationM: number | null;
  placeLabel: string | null;
  isGeocodePending: boolean;
  visibility: MarkerVisibility;
  /** Null for an imported record without a complete date. */
  observedAt: Timestamp | null;
}

export interface Entitlement {
  unlocked: boolean;
  productId: string | null;
  verifiedAt: Timestamp | null;
}

export interface ImportRowError {
  /** The row number that a spreadsheet shows. */
  row: number;
  message: string;
}

export interface ImportJob {
  id: string;
  kind: 'csv' | 'herbarium' | 'shared';
  fileName: string;
  rowsOk: number;
  rowsFailed: number;
  errors: ImportRowError[];
  status: 'parsed' | 'committed' | 'cancelled';
}

/** Plants and pictures both sort by scientific name, or by date with the newest first. */
export type SortOrder = 'name' | 'date';

/** Selects pictures. An omitted field does not filter; `entryId: null` selects unlabelled ones. */
export interface PictureFilter {
  listId?: string;
  entryId?: string | null;
}
