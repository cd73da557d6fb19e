import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { PanResponder, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** A touch becomes a swipe after this many points, if it has moved at least twice as far sideways as vertically. */
const ACTIVATION_DISTANCE = 12;
const PAGE_CHANGE_DISTANCE = 48;
const RETURN_DURATION_MS = 180;

interface SwipePagerProps {
  /** step is 1 for the next page and -1 for the previous one. A new function resets a drag in progress. */
  onSwipe(step: number): void;
  children: ReactNode;
}

/** Content that follows a sideways drag. After a swipe, the new content slides in from the other side. */
export function SwipePager({ onSwipe, children }: SwipePagerProps): ReactElement {
  const [isDragging, setIsDragging] = useState(false);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const { panHandlers } = useMemo(() => {
    function endDrag(): void {
      setIsDragging(false);
      offset.set(withTiming(0, { duration: RETURN_DURATION_MS }));
    }
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
        Math.abs(dx) > Math.max(ACTIVATION_DISTANCE, 2 * Math.abs(dy)),
      onPanResponderGrant: () => setIsDragging(true),
      onPanResponderMove: (_event, { dx }) => offset.set(dx),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: endDrag,
      onPanResponderRelease(_event, { dx }) {
        if (Math.abs(dx) >= PAGE_CHANGE_DISTANCE) {
          onSwipe(-Math.sign(dx));
          offset.set(-dx);
        }
        endDrag();
      },
    });
  }, [offset, onSwipe]);
  return (
    <View style={[styles.page, isDragging && styles.dragged]} {...panHandlers}>
      <Animated.View style={[styles.page, offsetStyle]}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, userSelect: 'none' },
  // The control under the pointer moves with it, and must not take the release for a tap.
  dragged: { pointerEvents: 'box-only' },
});
