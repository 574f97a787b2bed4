import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const START_DISTANCE = 8;
const CLOSE_DISTANCE = 100;
/** A flick counts for as far as it would carry in this time. */
const FLICK_S = 0.1;

/** A downward drag, and the style of a sheet that follows it. A short drag slides back. */
export function useDragToClose(onClose: () => void) {
  const offset = useSharedValue(0);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(START_DISTANCE)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, wasReleased) => {
      if (wasReleased && translationY + velocityY * FLICK_S > CLOSE_DISTANCE) onClose();
      else offset.set(withTiming(0));
    });
  const dragged = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { drag, dragged };
}
