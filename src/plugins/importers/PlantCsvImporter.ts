import type { Importer } from '@/plugins/importers/Importer';
import type { CellReader } from '@/systems/import/table/CellReader';
import { readTypedLocation } from '@/systems/import/table/CoordinateCells';
import type { RowDetails } from '@/systems/import/table/DraftBuilder';
import { readScientificName } from '@/systems/import/table/NameCells';
import {
  parseCommonNames,
  parseFamily,
  parseLongText,
  parseScientificName,
} from '@/systems/import/table/RowValidation';
import { readTableDraft } from '@/systems/import/table/TableDraft';
import type { RowFormat } from '@/systems/import/table/TableRecords';
import { formatCount } from '@/utils/formatText';

/** The notes of a located row may describe the spot, so only its private marker carries them. */
function readDetails(cells: CellReader): RowDetails {
  const location = readTypedLocation(cells);
  const notes = parseLongText(cells.getText('notes'));
  return {
    commonNames: parseCommonNames(cells.getText('commonName')),
    family: parseFamily(cells.getText('family')),
    description: parseLongText(cells.getText('description')),
    plantNotes: location ? null : notes,
    sighting: location && {
      ...location,
      notes,
      visibility: 'private',
      accuracyM: null,
      elevationM: null,
      observedAt: null,
    },
  };
}

const ROW_FORMAT: RowFormat = {
  readName: (cells) => parseScientificName(readScientificName(cells)),
  readDetails,
};

/** A table that the user made. Names stay as typed. */
export const plantCsvImporter: Importer = {
  kind: 'csv',
  readDraft: (services, file, options) => readTableDraft(services.files, file, ROW_FORMAT, options),
  markerOption: {
    label: 'Make markers Public',
    formatDetail: (markerCount, isChecked) =>
      isChecked
        ? `${formatCount(markerCount, 'marker')} will be included when you share, export or print`
        : `${formatCount(markerCount, 'marker')} will stay Private, out of sharing, exports and printing`,
    selectMarkers: (markers, isChecked) =>
      isChecked ? markers.map((marker) => ({ ...marker, visibility: 'public' })) : markers,
  },
};
