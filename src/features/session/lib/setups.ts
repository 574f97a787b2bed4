import { type Exercise, PLANK_SECONDS_PER_REP } from '@/shared/exercises';

interface Setup {
  /** A body on the floor is long and low, so the phone stands on its side. */
  onTheFloor: boolean;
  distance: string;
  /** What earns a rep, for the Exercise Picker. */
  rule: string;
  placement: string;
}

export const SETUPS: Record<Exercise, Setup> = {
  squat: {
    onTheFloor: false,
    distance: '2.5 m',
    rule: 'Half squats count too',
    placement: 'Prop the phone upright.\nStand facing it or side-on.',
  },
  pushup: {
    onTheFloor: true,
    distance: '2 m',
    rule: 'On toes, knees or an incline',
    placement: 'Prop the phone on its side.\nGet down side-on to it.',
  },
  plank: {
    onTheFloor: true,
    distance: '2 m',
    rule: `On forearms or hands. A break restarts the ${PLANK_SECONDS_PER_REP} s`,
    placement: 'Prop the phone on its side.\nHold side-on to it.',
  },
};
