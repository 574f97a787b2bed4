import { type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const SETTLE_MS = 220;

interface Props {
  /** Each new value pops once. */
  on: string | number;
  from: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Draws the eye to a change, which is on screen in full from the first frame. Reanimated leaves
 * the movement out when the system asks for reduced motion.
 */
export function Pop({ on, from, style, children }: Props) {
  const scale = useSharedValue(1);
  useEffect(() => {
    scale.set(
      withSequence(withTiming(from, { duration: 0 }), withTiming(1, { duration: SETTLE_MS }))
    );
  }, [on, from, scale]);
  const popping = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[style, popping]}>{children}</Animated.View>;
}
