import type { DraftMarker, ImportDraft } from '@/systems/import/ImportDraft';
import type { TableOptions } from '@/systems/import/table/TableDraft';
import type { ImportJob } from '@/types/Models';
import type { Services } from '@/types/Services';
import type { PickedFile } from '@/types/services/DocumentPicker';

/** An importer of a format without rows uses only `monitor`. */
export type ReadOptions = TableOptions;

/** A switch in Import Review that changes the draft's markers. It starts off. */
export interface MarkerOption {
  label: string;
  formatDetail(markerCount: number, isChecked: boolean): string;
  selectMarkers(markers: DraftMarker[], isChecked: boolean): DraftMarker[];
}

export interface Importer {
  kind: ImportJob['kind'];
  /**
   * Reads and validates `file`, which exists until the review closes. It stores nothing. The
   * review shows a rejection with the text from `getErrorMessage`.
   */
  readDraft(services: Services, file: PickedFile, options: ReadOptions): Promise<ImportDraft>;
  markerOption?: MarkerOption;
}
