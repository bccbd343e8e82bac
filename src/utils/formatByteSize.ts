/** Formats a size in decimal units, as the phones' own storage screens do: "184 MB". */
export function formatByteSize(sizeBytes: number): string {
  if (sizeBytes >= 999.5e6) {
    return `${(sizeBytes / 1e9).toFixed(1)} GB`;
  }
  if (sizeBytes >= 999.5e3) {
    return `${(sizeBytes / 1e6).toFixed(sizeBytes < 9.95e6 ? 1 : 0)} MB`;
  }
  return `${Math.ceil(sizeBytes / 1e3)} KB`;
}
