import ImageIcon from 'lucide-react-native/icons/image';
import { Text, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { formatCount, formatNumber } from '@/utils/formatText';

export function PictureCount({ count }: { count: number }) {
  return (
    <View
      role="img"
      aria-label={formatCount(count, 'picture')}
      className="flex-row items-center gap-1.5"
    >
      <Icon icon={ImageIcon} color="content-muted" size={16} />
      <Text className="text-sm text-content-muted">{formatNumber(count)}</Text>
    </View>
  );
}
