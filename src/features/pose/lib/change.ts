import type { Box } from './box';
import { CELL_SIDE, type Thumbnail } from './thumbnail';

/** Tells a picture that needs the model from one that shows what the model last saw. */
export interface ChangeWatch {
  /** The cells of the picture that the model last saw. */
  seen: Uint8Array;
  /** How much each cell changes with no body moving: from noise, a television or a shaking phone. */
  flicker: Float32Array;
}

// In grey levels. A dim picture has less contrast, so less change must do.
const LEAST_CHANGE = 4;
const LEAST_CHANGE_PER_BRIGHTNESS = 16;
const CHANGE_OVER_FLICKER = 1.5;
/** A cell that flickers this much shows a screen, and tells nothing. */
const MOST_FLICKER = 40;
/** What is left of a cell's flicker after each look that does not show it again. */
const FLICKER_KEPT = 0.9;
/** A moving body changes the cells along its outline, whose number grows with the area's side. */
const CHANGED_CELLS_PER_SIDE = 0.25;
const FEWEST_CHANGED_CELLS = 2;

export function createChangeWatch(): ChangeWatch {
  'worklet';
  return { seen: new Uint8Array(0), flicker: new Float32Array(0) };
}

/** How many cells of an area have changed, and how many it has. */
function countChanges({ seen, flicker }: ChangeWatch, thumbnail: Thumbnail, area: Box): number[] {
  'worklet';
  const { cells, width, brightness } = thumbnail;
  const columns = Math.floor(width / CELL_SIDE);
  const left = Math.max(0, Math.floor(area.left / CELL_SIDE));
  const right = Math.min(columns, Math.ceil(area.right / CELL_SIDE));
  const bottom = Math.min(cells.length / columns, Math.ceil(area.bottom / CELL_SIDE));
  const least = LEAST_CHANGE + LEAST_CHANGE_PER_BRIGHTNESS * brightness;
  let [changed, all] = [0, 0];
  for (let row = Math.max(0, Math.floor(area.top / CELL_SIDE)); row < bottom; row++) {
    for (let at = row * columns + left; at < row * columns + right; at++, all++) {
      const beyondFlicker =
        Math.abs(cells[at] - seen[at]) > least + CHANGE_OVER_FLICKER * flicker[at];
      if (beyondFlicker && flicker[at] < MOST_FLICKER) changed++;
    }
  }
  return [changed, all];
}

/** How much `area` has changed outside the `ignored` boxes. Under 1 is no more than chance. */
export function changeIn(
  watch: ChangeWatch,
  thumbnail: Thumbnail,
  area: Box,
  ignored: Box[]
): number {
  'worklet';
  if (watch.seen.length !== thumbnail.cells.length) return Infinity;
  const [changed, all] = countChanges(watch, thumbnail, area);
  const excused = ignored.reduce((sum, box) => sum + countChanges(watch, thumbnail, box)[0], 0);
  return (changed - excused) / (FEWEST_CHANGED_CELLS + CHANGED_CELLS_PER_SIDE * Math.sqrt(all));
}

/** The model has seen this picture. If it found nothing new, whatever had changed is flicker. */
export function noteSeen(watch: ChangeWatch, { cells }: Thumbnail, nothingNew: boolean): void {
  'worklet';
  const { seen, flicker } = watch;
  watch.seen = cells;
  if (seen.length !== cells.length) {
    watch.flicker = new Float32Array(cells.length);
  } else if (nothingNew) {
    for (let at = 0; at < cells.length; at++) {
      flicker[at] = Math.max(Math.abs(cells[at] - seen[at]), FLICKER_KEPT * flicker[at]);
    }
  }
}
