import { useConfirmation } from '@/components/overlays/useConfirmation';
import { describeRestoreCounts } from '@/features/settings/backup/backupText';
import {
  type FileSource,
  type RestoredPart,
  usePartRestore,
} from '@/features/settings/backup/usePartRestore';
import { useRuntime } from '@/hooks/useRuntime';

/** The lowest part number of `part`'s backup that is not in `restoredParts`, or null. */
function findNextPartNumber(part: RestoredPart, restoredParts: RestoredPart[]): number | null {
  const restoredNumbers = restoredParts
    .filter(({ createdAt }) => createdAt === part.createdAt)
    .map(({ partNumber }) => partNumber);
  let partNumber = 1;
  while (restoredNumbers.includes(partNumber)) {
    partNumber += 1;
  }
  return partNumber <= part.partCount ? partNumber : null;
}

/** Returns a function that restores a backup file, and then asks for each of its other parts. */
export function useRestore(): (getFirstFile: FileSource) => Promise<void> {
  const { services, overlays } = useRuntime();
  const restorePart = usePartRestore();
  const requestConfirmation = useConfirmation();

  return async function restoreParts(getFirstFile) {
    const restoredParts: RestoredPart[] = [];
    let part = await restorePart(getFirstFile);
    while (part) {
      restoredParts.push(part);
      const detail = describeRestoreCounts(part.counts);
      const nextPartNumber = findNextPartNumber(part, restoredParts);
      if (nextPartNumber === null) {
        const isSinglePart = part.partCount === 1;
        overlays.showBanner({
          tone: 'success',
          title: 'Backup restored',
          detail: isSinglePart ? detail : `All ${part.partCount} parts are on this phone.`,
        });
        return;
      }
      const isContinuing = await requestConfirmation({
        title: `Part ${part.partNumber} of ${part.partCount} restored`,
        detail: `${detail} Next is part ${nextPartNumber}, unless you have already restored it.`,
        confirmLabel: 'Choose another part',
        confirmVariant: 'primary',
        cancelLabel: 'Done',
      });
      part = isContinuing ? await restorePart(services.documentPicker.pickDocument) : null;
    }
  };
}
