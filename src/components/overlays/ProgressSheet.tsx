import type { Observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import { Text } from 'react-native';
import { Button } from '@/components/Button';
import { SheetContent } from '@/components/overlays/SheetContent';
import { ProgressBar } from '@/components/ProgressBar';
import type { Progress } from '@/systems/tasks/Tasks';
import { formatNumber } from '@/utils/formatText';

interface ProgressSheetProps {
  title: string;
  progress$: Observable<Progress>;
  isCancelled$: Observable<boolean>;
}

export function ProgressSheet({ title, progress$, isCancelled$ }: ProgressSheetProps) {
  const progress = useValue(progress$);
  const isCancelled = useValue(isCancelled$);
  const cancelButton = (
    <Button
      label={isCancelled ? 'Stopping…' : 'Cancel'}
      variant="secondary"
      isBusy={isCancelled}
      onPress={() => isCancelled$.set(true)}
    />
  );
  return (
    <SheetContent title={title} footer={cancelButton}>
      <ProgressBar label={title} progress={progress} />
      <Text className="text-sm text-content-muted">
        {progress.totalCount === 0
          ? 'Getting ready…'
          : `${formatNumber(progress.completedCount)} of ${formatNumber(progress.totalCount)}`}
      </Text>
    </SheetContent>
  );
}
