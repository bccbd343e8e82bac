import { useObservable, useValue } from '@legendapp/state/react';
import { Pressable, Text, View } from 'react-native';

const COLLAPSED_LINE_COUNT = 2;
/** About three lines on a phone. */
const MAX_UNCOLLAPSED_LENGTH = 150;

interface ExpandableTextProps {
  text: string;
  className?: string;
}

/** Secondary text that is collapsed to two lines when it is long. */
export function ExpandableText({ text, className }: ExpandableTextProps) {
  const isExpanded$ = useObservable(false);
  const isExpanded = useValue(isExpanded$);

  if (text.length <= MAX_UNCOLLAPSED_LENGTH) {
    return (
      <View className={className}>
        <Text className="text-sm text-content-muted">{text}</Text>
      </View>
    );
  }
  return (
    <View className={className}>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => isExpanded$.toggle()}
        className="active:opacity-60"
      >
        <Text
          numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
          className="text-sm text-content-muted"
        >
          {text}
        </Text>
        <Text className="text-sm font-semibold text-accent">
          {isExpanded ? 'Show less' : 'Show more'}
        </Text>
      </Pressable>
    </View>
  );
}
