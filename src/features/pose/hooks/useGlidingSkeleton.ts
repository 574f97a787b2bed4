import { useCallback, useRef } from 'react';
import {
  Easing,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { KEYPOINT_NAMES } from '../lib/keypointNames';
import { onPreview } from '../lib/letterbox';
import type { KeypointName, Point, PoseFrame, Size } from '../types';

/** Any longer and the skeleton would trail a body that has just begun to move. */
const MAX_GLIDE_MS = 180;
/** In points. Less is the model's tremor, and ignoring it lets the canvas rest during a plank. */
const MIN_MOVE = 3;

export interface GlidingSkeleton {
  /** x and y on the preview for each of KEYPOINT_NAMES, moving between frames. */
  places: SharedValue<number[]>;
  drawn: SharedValue<boolean[]>;
  show(frame: PoseFrame | null): void;
}

/** Follows frames on the UI thread, with no render. */
export function useGlidingSkeleton(view: Size | null, minConfidence: number): GlidingSkeleton {
  const places = useSharedValue(KEYPOINT_NAMES.flatMap(() => [0, 0]));
  const drawn = useSharedValue<boolean[]>([]);
  const last = useRef<{ ts: number; targets: number[]; isDrawn: boolean[] } | null>(null);

  const show = useCallback(
    (frame: PoseFrame | null) => {
      const before = last.current;
      if (!view || !frame?.size || frame.keypoints.length === 0) {
        last.current = null;
        if (before) drawn.set([]);
        return;
      }
      const { size } = frame;
      const joints = KEYPOINT_NAMES.map((name) =>
        frame.keypoints.find((each) => each.name === name && Number.isFinite(each.x + each.y))
      );
      const targets = joints.flatMap((joint) => {
        const { x, y } = onPreview(joint ?? { x: 0, y: 0 }, size, view, frame);
        return [x, y];
      });
      const isDrawn = joints.map((joint) => (joint?.confidence ?? -1) >= minConfidence);
      const still = before?.targets.every((was, at) => Math.abs(targets[at] - was) < MIN_MOVE);
      last.current = { ts: frame.ts, targets: before && still ? before.targets : targets, isDrawn };

      if (isDrawn.join() !== before?.isDrawn.join()) drawn.set(isDrawn);
      if (still) return;
      const duration = Math.min(frame.ts - (before?.ts ?? frame.ts), MAX_GLIDE_MS);
      places.set(duration > 0 ? withTiming(targets, { duration, easing: Easing.linear }) : targets);
    },
    [view, minConfidence, places, drawn]
  );
  return { places, drawn, show };
}

/** The points of each group whose joints are all drawn: pairs for bones, singles for dots. */
export function usePoints(
  { places, drawn }: GlidingSkeleton,
  groups: KeypointName[][]
): SharedValue<Point[]> {
  const indexed = groups.map((group) => group.map((name) => KEYPOINT_NAMES.indexOf(name)));
  return useDerivedValue(() => {
    const [at, isDrawn] = [places.get(), drawn.get()];
    return indexed
      .filter((group) => group.every((index) => isDrawn[index]))
      .flatMap((group) => group.map((index) => ({ x: at[index * 2], y: at[index * 2 + 1] })));
  }) as SharedValue<Point[]>;
}
