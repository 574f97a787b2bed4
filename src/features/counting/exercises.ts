import type { Exercise } from '@/shared/exercises';

import { plank } from './lib/plank';
import { pushup } from './lib/pushup';
import { squat } from './lib/squat';
import type { ExerciseRules } from './types';

export const EXERCISE_RULES: Record<Exercise, ExerciseRules> = { squat, pushup, plank };
