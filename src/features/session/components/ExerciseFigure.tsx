import { View } from 'react-native';

import type { LimbJoint } from '@/features/pose/types';
import type { Exercise } from '@/shared/exercises';
import type { Tone } from '@/theme/colors';

import { type Spot, Stroke } from './Stroke';

type Part = LimbJoint | 'head' | 'toe';

/** Every figure is drawn side-on in a box of this size, with the floor along its bottom edge. */
export const FIGURE_BOX = { width: 100, height: 72 };

export const FIGURES: Record<Exercise, Record<Part, Spot>> = {
  squat: {
    head: [43, 8],
    shoulder: [50, 21],
    elbow: [36, 24],
    wrist: [22, 23],
    hip: [65, 45],
    knee: [43, 48],
    ankle: [52, 69],
    toe: [44, 69],
  },
  pushup: {
    head: [10, 32],
    shoulder: [23, 39],
    elbow: [30, 54],
    wrist: [22, 69],
    hip: [52, 49],
    knee: [73, 56],
    ankle: [94, 63],
    toe: [92, 69],
  },
  plank: {
    head: [11, 45],
    shoulder: [25, 50],
    elbow: [25, 69],
    wrist: [9, 69],
    hip: [53, 55],
    knee: [74, 59],
    ankle: [94, 63],
    toe: [92, 69],
  },
};

const LIMB_WEIGHT = 6;
const BONES: [from: Part, to: Part, weight: number][] = [
  ['head', 'head', 14],
  ['shoulder', 'hip', 9],
  ['shoulder', 'elbow', LIMB_WEIGHT],
  ['elbow', 'wrist', LIMB_WEIGHT],
  ['hip', 'knee', 7.5],
  ['knee', 'ankle', LIMB_WEIGHT],
  ['ankle', 'toe', LIMB_WEIGHT],
];

interface Props {
  exercise: Exercise;
  width: number;
  tone: Tone;
}

export function ExerciseFigure({ exercise, width, tone }: Props) {
  const figure = FIGURES[exercise];
  const unit = width / FIGURE_BOX.width;
  return (
    <View aria-hidden style={{ width, height: FIGURE_BOX.height * unit }}>
      {BONES.map(([from, to, weight]) => (
        <Stroke
          key={from + to}
          from={figure[from]}
          to={figure[to]}
          weight={weight}
          unit={unit}
          tone={tone}
        />
      ))}
    </View>
  );
}
