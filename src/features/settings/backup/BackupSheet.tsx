import HardDrive from 'lucide-react-native/icons/hard-drive';
import ImageOff from 'lucide-react-native/icons/image-off';
import Lock from 'lucide-react-native/icons/lock';
import { Text } from 'react-native';
import { Button } from '@/components/Button';
import { IconLabel } from '@/components/IconLabel';
import { Notice } from '@/components/Notice';
import { SheetContent } from '@/components/overlays/SheetContent';
import { describeBackupSize } from '@/features/settings/backup/backupText';
import { LibraryCountRows } from '@/features/settings/backup/LibraryCountRows';
import { useBackupPlan } from '@/features/settings/backup/useBackupPlan';
import type { BackupPlan } from '@/systems/backup/BackupPlan';
import type { LibraryCounts } from '@/systems/backup/BackupRows';
import { formatCount } from '@/utils/formatText';

interface BackupSheetProps {
  counts: LibraryCounts;
  privateMarkerCount: number;
  onConfirm(plan?: BackupPlan): void;
}

export function BackupSheet({ counts, privateMarkerCount, onConfirm }: BackupSheetProps) {
  const plan = useBackupPlan();
  const footer = (
    <>
      <IconLabel icon={HardDrive} label={plan ? describeBackupSize(plan) : 'Adding up the size…'} />
      <Button label="Save backup" isBusy={!plan} onPress={() => onConfirm(plan)} />
    </>
  );
  const privacyTitle =
    privateMarkerCount > 0
      ? `Includes ${formatCount(privateMarkerCount, 'private marker')}`
      : 'Backups include private markers';

  return (
    <SheetContent title="Back up everything" footer={footer}>
      <Text className="text-base text-content-muted">
        Save it to cloud storage or a drive, so it is safe if you lose this phone.
      </Text>
      {plan && plan.missingPictureCount > 0 && (
        <Notice
          tone="danger"
          icon={ImageOff}
          title={`${formatCount(plan.missingPictureCount, 'picture')} will be left out`}
          detail={`Florula can’t find the ${plan.missingPictureCount === 1 ? 'original' : 'originals'} on this phone.`}
        />
      )}
      <Notice
        tone="warning"
        icon={Lock}
        title={privacyTitle}
        detail="The file also shows where your pictures were taken, so keep it to yourself."
      />
      <LibraryCountRows counts={counts} />
    </SheetContent>
  );
}
