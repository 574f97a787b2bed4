import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { type SkeletonHandle, SkeletonOverlay } from '@/features/pose/components/SkeletonOverlay';
import type { PoseFrame, PoseSource } from '@/features/pose/types';

import { useScene } from '../hooks/useScene';
import type { LiveSession } from '../liveSession';

interface Props {
  session: LiveSession;
  Source: PoseSource;
}

/** The picture and its skeleton. Frames go past React, straight to the session and the overlay. */
export function CameraStage({ session, Source }: Props) {
  const skeleton = useRef<SkeletonHandle>(null);
  const active = useScene(session, ({ status }) => status.kind !== 'stopped');
  const lost = useScene(session, ({ status }) => status.kind === 'lost');
  const restarts = useScene(session, ({ camera }) => camera.restarts);
  const live = useScene(session, ({ camera }) => camera.live);

  const onFrame = useCallback(
    (frame: PoseFrame) => {
      session.onFrame(frame);
      skeleton.current?.show(frame);
    },
    [session]
  );

  // A skeleton left standing by a silent camera would say that the user is still seen.
  useEffect(() => {
    if (!live) skeleton.current?.show(null);
  }, [live]);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill} testID="camera-stage">
      <Source
        key={restarts}
        active={active}
        exercise={session.exercise}
        attention={session.attention}
        onFrame={onFrame}
        onFault={session.onFault}
      />
      <SkeletonOverlay ref={skeleton} tone={lost ? 'warning' : 'accent'} />
    </View>
  );
}
