import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { isHeld } from '@/shared/exercises';
import { radius } from '@/theme/spacing';
import { useColors } from '@/theme/useColors';

import { useSessionSizes } from '../hooks/useSessionSizes';
import type { LiveSession } from '../liveSession';

// About the time between two frames: a plank gets far fewer than a rep does.
const GLIDE_MS = { rep: 80, hold: 240 };
/** A fall this large is the start of the next rep, and is not drawn as a slide backward. */
const NEW_REP_FALL = 0.4;

/** How far through the rep the user is. It follows each frame without a render. */
export function RepMeter({ session }: { session: LiveSession }) {
  const colors = useColors();
  const { scale } = useSessionSizes();
  const isHold = isHeld(session.exercise);
  const filled = useSharedValue(0);

  useEffect(
    () =>
      session.scene.subscribe(({ progress }, before) => {
        if (progress === before.progress) return;
        const glide = { duration: isHold ? GLIDE_MS.hold : GLIDE_MS.rep, easing: Easing.linear };
        const restarted = before.progress - progress > NEW_REP_FALL;
        filled.set(restarted ? progress : withTiming(progress, glide));
      }),
    [session, isHold, filled]
  );

  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(filled.get() - 1) * 100}%` }],
  }));
  return (
    <View
      testID="rep-meter"
      aria-hidden
      style={[styles.track, { height: 22 * scale, backgroundColor: colors.border }]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.accent }, sliding]}
      />
      {!isHold && <View style={[styles.deepEnough, { backgroundColor: colors.surface }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, borderRadius: radius.round, overflow: 'hidden', alignItems: 'center' },
  deepEnough: { width: 6, height: '100%' },
});
