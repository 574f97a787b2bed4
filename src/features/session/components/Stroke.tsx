import { View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

export type Spot = readonly [x: number, y: number];

interface Props {
  from: Spot;
  /** Left out for a dot. */
  to?: Spot;
  weight: number;
  /** Points for each unit of the drawing. */
  unit: number;
  tone: Tone;
}

/** A line with round ends: all that the drawings of bodies and phones are made from. */
export function Stroke({ from, to = from, weight, unit, tone }: Props) {
  const [across, down] = [to[0] - from[0], to[1] - from[1]];
  const [width, height] = [(Math.hypot(across, down) + weight) * unit, weight * unit];
  return (
    <View
      style={{
        position: 'absolute',
        left: (from[0] + across / 2) * unit - width / 2,
        top: (from[1] + down / 2) * unit - height / 2,
        width,
        height,
        borderRadius: height / 2,
        backgroundColor: useColors()[tone],
        transform: [{ rotate: `${Math.atan2(down, across)}rad` }],
      }}
    />
  );
}
