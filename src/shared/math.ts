export const DEGREES_PER_RADIAN = 180 / Math.PI;

export function clamp(value: number, lowest: number, highest: number): number {
  return Math.min(highest, Math.max(lowest, value));
}

export function mean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function median(values: number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

// NaN stands for a measure that could not be taken. These give NaN only when none was.

export function meanOfKnown(values: number[]): number {
  return mean(values.filter(Number.isFinite));
}

export function mostOfKnown(values: number[]): number {
  const known = values.filter(Number.isFinite);
  return known.length > 0 ? Math.max(...known) : NaN;
}

/** Moves toward `target` as a low-pass filter does: by time, whatever the frame rate. */
export function ease(value: number, target: number, elapsedMs: number, lagMs: number): number {
  if (!Number.isFinite(value)) return target;
  if (!Number.isFinite(target)) return value;
  return target + (value - target) * Math.exp(-elapsedMs / lagMs);
}
