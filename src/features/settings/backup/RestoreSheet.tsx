import { format } from 'date-fns/format';
import Archive from 'lucide-react-native/icons/archive';
import { Notice } from '@/components/Notice';
import { ConfirmationSheet } from '@/components/overlays/ConfirmationSheet';
import { LibraryCountRows } from '@/features/settings/backup/LibraryCountRows';
import type { BackupManifest } from '@/systems/backup/BackupManifest';
import { countBackupRows } from '@/systems/backup/BackupRows';

interface RestoreSheetProps {
  manifest: BackupManifest;
  onClose(isConfirmed: boolean): void;
}

export function RestoreSheet({ manifest, onClose }: RestoreSheetProps) {
  const { createdAt, partNumber, partCount } = manifest;
  const partDetail = `Part ${partNumber} of ${partCount}. Parts restore in any order.`;
  return (
    <ConfirmationSheet
      title="Restore this backup?"
      detail="Florula adds what is missing. Nothing on this phone is replaced or deleted."
      confirmLabel="Restore"
      confirmVariant="primary"
      onConfirm={() => onClose(true)}
      onCancel={() => onClose(false)}
    >
      <Notice
        tone="success"
        icon={Archive}
        title={`Saved ${format(createdAt, "MMM d, yyyy 'at' h:mm a")}`}
        detail={partCount > 1 ? partDetail : undefined}
      />
      <LibraryCountRows counts={countBackupRows(manifest)} />
    </ConfirmationSheet>
  );
}
