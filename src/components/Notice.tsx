import type { LucideIcon } from 'lucide-react-native';
import { Pressable, Text, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { TONES, type Tone } from '@/components/tones';
import { useIsCompact } from '@/hooks/useIsCompact';
import { mergeClassNames } from '@/utils/mergeClassNames';

interface NoticeProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  detail?: string;
  action?: { label: string; onPress(): void };
  role?: 'alert';
  /** Called by a tap on the message. */
  onDismiss?(): void;
}

/** A tinted message box. */
export function Notice({ tone, icon, title, detail, action, role, onDismiss }: NoticeProps) {
  const { backgroundClassName, textClassName, color } = TONES[tone];
  const isActionBelow = useIsCompact() && action !== undefined && detail !== undefined;
  const MessageView = onDismiss ? Pressable : View;
  return (
    <View
      className={mergeClassNames(
        'flex-row items-center gap-x-3 rounded-2xl px-3.5',
        isActionBelow && 'flex-wrap justify-end',
        backgroundClassName
      )}
    >
      <MessageView
        accessible
        role={role}
        accessibilityHint={onDismiss && 'Closes this message'}
        onPress={onDismiss}
        className={mergeClassNames(
          'flex-row items-center gap-3 py-3',
          isActionBelow ? 'w-full pb-0' : 'flex-1'
        )}
      >
        <Icon icon={icon} color={color} />
        <View className="flex-1">
          <Text className={mergeClassNames('text-sm font-semibold', textClassName)}>{title}</Text>
          {detail !== undefined && (
            <Text className={mergeClassNames('text-sm', textClassName)}>{detail}</Text>
          )}
        </View>
      </MessageView>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className={mergeClassNames(
            'min-h-11 min-w-11 justify-center active:opacity-60',
            !isActionBelow && 'max-w-[40%]'
          )}
        >
          <Text className={mergeClassNames('text-right text-sm font-semibold', textClassName)}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
