import { format } from 'date-fns/format';
import { PRINT_STYLES } from '@/plugins/exporters/PrintStyles';
import { escapeMarkup } from '@/systems/export/ExportText';
import type { ExportedMarker, ExportedPlant, ListExport } from '@/systems/export/ListExport';
import { mapInBatches } from '@/systems/tasks/Batches';
import { formatCoordinates } from '@/utils/formatLocation';
import { capitalizeFirstLetter, formatCount, joinDetails } from '@/utils/formatText';

function renderParagraph(className: string, text: string | null): string {
  return text ? `<p class="${className}">${escapeMarkup(text)}</p>` : '';
}

function renderRow(...cells: string[]): string {
  return `<div class="row"><div class="cells">${cells.join('')}</div></div>\n`;
}

function renderPlant({ entry, notes, isSeen }: ExportedPlant, thumbnailUri?: string): string {
  const lines = [
    `<p><b><i>${escapeMarkup(entry.scientificName)}</i></b></p>`,
    renderParagraph('muted', joinDetails(entry.commonNames.join(', '), entry.family)),
    renderParagraph('notes', notes),
  ];
  return renderRow(
    `<div class="checkbox">${isSeen ? '✓' : ''}</div>`,
    `<div class="main">${lines.join('')}</div>`,
    thumbnailUri ? `<img class="thumbnail" alt="" src="${thumbnailUri}">` : ''
  );
}

function renderMarker(marker: ExportedMarker): string {
  const { scientificName, observedAt } = marker;
  const details = joinDetails(
    capitalizeFirstLetter(marker.kind),
    scientificName && `<i>${escapeMarkup(scientificName)}</i>`,
    observedAt !== null && format(observedAt, 'MMMM d, yyyy')
  );
  const lines = [
    `<p><b>${escapeMarkup(marker.title)}</b></p>`,
    `<p class="muted">${details}</p>`,
    renderParagraph('notes', marker.notes),
  ];
  return renderRow(
    `<div class="main">${lines.join('')}</div>`,
    `<div class="aside">${formatCoordinates(marker)}${renderParagraph('muted', marker.placeLabel)}</div>`
  );
}

function renderSection(noun: string, rows: string[]): string {
  return rows.length > 0 ? `<h2>${formatCount(rows.length, noun)}</h2>\n${rows.join('')}` : '';
}

/** Renders a self-contained page. `thumbnailUris` holds data URIs by scientific name. */
export async function renderPrintPage(
  listExport: ListExport,
  thumbnailUris: Map<string, string>
): Promise<string> {
  const plantRows = await mapInBatches(listExport.plants, (plant) =>
    renderPlant(plant, thumbnailUris.get(plant.entry.scientificName))
  );
  const markerRows = await mapInBatches(listExport.markers, renderMarker);
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>${escapeMarkup(listExport.name)}</title>
<style>${PRINT_STYLES}</style>
</head>
<body>
<header>
<h1>${escapeMarkup(listExport.name)}</h1>
${renderParagraph('place', listExport.place)}
${renderParagraph('notes muted', listExport.description)}
</header>
${renderSection('plant', plantRows)}
${renderSection('marker', markerRows)}
</body>
</html>
`;
}
