import type { Side } from '@/features/pose/types';

import type { ExerciseRules } from '../types';
import { type Arm, ARM_JOINTS, measureArms } from './arms';
import type { Body } from './body';
import { clamp, distance, elevation } from './geometry';
import { createRepCounter, type Judge, type Verdict } from './repeating';
import { slopeFrom } from './slope';
import { createSpell } from './spell';

// The elbow's angle, in degrees.
const BENT = 110;
const STRAIGHT = 150;
const START_POSE = 140;
const REAL_TRY = 132;
const HALFWAY_UP = 125;

/** How far the shoulders close on the hands and part from them again, in arm lengths. */
const MIN_PRESS = 0.08;
/** In a pushup the shoulders make that move. In a curl, a press or a row, the hands do. */
const MIN_SHOULDER_SHARE_OF_PRESS = 0.55;

// Degrees above level. A steep incline pushup stays under the first, and a chair dip does not.
const MAX_SLOPE = 55;
const MIN_SUPPORTING_ARM = 20;

const MIN_DIP_MS = 60;
const UPRIGHT_MS = 300;
const STALL_MS = 1500;

const HINTS = {
  notInPosition: 'Get down on straight arms',
  shallow: 'Go lower',
  notUp: 'Straighten your arms',
  handsMoved: 'Keep your hands on the floor',
};

type ArmsBySide = Partial<Record<Side, Arm>>;

/** One trip of the shoulders from the top down and back. */
interface Dip {
  tops: ArmsBySide;
  bottoms: ArmsBySide;
  bentSides: Set<Side>;
  lowestBend: number;
  cameHalfwayUp: boolean;
  startedAt: number | null;
  lastSeenAt: number;
}

function dipFrom(arms: Arm[], earlierTops: ArmsBySide = {}): Dip {
  return {
    tops: { ...earlierTops, ...Object.fromEntries(arms.map((arm) => [arm.side, arm])) },
    bottoms: {},
    bentSides: new Set(),
    lowestBend: Infinity,
    cameHalfwayUp: false,
    startedAt: null,
    lastSeenAt: 0,
  };
}

const press = ({ wrist, shoulder }: Arm): number => wrist.y - shoulder.y;
const reach = ({ wrist, shoulder }: Arm): number => distance(wrist, shoulder);
const bearsWeight = (arm: Arm): boolean => elevation(arm.wrist, arm.shoulder) >= MIN_SUPPORTING_ARM;

function isUpright(body: Body): boolean {
  return slopeFrom(body, 'hip') > MAX_SLOPE || slopeFrom(body, 'ankle') > MAX_SLOPE;
}

/** An arm that reaches as far as when it was last straight is straight, wherever the elbow is drawn. */
function isStraight(arm: Arm, { tops }: Dip): boolean {
  const top = tops[arm.side];
  const asBefore =
    top && top.extension > STRAIGHT && arm.extension > START_POSE && reach(arm) >= reach(top);
  return bearsWeight(arm) && arm.bend >= BENT && (arm.extension > STRAIGHT || !!asBefore);
}

/** Going down and coming up are judged together, which cancels a phone that drifts. */
function pushedBody(arm: Arm, dip: Dip): boolean {
  const [top, bottom] = [dip.tops, dip.bottoms].map(
    (arms) => arms[arm.side] ?? arms.left ?? arms.right
  );
  if (!top || !bottom) return false;
  const [down, up] = [press(top) - press(bottom), press(arm) - press(bottom)];
  const shoulderTravel = 2 * bottom.shoulder.y - top.shoulder.y - arm.shoulder.y;
  return (
    Math.min(down, up) >= MIN_PRESS * arm.length &&
    shoulderTravel >= MIN_SHOULDER_SHARE_OF_PRESS * (down + up)
  );
}

function followDip(dip: Dip, arms: Arm[], ts: number): void {
  dip.startedAt ??= ts;
  dip.lastSeenAt = ts;
  for (const arm of arms) {
    const bottom = dip.bottoms[arm.side];
    if (arm.bend <= START_POSE && (!bottom || press(arm) < press(bottom)))
      dip.bottoms[arm.side] = arm;
    if (arm.bend < BENT) dip.bentSides.add(arm.side);
    dip.lowestBend = Math.min(dip.lowestBend, arm.bend);
  }
}

/** The verdict on a dip that these arms end, or null while it goes on. */
function judgeTop(dip: Dip, arms: Arm[], ts: number): Verdict | null {
  const straight = arms.filter((arm) => isStraight(arm, dip));
  const lasted = dip.lastSeenAt - (dip.startedAt ?? ts) >= MIN_DIP_MS;
  const bentArmIsSeen = arms.some(({ side }) => dip.bentSides.has(side));
  const pushers = straight.filter(({ side }) => dip.bentSides.has(side) || !bentArmIsSeen);
  const deep = lasted && dip.bentSides.size > 0;
  const noArmLags = arms.every(({ extension }) => extension > HALFWAY_UP);
  if (deep && noArmLags && pushers.some((arm) => pushedBody(arm, dip)))
    return { progress: 0, paid: true };
  if (straight.length < arms.length) return null;
  if (deep) return { progress: 0, hint: HINTS.handsMoved };
  return { progress: 0, hint: lasted && dip.lowestBend < REAL_TRY ? HINTS.shallow : undefined };
}

function createJudge(): Judge {
  const waitingFor = createSpell();
  const uprightFor = createSpell();
  const stalledFor = createSpell();
  let dip: Dip | null = null;

  return (body) => {
    const { ts } = body;
    const arms = measureArms(body);
    const upright = isUpright(body);
    if (uprightFor(upright, ts) >= UPRIGHT_MS) dip = null;
    if (!dip && !upright && arms.every((arm) => arm.extension > START_POSE && bearsWeight(arm)))
      dip = dipFrom(arms);
    const waited = waitingFor(!dip, ts) >= STALL_MS;
    if (!dip) return { progress: 0, hint: waited ? HINTS.notInPosition : undefined };

    const verdict = upright ? null : judgeTop(dip, arms, ts);
    if (verdict) {
      dip = dipFrom(arms, dip.tops);
      return verdict;
    }
    followDip(dip, arms, ts);
    const bend = Math.min(...arms.map((arm) => arm.bend));
    const rising = dip.bentSides.size > 0;
    const stalled = stalledFor(rising && bend > HALFWAY_UP, ts) >= STALL_MS;
    if (!rising) return { progress: clamp((STRAIGHT - bend) / (STRAIGHT - BENT), 0, 1) / 2 };
    const sinksAgain = dip.cameHalfwayUp && bend < BENT;
    dip.cameHalfwayUp = bend > HALFWAY_UP + 5 || (dip.cameHalfwayUp && !sinksAgain);
    const risen = clamp((bend - dip.lowestBend) / (STRAIGHT - dip.lowestBend), 0, 1);
    return { progress: 0.5 + risen / 2, hint: sinksAgain || stalled ? HINTS.notUp : undefined };
  };
}

export const pushup: ExerciseRules = {
  joints: [...ARM_JOINTS],
  createCounter: () => createRepCounter(createJudge),
};
