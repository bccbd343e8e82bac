import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { ShareFormat } from '@/features/export/ShareFormatChoice';
import { LIST_TOO_LARGE_MESSAGE } from '@/systems/messages/ExportErrorMessages';

interface OversizeFooterProps {
  /** True when the package fits with smaller pictures. */
  canReduce: boolean;
  onSelect(format: ShareFormat): void;
}

/** Replaces the Share button while the selected package is above the size limit. */
export function OversizeFooter({ canReduce, onSelect }: OversizeFooterProps) {
  return (
    <>
      <Notice role="alert" tone="danger" icon={CircleAlert} {...LIST_TOO_LARGE_MESSAGE} />
      {canReduce ? (
        <Button label="Use smaller pictures" onPress={() => onSelect('reducedSize')} />
      ) : (
        <Button label="Use CSV files only" onPress={() => onSelect('csv')} />
      )}
    </>
  );
}
