import { Motion } from '@legendapp/motion';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { useSpringTransition } from '@/theme/useSpringTransition';
import { mergeClassNames } from '@/utils/mergeClassNames';

/** The ring and check mark that cover a tile in selection mode. */
export function SelectionIndicator({ isSelected }: { isSelected: boolean }) {
  const transition = useSpringTransition();
  return (
    <View
      pointerEvents="none"
      className={mergeClassNames(
        'absolute inset-0 items-end rounded-lg border-2 border-transparent p-1',
        isSelected && 'border-accent'
      )}
    >
      <View className="h-6 w-6 rounded-full border-2 border-on-picture bg-black/25">
        {isSelected && (
          <Motion.View initial={{ scale: 0.5 }} animate={{ scale: 1 }} transition={transition}>
            <View className="h-5 w-5 items-center justify-center rounded-full bg-accent">
              <Icon icon={Check} color="on-accent" size={14} />
            </View>
          </Motion.View>
        )}
      </View>
    </View>
  );
}
