import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { BackupPlan } from '@/systems/backup/BackupPlan';
import type { RestoreCounts } from '@/systems/backup/RowRestore';
import type { Timestamp } from '@/types/Models';
import { formatByteSize } from '@/utils/formatByteSize';
import { formatShortDate } from '@/utils/formatDates';
import { formatCount } from '@/utils/formatText';

const MAX_RELATIVE_DAY_COUNT = 30;

/** Returns "Never", "Today", "Yesterday", "3 days ago" or a date. */
export function describeLastBackup(lastBackupAt: Timestamp | null): string {
  if (lastBackupAt === null) {
    return 'Never';
  }
  const dayCount = differenceInCalendarDays(Date.now(), lastBackupAt);
  if (dayCount < 0 || dayCount > MAX_RELATIVE_DAY_COUNT) {
    return formatShortDate(lastBackupAt);
  }
  return ['Today', 'Yesterday'][dayCount] ?? `${dayCount} days ago`;
}

export function describeBackupSize({ parts }: BackupPlan): string {
  const sizeBytes = parts.reduce((sum, part) => sum + part.sizeBytes, 0);
  const size = formatByteSize(sizeBytes);
  if (parts.length > 1) {
    return `About ${size} in ${parts.length} parts, saved one at a time. Keep Florula open.`;
  }
  return sizeBytes > 0 ? `One zip file of about ${size}` : 'One small zip file';
}

export function describeRestoreCounts(counts: RestoreCounts): string {
  const { listCount, listPlantCount, pictureCount, markerCount, entryCount } = counts;
  const additions = [
    listCount > 0 && formatCount(listCount, 'list'),
    listPlantCount > 0 && formatCount(listPlantCount, 'plant'),
    pictureCount > 0 && formatCount(pictureCount, 'picture'),
    markerCount > 0 && formatCount(markerCount, 'marker'),
    entryCount > 0 && formatCount(entryCount, 'dictionary entry', 'dictionary entries'),
  ].filter(Boolean);
  return additions.length > 0 ? `Added ${additions.join(', ')}.` : 'Nothing was missing.';
}
