import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { space, TOUCH_TARGET } from '../../theme';
import Icon from '../Icon';

interface Drag {
  from: number;
  to: number;
  offset: number;
  height: number;
}

/** The place whose middle the dragged row has passed. */
function placeAt(heights: number[], from: number, offset: number): number {
  'worklet';
  const direction = offset < 0 ? -1 : 1;
  let place = from;
  let left = Math.abs(offset);
  while (left > (heights[place + direction] ?? Infinity) / 2) {
    place += direction;
    left -= heights[place] ?? 0;
  }
  return place;
}

interface RowProps {
  index: number;
  heights: number[];
  drag: SharedValue<Drag | null>;
  onHeight(height: number): void;
  onMove(from: number, to: number): Promise<void>;
  children(handle: ReactNode): ReactNode;
}

function SortableRow({ index, heights, drag, onHeight, onMove, children }: RowProps): ReactNode {
  // The rows stay as they were dropped until the new order is there to take over.
  const drop = (to: number): void => void onMove(index, to).finally(() => drag.set(null));

  const pan = usePanGesture({
    // Starts before a scroll view around it can.
    minDistance: 0,
    onUpdate: ({ translationY: offset }) => {
      'worklet';
      const anotherIsHeld = (drag.get()?.from ?? index) !== index;
      if (anotherIsHeld) return;
      drag.set({
        from: index,
        to: placeAt(heights, index, offset),
        offset,
        height: heights[index] ?? 0,
      });
    },
    onFinalize: ({ canceled }) => {
      'worklet';
      const held = drag.get();
      if (held?.from === index && !canceled) scheduleOnRN(drop, held.to);
      else drag.set(null);
    },
  });

  const moving = useAnimatedStyle(() => {
    const { from = -1, to = -1, offset = 0, height = 0 } = drag.get() ?? {};
    const giveWay =
      from < index && index <= to ? -height : to <= index && index < from ? height : 0;
    return {
      // Raising the row by zIndex would detach its native view, which cancels the gesture.
      opacity: from < 0 || index === from ? 1 : 0.45,
      transform: [{ translateY: index === from ? offset : giveWay }],
    };
  });

  return (
    <Animated.View
      style={[styles.row, moving]}
      onLayout={event => onHeight(event.nativeEvent.layout.height)}
    >
      {children(
        <GestureDetector gesture={pan}>
          <View aria-hidden collapsable={false} testID="drag-handle" style={styles.handle}>
            <Icon name="gripVertical" color="muted" />
          </View>
        </GestureDetector>,
      )}
    </Animated.View>
  );
}

interface Props<Item> {
  items: Item[];
  onMove(from: number, to: number): Promise<void>;
  children(item: Item, index: number, handle: ReactNode): ReactNode;
}

/** Rows of any height, reordered by dragging their handles. */
export default function Sortable<Item extends { id: string }>({
  items,
  onMove,
  children,
}: Props<Item>): ReactNode {
  const drag = useSharedValue<Drag | null>(null);
  const [measured, setMeasured] = useState<Record<string, number>>({});
  const heights = items.map(({ id }) => measured[id] ?? 0);
  return (
    <View>
      {items.map((item, index) => (
        <SortableRow
          key={item.id}
          index={index}
          heights={heights}
          drag={drag}
          onMove={onMove}
          onHeight={height => setMeasured(known => ({ ...known, [item.id]: height }))}
        >
          {handle => children(item, index, handle)}
        </SortableRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs },
  handle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
