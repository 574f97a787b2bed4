import type { Exercise } from '@/shared/exercises';

import { plank } from './plank/rules';
import { pushup } from './pushup/rules';
import { squat } from './squat/rules';
import type { ExerciseRules } from './types';

export const EXERCISE_RULES: Record<Exercise, ExerciseRules> = { squat, pushup, plank };
