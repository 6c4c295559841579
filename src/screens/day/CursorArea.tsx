import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import {
  type AccessibilityActionEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AXIS_WIDTH } from './chartScale';
import type { HourCursor } from './useHourCursor';

// A touch that first moves this far sideways drags the cursor; up or down, it scrolls the screen.
const DRAG_THRESHOLD = 8;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface CursorAreaProps {
  /** The prefix of the test ID of each gesture. */
  testID: string;
  /** The spoken summary. */
  label: string;
  /** What a screen reader says for the hour under the cursor. */
  valueText: string;
  cursor: HourCursor;
  style: StyleProp<ViewStyle>;
  /** Called once the width is known. */
  children: (width: number) => ReactNode;
}

/** Moves the cursor by drag, tap or screen reader. Its left margin leaves the screen edge to the back gesture. */
export function CursorArea({
  testID,
  label,
  valueText,
  cursor,
  style,
  children,
}: CursorAreaProps): ReactElement {
  const { index, slotCount, moveTo } = cursor;
  const [width, setWidth] = useState(0);

  const gesture = useMemo(() => {
    const moveToTouch = ({ x }: { x: number }): void => moveTo(Math.floor((x / width) * slotCount));
    const drag = Gesture.Pan()
      .withTestId(`${testID}-drag`)
      .enabled(width > 0)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .runOnJS(true)
      .onStart(moveToTouch)
      .onUpdate(moveToTouch);
    const tap = Gesture.Tap()
      .withTestId(`${testID}-tap`)
      .enabled(width > 0)
      .maxDistance(DRAG_THRESHOLD)
      .runOnJS(true)
      .onStart(moveToTouch);
    return Gesture.Race(drag, tap);
  }, [moveTo, slotCount, testID, width]);

  const handleAction = ({ nativeEvent }: AccessibilityActionEvent): void =>
    moveTo(index + (nativeEvent.actionName === 'increment' ? 1 : -1));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={handleAction}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[styles.area, style]}
      >
        {width > 0 && children(width)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { marginLeft: AXIS_WIDTH },
});
