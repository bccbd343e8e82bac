import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImageOff from 'lucide-react-native/icons/image-off';
import { Text, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { MenuGroup } from '@/components/menus/MenuGroup';
import { Notice } from '@/components/Notice';
import { SheetContent } from '@/components/overlays/SheetContent';
import {
  FAILURE_REASON_TEXTS,
  formatTransferCount,
  getDiskFullMessage,
  type TransferWording,
} from '@/systems/messages/TransferMessages';
import type { TransferResult } from '@/systems/pictures/PictureTransfer';
import { formatNumber } from '@/utils/formatText';

/** The rows are not virtualised. */
const MAX_ROW_COUNT = 200;

interface TransferFailureSheetProps<Item> {
  result: TransferResult<Item>;
  wording: TransferWording<Item>;
  onClose(): void;
}

/** Names each picture that a transfer left out, with the reason. */
export function TransferFailureSheet<Item>({
  result,
  wording,
  onClose,
}: TransferFailureSheetProps<Item>) {
  const { failures, stopReason } = result;
  const hiddenCount = failures.length - MAX_ROW_COUNT;
  const subject = failures.length === 1 ? 'This one was' : 'These were';
  return (
    <SheetContent
      title={formatTransferCount(result, wording)}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {stopReason === 'diskFull' && (
        <Notice tone="danger" icon={CircleAlert} {...getDiskFullMessage(result, wording)} />
      )}
      <Text className="text-base text-content-muted">{subject} left out:</Text>
      <MenuGroup>
        {failures.slice(0, MAX_ROW_COUNT).map(({ item, index, reason }) => (
          <View key={index} accessible className="flex-row items-center gap-3 px-3.5 py-2.5">
            <Icon icon={ImageOff} color="warning" />
            <View className="flex-1">
              <Text className="text-base text-content">{wording.getItemName(item, index)}</Text>
              <Text className="text-sm text-content-muted">{FAILURE_REASON_TEXTS[reason]}</Text>
            </View>
          </View>
        ))}
      </MenuGroup>
      {hiddenCount > 0 && (
        <Text className="text-sm text-content-muted">And {formatNumber(hiddenCount)} more</Text>
      )}
    </SheetContent>
  );
}
