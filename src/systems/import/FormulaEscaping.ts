// The CSV cell encodings that export writes and import reverses.

/** Matches after any apostrophes, so that text which already looks escaped is escaped again. */
const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠\t\r\n]/;

/** Prefixes an apostrophe to text that a spreadsheet would run as a formula. Not for numbers. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** The exact inverse of `escapeFormula`. Any other apostrophe, as in a cultivar name, stays. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/**
 * Builds the common_name cell, which then goes through `escapeFormula` like any other. Semicolons
 * separate names, so a semicolon or backslash inside a name gets a backslash before it.
 */
export function joinCommonNames(commonNames: string[]): string {
  return commonNames.map((name) => name.replace(/[\\;]/g, '\\$&')).join('; ');
}

/** The inverse of `joinCommonNames`. Blank names are dropped. */
export function splitCommonNames(cell: string): string[] {
  const escapedNames = cell.match(/(?:\\[\\;]|[^;])+/g) ?? [];
  return escapedNames.map((name) => name.replace(/\\([\\;])/g, '$1').trim()).filter(Boolean);
}
