import { Motion } from '@legendapp/motion';
import { useObservable, useValue } from '@legendapp/state/react';
import { Pressable, Text, View } from 'react-native';
import { useSpringTransition } from '@/theme/useSpringTransition';
import { mergeClassNames } from '@/utils/mergeClassNames';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const transition = useSpringTransition();
  const width$ = useObservable(0);
  const segmentWidth = useValue(width$) / options.length;
  const selectedIndex = options.findIndex((option) => option.value === value);

  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={(event) => width$.set(event.nativeEvent.layout.width)}
      className="flex-row rounded-xl bg-surface-raised"
    >
      {segmentWidth > 0 && (
        <Motion.View
          animate={{ x: selectedIndex * segmentWidth }}
          transition={transition}
          style={{ position: 'absolute', top: 0, bottom: 0, width: segmentWidth }}
        >
          <View className="m-[3px] flex-1 rounded-[10px] border border-outline bg-surface-selected" />
        </Motion.View>
      )}
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          className="min-h-11 flex-1 items-center justify-center px-2 py-1 active:opacity-60"
        >
          <Text
            className={mergeClassNames(
              'text-center text-sm font-medium text-content-muted',
              option.value === value && 'font-semibold text-content'
            )}
          >
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
