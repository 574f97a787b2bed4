import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraDevice,
  type CameraRuntimeError,
  useCameraDevice,
  useCameraFormat,
} from 'react-native-vision-camera';

import type { PoseSource, PoseSourceProps, SourceFault } from '../types';
import { usePoseProcessor } from './phone/usePoseProcessor';
import { useTilt } from './phone/useTilt';
import { useTurns } from './phone/useTurns';

/** 4:3 uses the whole sensor, and anything larger would only be scaled down. */
const FORMAT = [{ videoResolution: { width: 640, height: 480 } }, { fps: 30 }];

const FAULTS: Partial<Record<CameraRuntimeError['code'], SourceFault>> = {
  'permission/camera-permission-denied': 'permission',
  'system/camera-is-restricted': 'permission',
  'device/camera-already-in-use': 'interrupted',
  'system/max-cameras-in-use': 'interrupted',
  'system/do-not-disturb-bug': 'interrupted',
};

function FrontCamera({ device, ...props }: PoseSourceProps & { device: CameraDevice }) {
  const { turns, onScreenTurned, onPhoneTurned } = useTurns();
  const format = useCameraFormat(device, FORMAT);
  const tiltAt = useTilt();
  const frameProcessor = usePoseProcessor(device, turns, {
    ...props,
    onFrame: (frame) => props.onFrame({ ...frame, tilt: tiltAt(frame.ts) }),
  });
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      format={format}
      isActive={props.active}
      resizeMode="contain"
      // The resize plugin reads only plain 8-bit frames.
      pixelFormat="yuv"
      enableBufferCompression={false}
      videoHdr={false}
      // Follows gravity, so that poses are upright under the rotation lock too.
      outputOrientation="device"
      frameProcessor={frameProcessor}
      onPreviewOrientationChanged={onScreenTurned}
      onOutputOrientationChanged={onPhoneTurned}
      onError={({ code }) => props.onFault(FAULTS[code] ?? 'camera')}
    />
  );
}

export const CameraPoseSource: PoseSource = (props) => {
  const device = useCameraDevice('front');
  const onFault = useEffectEvent(props.onFault);
  useEffect(() => {
    if (!device) onFault('camera');
  }, [device]);
  return device ? <FrontCamera {...props} device={device} /> : null;
};
