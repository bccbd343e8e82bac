import { useEffect, useState } from 'react';
import { useRuntime } from '@/hooks/useRuntime';
import { useThrowInRender } from '@/hooks/useThrowInRender';
import { type BackupPlan, planBackup } from '@/systems/backup/BackupPlan';

/** Returns undefined while the pictures are measured, which takes seconds in a large library. */
export function useBackupPlan(): BackupPlan | undefined {
  const runtime = useRuntime();
  const throwInRender = useThrowInRender();
  const [plan, setPlan] = useState<BackupPlan>();

  useEffect(() => {
    planBackup(runtime).then(setPlan, throwInRender);
  }, [runtime, throwInRender]);

  return plan;
}
