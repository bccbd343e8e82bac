import { BackupSheet } from '@/features/settings/backup/BackupSheet';
import { useBackupPartSaving } from '@/features/settings/backup/useBackupPartSaving';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import type { BackupPlan } from '@/systems/backup/BackupPlan';
import { getLibraryCounts } from '@/systems/backup/BackupRows';

/** Returns a function that backs up the library. It counts only once every part is saved. */
export function useBackup(): () => Promise<void> {
  const { database, overlays, settings$ } = useRuntime();
  const saveBackupPart = useBackupPartSaving();

  async function saveBackup(plan: BackupPlan) {
    for (const [savedCount, part] of plan.parts.entries()) {
      if (!(await saveBackupPart(plan, part))) {
        const title =
          savedCount > 0
            ? `Only ${savedCount} of ${plan.parts.length} parts saved`
            : 'Backup not saved';
        overlays.showBanner({ tone: 'warning', title });
        return;
      }
    }
    settings$.lastBackupAt.set(plan.createdAt);
    overlays.showBanner({ tone: 'success', title: 'Backup saved' });
  }

  return useAction(async () => {
    const { privateMarkerCount, ...counts } = await getLibraryCounts(database);
    const plan = await overlays.showSheet<BackupPlan>((closeSheet) => (
      <BackupSheet counts={counts} privateMarkerCount={privateMarkerCount} onConfirm={closeSheet} />
    ));
    if (plan) {
      await saveBackup(plan);
    }
  });
}
