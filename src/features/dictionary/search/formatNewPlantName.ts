import { sanitizeName } from '@/systems/dictionary/DictionaryEntrySchema';
import { splitSearchWords } from '@/systems/dictionary/SearchWords';
import { capitalizeFirstLetter } from '@/utils/formatText';

/** Turns `searchText` into a scientific name. Returns undefined when it has no letter or digit. */
export function formatNewPlantName(searchText: string): string | undefined {
  const hasWords = splitSearchWords(searchText).length > 0;
  return hasWords ? capitalizeFirstLetter(sanitizeName(searchText)) : undefined;
}
