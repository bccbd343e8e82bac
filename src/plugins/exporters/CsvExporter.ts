import Papa from 'papaparse';
import type { MenuExporter } from '@/systems/export/Exporter';
import { createFileStem, formatDecimal } from '@/systems/export/ExportText';
import type { ExportedMarker, ExportedPlant } from '@/systems/export/ListExport';
import { escapeFormula, joinCommonNames } from '@/systems/import/FormulaEscaping';
import { writeTextFile } from '@/systems/storage/FileBytes';
import { mapInBatches } from '@/systems/tasks/Batches';

const BYTE_ORDER_MARK = '\uFEFF';
const RECORD_SEPARATOR = '\r\n';

type CellValue = string | number | null;
type Columns<Row> = Record<string, (row: Row) => CellValue>;

const PLANT_COLUMNS: Columns<ExportedPlant> = {
  scientific_name: ({ entry }) => entry.scientificName,
  common_name: ({ entry }) => joinCommonNames(entry.commonNames),
  family: ({ entry }) => entry.family,
  description: ({ entry }) => entry.description,
  notes: (plant) => plant.notes,
};

const MARKER_COLUMNS: Columns<ExportedMarker> = {
  title: (marker) => marker.title,
  kind: (marker) => marker.kind,
  scientific_name: (marker) => marker.scientificName,
  notes: (marker) => marker.notes,
  lat: (marker) => marker.lat,
  lon: (marker) => marker.lon,
  accuracy_m: (marker) => marker.accuracyM,
  elevation_m: (marker) => marker.elevationM,
  place: (marker) => marker.placeLabel,
  observed_at: ({ observedAt }) =>
    observedAt === null ? null : new Date(observedAt).toISOString(),
};

function formatCell(value: CellValue): string {
  return typeof value === 'number' ? formatDecimal(value) : escapeFormula(value ?? '');
}

function formatRecord(values: CellValue[]): string {
  // A spreadsheet may also split on semicolons and tabs, which would start an unescaped cell.
  const record = Papa.unparse([values.map(formatCell)], { quotes: (cell) => /[;\t]/.test(cell) });
  return record + RECORD_SEPARATOR;
}

async function formatTable<Row>(columns: Columns<Row>, rows: Row[]): Promise<string> {
  const cellReaders = Object.values(columns);
  const records = await mapInBatches(rows, (row) =>
    formatRecord(cellReaders.map((readCell) => readCell(row)))
  );
  return BYTE_ORDER_MARK + formatRecord(Object.keys(columns)) + records.join('');
}

export const csvExporter: MenuExporter = {
  label: 'Export CSV',
  description: 'Two files for a spreadsheet: one for plants and one for markers.',
  hasPlants: true,

  async exportList({ name, plants, markers }, { services: { files }, outputDirectory }) {
    const plantsPath = `${outputDirectory}/${createFileStem(name)} plants.csv`;
    const markersPath = `${outputDirectory}/${createFileStem(name)} markers.csv`;
    await writeTextFile(files, plantsPath, await formatTable(PLANT_COLUMNS, plants));
    await writeTextFile(files, markersPath, await formatTable(MARKER_COLUMNS, markers));
    return { output: { paths: [plantsPath, markersPath], mimeType: 'text/csv' } };
  },
};
