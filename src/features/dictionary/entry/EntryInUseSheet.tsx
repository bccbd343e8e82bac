import { Text } from 'react-native';
import { Button } from '@/components/Button';
import { SheetContent } from '@/components/overlays/SheetContent';
import { EntryUsageGroup } from '@/features/dictionary/entry/EntryUsageGroup';
import type { EntryUsage } from '@/systems/dictionary/EntryUsage';

interface EntryInUseSheetProps {
  usages: EntryUsage[];
  /** Receives the usage that the user chose to open, if any. */
  onClose(usage?: EntryUsage): void;
}

export function EntryInUseSheet({ usages, onClose }: EntryInUseSheetProps) {
  return (
    <SheetContent
      title="This entry is in use"
      footer={<Button label="Close" variant="secondary" onPress={onClose} />}
    >
      <Text className="text-base text-content-muted">
        It can be deleted once no list, picture or marker uses it. It is used here:
      </Text>
      <EntryUsageGroup usages={usages} onPress={onClose} />
    </SheetContent>
  );
}
