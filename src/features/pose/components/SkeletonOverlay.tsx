import { Canvas, Group, Points } from '@shopify/react-native-skia';
import { memo, type Ref, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

import { useGlidingSkeleton, usePoints } from '../hooks/useGlidingSkeleton';
import { useViewSize } from '../hooks/useViewSize';
import { LIMB_BONES, TRUNK_BONES } from '../lib/bones';
import { KEYPOINT_NAMES } from '../lib/keypointNames';
import type { PoseFrame } from '../types';

const MIN_DRAWN_CONFIDENCE = 0.5;
const BONES = [...TRUNK_BONES, ...LIMB_BONES];
const JOINTS = KEYPOINT_NAMES.filter((name) => name !== 'nose').map((name) => [name]);

export interface SkeletonHandle {
  /** Null clears it. */
  show(frame: PoseFrame | null): void;
}

interface Props {
  ref: Ref<SkeletonHandle>;
  tone?: Tone;
}

/** Covers its parent, as a PoseSource does, and draws the joints that are seen on the preview. */
export const SkeletonOverlay = memo(function SkeletonOverlay({ ref, tone = 'accent' }: Props) {
  const colors = useColors();
  const [size, onLayout] = useViewSize();
  const skeleton = useGlidingSkeleton(size, MIN_DRAWN_CONFIDENCE);
  const bones = usePoints(skeleton, BONES);
  const joints = usePoints(skeleton, JOINTS);
  useImperativeHandle(ref, () => ({ show: skeleton.show }), [skeleton.show]);

  return (
    <View style={styles.cover} onLayout={onLayout} aria-hidden testID="skeleton">
      <Canvas style={styles.canvas}>
        <Group style="stroke" strokeCap="round">
          {/* The dark edge keeps it visible against a bright wall. */}
          <Points mode="lines" points={bones} color={colors.scrim} strokeWidth={8} />
          <Points mode="points" points={joints} color={colors.scrim} strokeWidth={13} />
          <Points mode="lines" points={bones} color={colors[tone]} strokeWidth={5} />
          <Points mode="points" points={joints} color={colors.text} strokeWidth={10} />
        </Group>
      </Canvas>
    </View>
  );
});

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  canvas: { flex: 1 },
});
