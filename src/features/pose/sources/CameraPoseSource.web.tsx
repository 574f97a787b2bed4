import { type CSSProperties, useEffect, useEffectEvent, useRef } from 'react';

import type { PoseSource } from '../types';
import { watchWebcam } from './browser/watchWebcam';

const mirror: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
  transform: 'scaleX(-1)',
};

export const CameraPoseSource: PoseSource = (props) => {
  const video = useRef<HTMLVideoElement>(null);
  const attention = useEffectEvent(props.attention);
  const onFrame = useEffectEvent(props.onFrame);
  const onFault = useEffectEvent(props.onFault);

  useEffect(() => {
    if (props.active && video.current)
      return watchWebcam(video.current, { attention, onFrame, onFault });
  }, [props.active]);

  return <video ref={video} style={mirror} autoPlay muted playsInline aria-hidden />;
};
