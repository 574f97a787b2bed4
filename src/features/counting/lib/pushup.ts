import type { Side } from '@/features/pose/types';
import { clamp } from '@/shared/math';

import type { ExerciseRules } from '../types';
import { type Arm, ARM_JOINTS, measureArms } from './arms';
import { type Body, shoulderWidth } from '../body/body';
import { bearsWeight, heightOf, pressedBody, reachOf } from './press';
import { createRepCounter, type Judge, type Verdict } from './repeating';
import { slopeFrom } from './slope';
import { createSpell } from './spell';

// The elbow's angle, in degrees.
const BENT = 110;
const STRAIGHT = 150;
const NEARLY_STRAIGHT = 140;
const MOSTLY_UP = 136;
const REAL_TRY = 132;
const HALFWAY_UP = 125;

/** Degrees above level. A steep incline pushup stays under it, and a chair dip does not. */
const MAX_SLOPE = 55;
/** An arm that looks straight at this share of its reach is bending toward the camera. */
const FORESHORTENED = 0.75;

/** A dip seen for less than this is one bad frame. */
const MIN_DIP_MS = 60;
const UPRIGHT_MS = 300;
const STALL_MS = 1500;

const HINTS = {
  notInPosition: 'Get down on straight arms',
  shallow: 'Go lower',
  notUp: 'Straighten your arms',
  handsMoved: 'Keep your hands on the floor',
  headOn: 'Turn side-on',
};

type ArmsBySide = Partial<Record<Side, Arm>>;

/** One trip of the shoulders from the top down and back. */
interface Dip {
  tops: ArmsBySide;
  /** For each arm, the shortest reach at which it has been seen straight. */
  straightReach: Record<Side, number>;
  bottoms: ArmsBySide;
  bentSides: Set<Side>;
  lowestBend: number;
  cameHalfwayUp: boolean;
  startedAt: number | null;
  seenForMs: number;
}

function dipFrom(arms: Arm[], earlier?: Dip): Dip {
  const tops = { ...earlier?.tops };
  const straightReach = { left: Infinity, right: Infinity, ...earlier?.straightReach };
  for (const arm of arms) {
    tops[arm.side] = arm;
    if (arm.extension <= STRAIGHT) continue;
    straightReach[arm.side] = Math.min(straightReach[arm.side], reachOf(arm));
  }
  return {
    tops,
    straightReach,
    bottoms: {},
    bentSides: new Set(),
    lowestBend: Infinity,
    cameHalfwayUp: false,
    startedAt: null,
    seenForMs: 0,
  };
}

function isUpright(body: Body): boolean {
  return slopeFrom(body, 'hip') > MAX_SLOPE || slopeFrom(body, 'ankle') > MAX_SLOPE;
}

const isNearlyStraight = (arm: Arm): boolean => arm.extension > NEARLY_STRAIGHT && bearsWeight(arm);

/** The far arm is often drawn straight too soon, so the other must be at least halfway up. */
const noArmLags = (arms: Arm[]): boolean => arms.every(({ extension }) => extension > HALFWAY_UP);

/** An arm that reaches as far as when it was straight is straight, wherever its elbow is drawn. */
function isStraight(arm: Arm, { straightReach }: Dip): boolean {
  if (!isNearlyStraight(arm) || arm.bend < BENT) return false;
  return arm.extension > STRAIGHT || reachOf(arm) >= straightReach[arm.side];
}

/** The far arm is hidden at the bottom, so it may show the top once the arm that bent is most of the way up. */
function completesRep(dip: Dip, arms: Arm[]): boolean {
  const hasBent = ({ side }: Arm) => dip.bentSides.has(side);
  const bottoms = Object.values(dip.bottoms).filter(hasBent);
  const mostlyUp = arms.filter(hasBent).every(({ extension }) => extension > MOSTLY_UP);
  return (mostlyUp ? arms : arms.filter(hasBent)).some(
    (arm) =>
      isStraight(arm, dip) &&
      bottoms.some((bottom) => pressedBody(dip.tops[arm.side] ?? arm, bottom, arm))
  );
}

/** The verdict on a dip that these arms end, or null while it goes on. */
function judgeTop(dip: Dip, arms: Arm[]): Verdict | null {
  const straight = arms.filter((arm) => isStraight(arm, dip));
  if (straight.length === 0 || !noArmLags(arms)) return null;
  if (dip.seenForMs < MIN_DIP_MS) return { progress: 0 };
  if (dip.bentSides.size === 0) {
    return { progress: 0, hint: dip.lowestBend < REAL_TRY ? HINTS.shallow : undefined };
  }
  if (completesRep(dip, arms)) return { progress: 0, paid: true };
  return straight.length === arms.length ? { progress: 0, hint: HINTS.handsMoved } : null;
}

function noteDescent(dip: Dip, arms: Arm[], ts: number): void {
  dip.startedAt ??= ts;
  dip.seenForMs = ts - dip.startedAt;
  for (const arm of arms.filter(({ bend }) => bend <= NEARLY_STRAIGHT)) {
    const bottom = dip.bottoms[arm.side];
    if (!bottom || heightOf(arm) < heightOf(bottom)) dip.bottoms[arm.side] = arm;
    if (arm.bend < BENT) dip.bentSides.add(arm.side);
    dip.lowestBend = Math.min(dip.lowestBend, arm.bend);
  }
}

function createJudge(): Judge {
  const waitingFor = createSpell();
  const uprightFor = createSpell();
  const hoveringFor = createSpell();
  let dip: Dip | null = null;
  let longestReach = 0;

  function coach(current: Dip, bend: number, ts: number): Verdict {
    const stalled = hoveringFor(bend >= BENT && bend < NEARLY_STRAIGHT, ts) >= STALL_MS;
    if (current.bentSides.size === 0) {
      const sunk = clamp((STRAIGHT - bend) / (STRAIGHT - BENT), 0, 1);
      return { progress: sunk / 2, hint: stalled ? HINTS.shallow : undefined };
    }
    const sinksAgain = current.cameHalfwayUp && bend < BENT;
    current.cameHalfwayUp = !sinksAgain && (current.cameHalfwayUp || bend > HALFWAY_UP);
    const risen = clamp((bend - current.lowestBend) / (STRAIGHT - current.lowestBend), 0, 1);
    return { progress: 0.5 + risen / 2, hint: sinksAgain || stalled ? HINTS.notUp : undefined };
  }

  function hidesBend(body: Body, arms: Arm[]): boolean {
    const reach = Math.max(...arms.map(reachOf));
    longestReach = Math.max(longestReach, reach);
    return reach < FORESHORTENED * longestReach && shoulderWidth(body) > longestReach / 2;
  }

  return (body) => {
    const { ts } = body;
    const arms = measureArms(body);
    const upright = isUpright(body);
    if (uprightFor(upright, ts) >= UPRIGHT_MS) dip = null;
    if (!dip && !upright && arms.some(isNearlyStraight) && noArmLags(arms)) {
      dip = dipFrom(arms);
      longestReach = 0;
    }
    const waited = waitingFor(!dip, ts) >= STALL_MS;
    if (!dip) return { progress: 0, hint: waited ? HINTS.notInPosition : undefined };

    const verdict = upright ? null : judgeTop(dip, arms);
    if (!verdict) {
      noteDescent(dip, arms, ts);
      return coach(dip, Math.min(...arms.map(({ bend }) => bend)), ts);
    }
    dip = dipFrom(arms, dip);
    hoveringFor(false, ts);
    return hidesBend(body, arms) && !verdict.paid ? { progress: 0, hint: HINTS.headOn } : verdict;
  };
}

export const pushup: ExerciseRules = {
  joints: [...ARM_JOINTS],
  placementJoints: [...ARM_JOINTS],
  createCounter: () => createRepCounter(createJudge),
};
