import { clamp } from '@/shared/math';

import { createDurationTimer } from './durationTimer';
import { createStroke, peaksAtTop, type Stroke } from './stroke';
import type { Counter, Refusal, Rep, RepCheck, RepRules, Sample, Try } from './types';

/** A trip from the top and back that is over sooner than this is a bad frame or a bounce. */
const MIN_REP_MS = 340;
/** A frame with a misplaced joint often measures lowest. This many other deep frames outvote it. */
const WITNESSES = 2;
/** A wrong posture is believed after this long. */
const WRONG_POSTURE_MS = 400;
/** How long the user may be stuck, short of the top or out of position, before they are told. */
const STUCK_MS = 2000;
/** Long enough to read a hint from across a room. */
const SHOW_HINT_MS = 2500;

/** The part of a try that is below the top. */
interface Dip<Measured> {
  startedAt: number;
  /** Its lowest frames, the lowest first. */
  lowest: Measured[];
  stroke: Stroke;
  wrongPosture?: Refusal;
}

/** Counts trips from the top to the bottom and back, and says why any other does not count. */
export function createRepCycle<Measured extends Sample>(rules: RepRules<Measured>): Counter {
  const { hints } = rules;
  /** 0 at the top's threshold, and 1 at the bottom's. */
  const levelOf = ({ depth }: Sample) => (depth - rules.top) / (rules.bottom - rules.top);
  const wrongPostureFor = createDurationTimer();
  const waitingFor = createDurationTimer();
  let measure = rules.createMeasure();
  let recent: Measured[] = [];
  let top: Measured | null = null;
  let dip: Dip<Measured> | null = null;
  let refused: { rep: Rep<Measured>; check: RepCheck<Measured> } | null = null;
  let reps = 0;
  let lastTry: Try | null = null;
  let hint: { words: string; until: number } | null = null;
  let ts = 0;

  function endTry(
    { startedAt, lowest: [bottom] }: Pick<Dip<Measured>, 'startedAt' | 'lowest'>,
    refusal?: Refusal
  ): void {
    lastTry = { from: startedAt, to: ts, depth: bottom.depth, refusedBy: refusal?.name ?? null };
    dip = refused = null;
    if (refusal?.hint) hint = { words: refusal.hint, until: ts + SHOW_HINT_MS };
    if (refusal) return;
    reps++;
    hint = null;
  }

  function judge(ended: Dip<Measured>, rep: Rep<Measured>): void {
    const witnesses = ended.lowest.slice(1).filter((sample) => levelOf(sample) >= 1);
    const isOutvoted = ({ rejects }: RepCheck<Measured>) =>
      witnesses.length === WITNESSES && !witnesses.some((bottom) => rejects({ ...rep, bottom }));
    const check = rules.repChecks.find((it) => it.rejects(rep) && !isOutvoted(it));
    const refusal = ended.wrongPosture ?? check;
    if (rep.after.ts - rep.before.ts < MIN_REP_MS) {
      endTry(ended, { name: 'tooBrief', hint: null });
    } else if (levelOf(rep.bottom) < 1) {
      // Going lower would not help a movement that is something else. But the checks are unsure of
      // small movements, so a second in a row is taken for a try.
      const tried = !refusal || lastTry?.refusedBy === 'tooShallow';
      endTry(ended, { name: 'tooShallow', hint: tried ? hints.tooShallow : null });
    } else {
      endTry(ended, refusal);
      refused = check && refusal === check ? { rep, check } : null;
    }
  }

  function reachTop(after: Measured): void {
    if (top && dip?.stroke.isRealTry()) judge(dip, { before: top, bottom: dip.lowest[0], after });
    else if (refused?.check.relents?.(refused.rep, after)) {
      endTry({ startedAt: refused.rep.before.ts, lowest: [refused.rep.bottom] });
    }
    dip = null;
    top = after;
  }

  function followDip(sample: Measured): void {
    if (dip?.stroke.hasSunkAgain()) endTry(dip, { name: 'notBackUp', hint: hints.notBackUp });
    dip ??= { startedAt: ts, lowest: [], stroke: createStroke() };
    dip.lowest = [...dip.lowest, sample]
      .sort((a, b) => levelOf(b) - levelOf(a))
      .slice(0, 1 + WITNESSES);
    dip.stroke.follow(levelOf(sample), ts);
    if (dip.stroke.stalledForMs() >= STUCK_MS) hint = { words: hints.notBackUp, until: ts };
  }

  function noteWrongPosture(wrong: Refusal, forMs: number): void {
    if (forMs < WRONG_POSTURE_MS) return;
    if (dip) dip.wrongPosture = wrong;
    // By now they are doing something else, such as getting up to rest.
    if (dip && forMs >= STUCK_MS) endTry(dip, { name: wrong.name, hint: null });
    if (!dip) top = null;
  }

  function progress(): number {
    if (!dip || dip.wrongPosture) return 0;
    const [level, deepest] = [levelOf(recent[recent.length - 1]), levelOf(dip.lowest[0])];
    return clamp(deepest < 1 ? level / 2 : 1 - level / deepest / 2, 0, 1);
  }

  return {
    update(body) {
      ts = body.ts;
      const wrong = rules.postureChecks.find(({ rejects }) => rejects(body));
      const wrongForMs = wrongPostureFor(Boolean(wrong), ts);
      const sample = wrong ? null : measure(body);
      if (wrong) noteWrongPosture(wrong, wrongForMs);
      if (sample && Number.isFinite(sample.depth)) {
        recent = [...recent.slice(-2), sample];
        if (peaksAtTop(recent, levelOf)) reachTop(recent[1]);
        if (levelOf(sample) <= 0) reachTop(sample);
        else if (top) followDip(sample);
      }

      // Someone who has done reps and is now out of position is resting.
      const words = wrong ? reps === 0 && wrong.hint : hints.notBackUp;
      if (waitingFor(Boolean((wrong || !top) && words), ts) >= STUCK_MS && words)
        hint = { words, until: ts };
    },
    interrupt() {
      measure = rules.createMeasure();
      waitingFor(false, ts);
      recent = [];
      top = dip = refused = hint = null;
    },
    read: () => ({
      activity:
        !top || dip?.wrongPosture ? 'outOfPosition' : dip?.stroke.isRealTry() ? 'working' : 'ready',
      reps,
      heldSeconds: 0,
      progress: progress(),
      hint: hint && ts <= hint.until ? hint.words : null,
      lastTry,
    }),
  };
}
