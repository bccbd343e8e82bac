import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { EntryDetail } from '@/features/dictionary/entry/EntryDetail';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLeaveWhenDeleted } from '@/hooks/useLeaveWhenDeleted';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { getEntry } from '@/systems/dictionary/DictionaryEntries';
import { getEntryUsages } from '@/systems/dictionary/EntryUsage';
import { getPicturePage } from '@/systems/pictures/PictureQueries';

export function EntryLoader({ entryId }: { entryId: string }) {
  const entry = useDatabaseQuery(getEntry, entryId);
  const usages = useDatabaseQuery(getEntryUsages, entryId);
  const pictures = usePagedQuery(getPicturePage, { entryId });
  useLeaveWhenDeleted(entry === null);

  if (entry && usages && pictures.rows) {
    return <EntryDetail entry={entry} usages={usages} pictures={pictures} />;
  }
  return (
    <Screen>
      <NavigationBar />
    </Screen>
  );
}
