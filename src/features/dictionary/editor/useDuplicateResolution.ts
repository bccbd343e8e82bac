import { useConfirmation } from '@/components/overlays/useConfirmation';
import { useRuntime } from '@/hooks/useRuntime';
import type { DictionaryEntryFields } from '@/systems/dictionary/DictionaryEntrySchema';
import { MergedTextTooLongError, mergeDuplicateEntry } from '@/systems/dictionary/DuplicateMerge';
import type { DictionaryEntry } from '@/types/Models';

const TEXT_TOO_LONG_BANNER = {
  tone: 'danger',
  title: 'Too much text to merge',
  detail: 'Nothing was changed. Shorten the description, habitat or list notes and try again.',
} as const;

const RENAME_TEXT = {
  title: 'Merge the two entries?',
  consequence:
    'Merging makes them one entry, with every picture, marker, note and common name of both.',
  confirmLabel: 'Merge entries',
  successTitle: 'Entries merged',
};
const CREATION_TEXT = {
  title: 'Add to the existing entry?',
  consequence: 'What you entered can be added to it, and none of its text is replaced.',
  confirmLabel: 'Add to that entry',
  successTitle: 'Entry saved',
};

function hasDetails(fields: DictionaryEntryFields): boolean {
  const { commonNames, bloomMonths, family, description, habitat } = fields;
  return [...commonNames, ...bloomMonths, family, description, habitat].some(Boolean);
}

/**
 * Returns a function that handles a name which `target` already has. It resolves true when the
 * editor can give way to `target` without losing `fields`. `entryId` is null for a new entry.
 */
export function useDuplicateResolution(entryId: string | null) {
  const { database, overlays } = useRuntime();
  const requestConfirmation = useConfirmation();
  const text = entryId ? RENAME_TEXT : CREATION_TEXT;

  async function mergeIntoTarget(input: DictionaryEntryFields, targetId: string) {
    try {
      await mergeDuplicateEntry(database, { entryId, input }, targetId);
    } catch (error) {
      if (!(error instanceof MergedTextTooLongError)) {
        throw error;
      }
      overlays.showBanner(TEXT_TOO_LONG_BANNER);
      return false;
    }
    overlays.showBanner({ tone: 'success', title: text.successTitle });
    return true;
  }

  return async function resolveDuplicate(fields: DictionaryEntryFields, target: DictionaryEntry) {
    if (entryId === null && !hasDetails(fields)) {
      overlays.showBanner({ tone: 'success', title: 'Already in your dictionary' });
      return true;
    }
    const isConfirmed = await requestConfirmation({
      title: text.title,
      detail: `${target.scientificName} is already in your dictionary. ${text.consequence}`,
      confirmLabel: text.confirmLabel,
      cancelLabel: 'Keep editing',
      confirmVariant: 'primary',
    });
    return isConfirmed && mergeIntoTarget(fields, target.id);
  };
}
