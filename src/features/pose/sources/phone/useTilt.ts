import { useState } from 'react';
import { SensorType, useAnimatedSensor } from 'react-native-reanimated';

import { createTiltGauge } from '../../lib/tilt';
import type { Tilt } from '../../types';

/** Frames come no oftener than this. Left on the phone's own axes, a turning screen moves nothing. */
const SENSING = { interval: 60, adjustToInterfaceOrientation: false };

/** Ask with each frame's time. */
export function useTilt(): (ts: number) => Tilt | undefined {
  const { sensor } = useAnimatedSensor(SensorType.GRAVITY, SENSING);
  const [gauge] = useState(createTiltGauge);
  return (ts) => gauge(sensor.get(), ts);
}
