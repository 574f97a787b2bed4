import type { Exercise } from '@/shared/exercises';

interface Setup {
  /** How the phone stands on the floor. */
  phone: 'upright' | 'sideways';
  distance: string;
  /** What earns a rep, for the Exercise Picker. */
  rule: string;
  placement: string;
}

export const SETUPS: Record<Exercise, Setup> = {
  squat: {
    phone: 'upright',
    distance: '2.5 m',
    rule: 'Half squats count too',
    placement: 'Prop the phone upright.\nStand facing it or side-on.',
  },
  pushup: {
    phone: 'sideways',
    distance: '2 m',
    rule: 'On toes, knees or an incline',
    placement: 'Prop the phone on its side.\nGet down side-on to it.',
  },
  plank: {
    phone: 'sideways',
    distance: '2 m',
    rule: 'On forearms or hands',
    placement: 'Prop the phone on its side.\nHold side-on to it.',
  },
};
