import type { ZipEntry } from '@/systems/zip/ZipFormat';

/** Directories, and the metadata files that macOS and Windows add. */
const IGNORED_NAME_PATTERN = /(^|\/)(__MACOSX\/.*|\._[^/]*|\.DS_Store|Thumbs\.db|desktop\.ini|)$/i;

/** The longest directory path that contains all of `names`, with its trailing slash. */
function getCommonDirectory(names: string[]): string {
  const commonSegments = names[0]?.split('/').slice(0, -1) ?? [];
  for (const name of names) {
    const segments = name.split('/').slice(0, -1);
    const mismatchIndex = commonSegments.findIndex((segment, index) => segment !== segments[index]);
    if (mismatchIndex !== -1) {
      commonSegments.splice(mismatchIndex);
    }
  }
  return commonSegments.map((segment) => `${segment}/`).join('');
}

/**
 * Reverses the effects of unpacking an archive and zipping it again on a computer: backslashes,
 * metadata files and an enclosing directory.
 */
export function normalizeEntries(entries: ZipEntry[]): ZipEntry[] {
  const fileEntries = entries
    .map((entry) => ({ ...entry, name: entry.name.replace(/\\/g, '/') }))
    .filter(({ name }) => !IGNORED_NAME_PATTERN.test(name));
  const commonDirectory = getCommonDirectory(fileEntries.map(({ name }) => name));
  return fileEntries.map((entry) => ({ ...entry, name: entry.name.slice(commonDirectory.length) }));
}
