import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Platform } from 'react-native';
import {
  type CameraDevice,
  type Orientation,
  type ReadonlyFrameProcessor,
  useFrameProcessor,
} from 'react-native-vision-camera';
import { useRunOnJS, Worklets } from 'react-native-worklets-core';

import { type PackedPose, unpackPose } from '../../lib/packedPose';
import type { Attention, PoseSourceProps, SourceFault } from '../../types';
import { createFrameHandler } from './frameHandler';
import { type BoxedModels, loadModels } from './models';
import { turnOf } from './orientation';
import { sharedResizer } from './resizer';
import type { Turns } from './useTurns';

const NANOSECONDS_PER_MS = 1e6;

function ignoreFrame(): void {
  'worklet';
}

/**
 * An Android frame's orientation includes whatever turn the screen had when the camera started, so
 * the sensor's is used instead. That one is reported the other way round.
 */
function platformFacts(sensor: Orientation) {
  return Platform.OS === 'android'
    ? { ticksPerMs: NANOSECONDS_PER_MS, sensorTurn: (360 - turnOf(sensor)) % 360 }
    : { ticksPerMs: 1, sensorTurn: null };
}

/** The session writes it after each pose, and the camera's thread reads it for the next. */
function shareAttention(first: Attention) {
  const shared = Worklets.createSharedValue(first);
  return { shared, set: (next: Attention) => void (shared.value = next) };
}

export function usePoseProcessor(
  { sensorOrientation }: CameraDevice,
  { heldTurn, previewTurn }: Turns,
  props: PoseSourceProps
): ReadonlyFrameProcessor {
  // A new listener must not make a new worklet, which would forget where the body is.
  const latest = useRef({ ...props, previewTurn });
  useLayoutEffect(() => {
    latest.current = { ...props, previewTurn };
  });
  const [attention] = useState(() => shareAttention(props.attention()));
  const onFault = useRunOnJS((fault: SourceFault) => latest.current.onFault(fault), []);
  const onPose = useRunOnJS((pose: PackedPose, isMirrored: boolean) => {
    const { active, onFrame, previewTurn } = latest.current;
    // The preview is always a mirror, and only an iPhone's frames are.
    if (active) onFrame({ ...unpackPose(pose), previewFlipped: !isMirrored, previewTurn });
    attention.set(latest.current.attention());
  }, []);

  const [models, setModels] = useState<BoxedModels | null>(null);
  useEffect(() => {
    loadModels().then(setModels, () => latest.current.onFault('model'));
  }, []);

  const { resize } = sharedResizer();
  const handleFrame = useMemo(() => {
    if (!models) return ignoreFrame;
    const facts = { ...platformFacts(sensorOrientation), heldTurn };
    return createFrameHandler({
      ...facts,
      models,
      resize,
      attention: attention.shared,
      onPose,
      onFault,
    });
  }, [models, resize, attention, sensorOrientation, heldTurn, onPose, onFault]);
  return useFrameProcessor(handleFrame, [handleFrame]);
}
