import { View } from 'react-native';
import type { Progress } from '@/systems/tasks/Tasks';

interface ProgressBarProps {
  label: string;
  progress: Progress;
}

export function ProgressBar({ label, progress }: ProgressBarProps) {
  const percentage = Math.round((100 * progress.completedCount) / Math.max(progress.totalCount, 1));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-2 overflow-hidden rounded-full bg-outline"
    >
      <View className="h-full rounded-full bg-accent" style={{ width: `${percentage}%` }} />
    </View>
  );
}
