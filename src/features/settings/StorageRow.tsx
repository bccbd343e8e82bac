import HardDrive from 'lucide-react-native/icons/hard-drive';
import { MenuGroup } from '@/components/menus/MenuGroup';
import { MenuRow } from '@/components/menus/MenuRow';
import { ValueRow } from '@/components/menus/ValueRow';
import { SheetContent } from '@/components/overlays/SheetContent';
import { useStorageUsage } from '@/features/settings/useStorageUsage';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { getStorageUsage, type StorageUsage } from '@/systems/storage/StorageUsage';
import { formatByteSize } from '@/utils/formatByteSize';
import { formatCount } from '@/utils/formatText';

function formatUsedSize(sizeBytes: number, isEstimate: boolean): string {
  return isEstimate ? `About ${formatByteSize(sizeBytes)}` : formatByteSize(sizeBytes);
}

function formatTotalSize(usage: StorageUsage | null | undefined): string {
  if (!usage) {
    return usage === null ? 'Unknown' : 'Measuring…';
  }
  return formatUsedSize(usage.pictureBytes + usage.databaseBytes, usage.isEstimate);
}

export function StorageRow() {
  const { database, services, overlays } = useRuntime();
  const usage = useStorageUsage();

  const showDetails = useAction(async () => {
    const { pictureCount, pictureBytes, isEstimate, databaseBytes, freeBytes } =
      usage ?? (await getStorageUsage(database, services.files));
    await overlays.showSheet(() => (
      <SheetContent title="Storage used">
        <MenuGroup>
          <ValueRow
            label={formatCount(pictureCount, 'picture')}
            value={formatUsedSize(pictureBytes, isEstimate)}
          />
          <ValueRow label="Lists and dictionary" value={formatByteSize(databaseBytes)} />
          <ValueRow label="Free on this phone" value={formatByteSize(freeBytes)} />
        </MenuGroup>
      </SheetContent>
    ));
  });

  return (
    <MenuRow
      icon={HardDrive}
      label="Storage used"
      value={formatTotalSize(usage)}
      onPress={showDetails}
    />
  );
}
