import { useValue } from '@legendapp/state/react';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { MenuItem } from '@/components/menus/MenuRow';
import { describeLastBackup } from '@/features/settings/backup/backupText';
import { useBackup } from '@/features/settings/backup/useBackup';
import { useRestore } from '@/features/settings/backup/useRestore';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';

/** The Settings rows "Back up everything" and "Restore from a backup". */
export function useBackupItems(): MenuItem[] {
  const { services, settings$ } = useRuntime();
  const lastBackupAt = useValue(settings$.lastBackupAt);
  const startBackup = useBackup();
  const restoreParts = useRestore();
  const startRestore = useAction(() => restoreParts(services.documentPicker.pickDocument));

  return [
    {
      label: 'Back up everything',
      icon: Archive,
      value: describeLastBackup(lastBackupAt),
      onPress: startBackup,
    },
    { label: 'Restore from a backup', icon: ArchiveRestore, onPress: startRestore },
  ];
}
