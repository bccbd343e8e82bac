import { collapseWhitespace } from '@/utils/formatText';

/** Everything that XML 1.0 forbids, even escaped: most control characters and lone surrogates. */
const NON_XML_CHARACTER_PATTERN = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;
const MARKUP_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};

/** At four UTF-8 bytes each, this leaves room for a suffix within the usual 255 bytes. */
const MAX_FILE_STEM_LENGTH = 56;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** Eight decimal places of a degree resolve about one millimetre. */
const DECIMAL_PLACE_COUNT = 8;

/** Makes `text` safe as XML or HTML content, or as a double-quoted attribute value. */
export function escapeMarkup(text: string): string {
  return text
    .replace(NON_XML_CHARACTER_PATTERN, '')
    .replace(/[&<>"]/g, (character) => MARKUP_ENTITIES[character] ?? character);
}

/** Formats a number without trailing zeros or an exponent, which xsd:decimal forbids. */
export function formatDecimal(value: number): string {
  if (Number.isInteger(value)) {
    return BigInt(value).toString();
  }
  return value.toFixed(DECIMAL_PLACE_COUNT).replace(/\.?0+$/, '');
}

/** Derives a file name without extension that phones and computers all accept. */
export function createFileStem(listName: string): string {
  const safeName = collapseWhitespace(listName.replace(/[^\p{L}\p{M}\p{N}(),_'’-]/gu, ' '));
  const stem = [...safeName].slice(0, MAX_FILE_STEM_LENGTH).join('').trim();
  return stem === '' || WINDOWS_DEVICE_NAME_PATTERN.test(stem) ? 'Plant list' : stem;
}
