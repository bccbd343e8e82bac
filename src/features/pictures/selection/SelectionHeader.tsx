import { useValue } from '@legendapp/state/react';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { SelectionBar } from '@/features/pictures/selection/SelectionBar';
import type { Selection } from '@/hooks/createSelection';
import type { PictureFilter } from '@/types/Models';

interface SelectionHeaderProps {
  selection: Selection;
  filter: PictureFilter;
  /** The screen's header outside selection mode. */
  children: ReactNode;
}

/** Keeps one height in both modes, so that tiles do not move under a long press. */
export function SelectionHeader({ selection, filter, children }: SelectionHeaderProps) {
  const isActive = useValue(selection.isActive);
  const [height, setHeight] = useState(0);

  return (
    <View className="justify-center" style={{ minHeight: height }}>
      {isActive ? (
        <SelectionBar selection={selection} filter={filter} />
      ) : (
        <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>{children}</View>
      )}
    </View>
  );
}
