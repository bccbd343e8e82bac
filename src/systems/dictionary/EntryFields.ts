import type { DictionaryEntryFields } from '@/systems/dictionary/DictionaryEntrySchema';
import { foldName } from '@/systems/dictionary/EntryRows';

/** Keeps the first spelling of each common name, and sorts the distinct `bloomMonths`. */
export function deduplicateEntryFields<Fields extends DictionaryEntryFields>(
  fields: Fields
): Fields {
  // Most imported entries take this path, which saves folding their one common name.
  if (fields.commonNames.length <= 1 && fields.bloomMonths.length <= 1) {
    return fields;
  }
  return {
    ...fields,
    commonNames: deduplicateNames(fields.commonNames),
    bloomMonths: [...new Set(fields.bloomMonths)].sort((left, right) => left - right),
  };
}

function deduplicateNames(names: string[]): string[] {
  const namesByKey = new Map<string, string>();
  for (const name of names) {
    const key = foldName(name);
    namesByKey.set(key, namesByKey.get(key) ?? name);
  }
  return [...namesByKey.values()];
}
