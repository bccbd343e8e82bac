import { Pressable, Text } from 'react-native';
import { Icon } from '@/components/Icon';
import type { IconAction } from '@/components/IconButton';
import { BAR_MAX_FONT_SCALE } from '@/theme/fontScales';
import { mergeClassNames } from '@/utils/mergeClassNames';

interface ToolbarButtonProps extends IconAction {
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ToolbarButton({
  icon,
  label,
  onPress,
  isDestructive = false,
  isDisabled = false,
}: ToolbarButtonProps) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClassNames(
        'min-h-11 flex-1 items-center gap-1 px-0.5 active:opacity-60',
        isDisabled && 'opacity-40'
      )}
    >
      <Icon icon={icon} size={24} color={isDestructive ? 'danger' : 'content'} />
      <Text
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        className={mergeClassNames(
          'text-center text-xs font-medium text-content',
          isDestructive && 'text-danger'
        )}
      >
        {label}
      </Text>
    </Pressable>
  );
}
