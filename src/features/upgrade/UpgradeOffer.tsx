import BadgeCheck from 'lucide-react-native/icons/badge-check';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Text, View } from 'react-native';
import { IconTile } from '@/components/IconTile';
import { TitleText } from '@/components/TitleText';
import { FREE_LIST_LIMIT } from '@/systems/purchases/Quota';

const BENEFITS = [
  { icon: InfinityIcon, label: 'Unlimited lists and imports' },
  { icon: BadgeCheck, label: 'One purchase, no subscription' },
  { icon: Smartphone, label: 'No account, works offline' },
];

function describeQuota(createdFreeLists: number): string {
  return createdFreeLists < FREE_LIST_LIMIT
    ? `You have used ${createdFreeLists} of your ${FREE_LIST_LIMIT} free lists.`
    : `You have used your ${FREE_LIST_LIMIT} free lists.`;
}

export function UpgradeOffer({ createdFreeLists }: { createdFreeLists: number }) {
  return (
    <View className="gap-3 px-6 pb-3 pt-1">
      <TitleText>A list for every place</TitleText>
      <Text className="-mt-1 mb-1 text-base text-content-muted">
        {describeQuota(createdFreeLists)} What you have made stays yours either way.
      </Text>
      {BENEFITS.map(({ icon, label }) => (
        <View key={label} className="flex-row items-center gap-3">
          <IconTile icon={icon} />
          <Text className="flex-1 text-base text-content">{label}</Text>
        </View>
      ))}
    </View>
  );
}
