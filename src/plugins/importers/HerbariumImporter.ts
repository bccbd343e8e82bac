import type { Importer } from '@/plugins/importers/Importer';
import { InvalidRowError } from '@/systems/import/ImportErrors';
import { normalizeScientificName } from '@/systems/import/ScientificNames';
import type { CellReader } from '@/systems/import/table/CellReader';
import { parseDecimal, parseRecordLocation } from '@/systems/import/table/CoordinateCells';
import { parseRecordDate } from '@/systems/import/table/DateCells';
import type { Sighting } from '@/systems/import/table/DraftBuilder';
import { readNameWithCorrectedCase } from '@/systems/import/table/NameCells';
import {
  parseCommonNames,
  parseFamily,
  parseLongText,
  parseScientificName,
} from '@/systems/import/table/RowValidation';
import { readTableDraft } from '@/systems/import/table/TableDraft';
import type { RowFormat } from '@/systems/import/table/TableRecords';
import { capitalizeFirstLetter, formatCount } from '@/utils/formatText';
import { memoizeByKey } from '@/utils/memoizeByKey';

/** iDigBio's processed table has one cell for both: {"lat": 35.99, "lon": -83.93}. */
const GEO_POINT_PATTERNS = { lat: /"lat": *([^,}]*)/, lon: /"lon": *([^,}]*)/ };

function getCoordinateText(cells: CellReader, axis: 'lat' | 'lon'): string {
  if (cells.hasColumn(axis)) {
    return cells.getText(axis);
  }
  return GEO_POINT_PATTERNS[axis].exec(cells.getText('geoPoint'))?.[1] ?? '';
}

function readSighting(cells: CellReader): Sighting | null {
  const location = parseRecordLocation(
    getCoordinateText(cells, 'lat'),
    getCoordinateText(cells, 'lon')
  );
  if (!location) {
    return null;
  }
  const accuracyM = parseDecimal(cells.getText('accuracyM'));
  return {
    lat: location.lat,
    lon: location.lon,
    notes: null,
    visibility: 'public',
    accuracyM: accuracyM !== null && accuracyM > 0 ? accuracyM : null,
    elevationM: parseDecimal(cells.getText('elevationM')),
    observedAt: parseRecordDate({
      date: cells.getText('date'),
      year: cells.getText('year'),
      month: cells.getText('month'),
      day: cells.getText('day'),
    }),
  };
}

/** A download repeats each taxon many times, so its text is validated once for each file. */
export function createHerbariumRowFormat(): RowFormat {
  const getName = memoizeByKey((name: string) =>
    parseScientificName(normalizeScientificName(name))
  );
  const getFamily = memoizeByKey((family: string) =>
    parseFamily(capitalizeFirstLetter(family.toLowerCase()))
  );
  const getCommonNames = memoizeByKey(parseCommonNames);
  return {
    missingValue: 'NA',
    readName: (cells) => getName(readNameWithCorrectedCase(cells)),
    readDetails(cells) {
      if (cells.getText('synonymSymbol') !== '') {
        throw new InvalidRowError('This name is a synonym of another plant in the file.');
      }
      return {
        commonNames: getCommonNames(cells.getText('commonName')),
        family: getFamily(cells.getText('family')),
        // iNaturalist's description is about one observation, not about the taxon.
        description: null,
        plantNotes: parseLongText(cells.getText('notes')),
        sighting: readSighting(cells),
      };
    },
  };
}

/** A download from a herbarium or observation portal. Names lose their authors. */
export const herbariumImporter: Importer = {
  kind: 'herbarium',
  readDraft: (services, file, options) =>
    readTableDraft(services.files, file, createHerbariumRowFormat(), options),
  markerOption: {
    label: 'Add locations as markers',
    formatDetail: (markerCount) =>
      `${formatCount(markerCount, 'row has', 'rows have')} coordinates`,
    selectMarkers: (markers, isChecked) => (isChecked ? markers : []),
  },
};
