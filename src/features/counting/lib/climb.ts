import type { Stance } from './stance';

/** Speed is measured over at least this long, or jitter would pass for it. */
const MIN_SPAN_MS = 90;

function heightsOf({ hipY, overKnees, overAnkles }: Stance): number[] {
  return [-hipY, -hipY - overKnees, -hipY - overAnkles];
}

/** Gives the thigh lengths a second at which hips, knees and feet all rise, or all fall, else 0. */
export function createClimbMeter(): (straight: boolean, stance: Stance, ts: number) => number {
  let mark: { heights: number[]; ts: number } | null = null;
  return (straight, stance, ts) => {
    const from = mark;
    if (from && straight && ts - from.ts < MIN_SPAN_MS) return 0;
    const heights = heightsOf(stance);
    mark = straight ? { heights, ts } : null;
    if (!from || !straight) return 0;
    const rises = heights.map((height, at) => height - from.heights[at]).filter(Number.isFinite);
    const shared = Math.max(0, Math.min(...rises)) + Math.min(0, Math.max(...rises));
    return (shared / stance.thigh / (ts - from.ts)) * 1000;
  };
}
