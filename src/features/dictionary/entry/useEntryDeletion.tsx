import { useConfirmation } from '@/components/overlays/useConfirmation';
import { EntryInUseSheet } from '@/features/dictionary/entry/EntryInUseSheet';
import { useOpenUsage } from '@/features/dictionary/entry/useOpenUsage';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { deleteEntry } from '@/systems/dictionary/DictionaryEntries';
import type { EntryUsage } from '@/systems/dictionary/EntryUsage';
import type { DictionaryEntry } from '@/types/Models';

/** Returns a function that deletes the entry after confirmation, or shows where it is used. */
export function useEntryDeletion(
  entry: DictionaryEntry,
  usages: EntryUsage[]
): () => Promise<void> {
  const { database, overlays } = useRuntime();
  const requestConfirmation = useConfirmation();
  const openUsage = useOpenUsage(entry.id);

  async function showUsages() {
    const usage = await overlays.showSheet<EntryUsage>((closeSheet) => (
      <EntryInUseSheet usages={usages} onClose={closeSheet} />
    ));
    if (usage) {
      openUsage(usage);
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this entry?',
      detail: `No list, picture or marker uses ${entry.scientificName}. Its names and description are deleted for good.`,
      confirmLabel: 'Delete entry',
    });
    if (isConfirmed) {
      await deleteEntry(database, entry.id);
      overlays.showBanner({ tone: 'success', title: 'Entry deleted' });
    }
  }

  return useAction(usages.length > 0 ? showUsages : confirmDeletion);
}
