/** Rows are blocks, because WebKit ignores page-break rules on table rows and flex containers. */
export const PRINT_STYLES = `
@page { margin: 16mm; }
@media screen { body { max-width: 180mm; margin: 16mm auto; padding: 0 6mm; } }
html { color: #121513; background: #fff; overflow-wrap: anywhere; word-wrap: break-word; }
body { font: 10pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
h1, h2, p { margin: 0; }
h1 { font-size: 22pt; line-height: 1.15; font-weight: 600; }
h2 {
  padding: 16pt 0 4pt; border-bottom: 1.2pt solid #17733f; color: #17733f;
  font-size: 12pt; font-weight: 600; page-break-after: avoid;
}
header p { margin-top: 4pt; }
.place { font-size: 13pt; }
.muted { color: #59625b; }
.notes { white-space: pre-wrap; }
.row { page-break-inside: avoid; padding: 5pt 0; border-bottom: 0.5pt solid #c8cec8; }
.cells { display: flex; align-items: flex-start; }
.main { flex: 1; min-width: 0; }
.main b { font-size: 11pt; font-weight: 600; }
.main .notes { margin-top: 2pt; font-size: 9pt; }
.aside { flex: none; max-width: 35%; margin-left: 10pt; font-size: 9pt; text-align: right; }
.checkbox {
  flex: none; width: 10pt; height: 10pt; margin: 1.5pt 9pt 0 0; border: 0.9pt solid #121513;
  border-radius: 2pt; font-size: 9pt; line-height: 10pt; text-align: center;
}
.thumbnail {
  flex: none; width: 42pt; height: 42pt; margin-left: 10pt; border-radius: 4pt; object-fit: cover;
}
`;
