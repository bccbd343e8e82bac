import { useValue } from '@legendapp/state/react';
import { type ReactNode, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture } from 'react-native-gesture-handler';
import { LONG_PRESS_DURATION_MS } from '@/components/PictureTile';
import { createSelectionDrag, type DragTarget } from '@/features/pictures/selection/SelectionDrag';
import type { Selection } from '@/hooks/createSelection';

/** A touch that first moves this far sideways selects. One that first moves vertically scrolls. */
const TOUCH_SLOP = 10;

interface SelectionDragAreaProps {
  selection: Selection;
  target: DragTarget;
  children: ReactNode;
}

/** A drag selects after a long press, or sideways at once in selection mode. */
export function SelectionDragArea({ selection, target, children }: SelectionDragAreaProps) {
  const isActive = useValue(selection.isActive);
  const drag = useMemo(() => createSelectionDrag(selection, target), [selection, target]);
  useEffect(() => drag.endDrag, [drag]);

  const longPressDrag = usePanGesture({
    disableReanimated: true,
    testID: 'longPressDrag',
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    onBegin: drag.setOrigin,
    onActivate: drag.startSelectingDrag,
    onUpdate: drag.updateDrag,
    onDeactivate: drag.endDrag,
  });
  const horizontalDrag = usePanGesture({
    disableReanimated: true,
    testID: 'horizontalDrag',
    enabled: isActive,
    activeOffsetX: [-TOUCH_SLOP, TOUCH_SLOP],
    failOffsetY: [-TOUCH_SLOP, TOUCH_SLOP],
    onBegin: drag.setOrigin,
    onActivate: drag.startTogglingDrag,
    onUpdate: drag.updateDrag,
    onDeactivate: drag.endDrag,
  });
  const gesture = useCompetingGestures(longPressDrag, horizontalDrag);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="flex-1">
        {children}
      </View>
    </GestureDetector>
  );
}
