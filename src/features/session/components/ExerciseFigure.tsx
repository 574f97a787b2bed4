import { View } from 'react-native';

import type { LimbJoint } from '@/features/pose/types';
import type { Exercise } from '@/shared/exercises';
import type { Tone } from '@/theme/colors';

import { type Spot, Stroke } from './Stroke';

type Part = LimbJoint | 'head' | 'toe';

/** Every figure is drawn side-on in a box of this size, with the floor along its bottom edge. */
export const FIGURE_BOX = { width: 100, height: 72 };

const FIGURES: Record<Exercise, Record<Part, Spot>> = {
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

const HEAD_SIZE = 14;
const LIMB_WEIGHT = 6;
const BONES: [from: Part, to: Part, weight: number][] = [
  ['head', 'head', HEAD_SIZE],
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
  // Only as tall as the figure, so that one lying down can be centred too.
  const top = figure.head[1] - HEAD_SIZE / 2;
  const spot = (part: Part): Spot => [figure[part][0], figure[part][1] - top];
  return (
    <View aria-hidden style={{ width, height: (FIGURE_BOX.height - top) * unit }}>
      {BONES.map(([from, to, weight]) => (
        <Stroke
          key={from + to}
          from={spot(from)}
          to={spot(to)}
          weight={weight}
          unit={unit}
          tone={tone}
        />
      ))}
    </View>
  );
}
