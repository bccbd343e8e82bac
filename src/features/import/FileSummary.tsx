import type { LucideIcon } from 'lucide-react-native';
import { Text, View } from 'react-native';
import { IconTile } from '@/components/IconTile';

interface FileSummaryProps {
  icon: LucideIcon;
  fileName: string;
  detail?: string;
}

export function FileSummary({ icon, fileName, detail }: FileSummaryProps) {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} />
      <View className="flex-1">
        <Text numberOfLines={2} className="text-base font-semibold text-content">
          {fileName}
        </Text>
        {detail !== undefined && <Text className="text-sm text-content-muted">{detail}</Text>}
      </View>
    </View>
  );
}
