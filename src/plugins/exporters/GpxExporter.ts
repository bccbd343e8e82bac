import type { MenuExporter } from '@/systems/export/Exporter';
import { createFileStem, escapeMarkup, formatDecimal } from '@/systems/export/ExportText';
import type { ExportedMarker, ListExport } from '@/systems/export/ListExport';
import { writeTextFile } from '@/systems/storage/FileBytes';
import { mapInBatches } from '@/systems/tasks/Batches';

/** The schema's longitudes are in [-180, 180). */
function formatLongitude(lon: number): string {
  const text = formatDecimal(lon);
  return text === '180' ? '-180' : text;
}

function formatWaypoint(marker: ExportedMarker): string {
  const { elevationM, observedAt } = marker;
  // The schema fixes this order.
  const childTexts = {
    ele: elevationM === null ? '' : formatDecimal(elevationM),
    time: observedAt === null ? '' : new Date(observedAt).toISOString(),
    name: marker.title,
    desc: [marker.scientificName, marker.notes].filter(Boolean).join('\n'),
    type: marker.kind,
  };
  return [
    `  <wpt lat="${formatDecimal(marker.lat)}" lon="${formatLongitude(marker.lon)}">`,
    ...Object.entries(childTexts)
      .filter(([, text]) => text !== '')
      .map(([tagName, text]) => `    <${tagName}>${escapeMarkup(text)}</${tagName}>`),
    '  </wpt>',
  ].join('\n');
}

async function formatGpx({ name, markers }: ListExport): Promise<string> {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Florula" xmlns="http://www.topografix.com/GPX/1/1">',
    `  <metadata><name>${escapeMarkup(name)}</name></metadata>`,
    ...(await mapInBatches(markers, formatWaypoint)),
    '</gpx>\n',
  ].join('\n');
}

export const gpxExporter: MenuExporter = {
  label: 'Export GPX',
  description: 'Waypoints for a GPS unit or a maps app.',
  hasPlants: false,

  async exportList(listExport, { services, outputDirectory }) {
    const path = `${outputDirectory}/${createFileStem(listExport.name)}.gpx`;
    await writeTextFile(services.files, path, await formatGpx(listExport));
    return { output: { paths: [path], mimeType: 'application/gpx+xml' } };
  },
};
