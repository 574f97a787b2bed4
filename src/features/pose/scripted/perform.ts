import { KEYPOINT_NAMES } from '../lib/keypointNames';
import type { Keypoint, PoseFrame } from '../types';
import { movesOf } from './moves';
import { STANDING } from './postures';
import { FOCAL_LENGTH, fromCamera, pictureSize, project } from './projection';
import { confidenceIn, isDroppedOut, jitter } from './visibility';
import { jointsOf } from './skeleton';
import type { Filming, Script, Stage } from './types';
import { minus, plus, point, turned } from './vectors';
import { headingOf } from './walking';

/** Side-on to a level camera, where angles and drops in the picture are the true ones. */
export const DEFAULT_FILMING: Filming = {
  yaw: 90,
  distance: 2.5,
  height: 0.8,
  pitch: 0,
  pan: 0,
  orientation: 'portrait',
  fps: 15,
  seed: 1,
  startTs: 0,
  withSize: true,
  withWorld: true,
  previewFlipped: false,
  signal: 'body',
  noise: 0,
  dropouts: null,
  confidence: {},
  brightness: 0.5,
};

export interface Performance {
  durationMs: number;
  /** Null while the source is silent. */
  frameAt(ms: number): PoseFrame | null;
}

function keypointsOf(
  { posture, place, yaw, camera }: Stage,
  filming: Filming,
  ms: number
): Keypoint[] {
  const size = pictureSize(filming.orientation);
  const joints = jointsOf(posture);
  const see = (joint: Stage['place']) =>
    fromCamera(plus(place, turned(joint, headingOf(yaw))), camera);
  const hips = see(posture.hips);
  const keypoints = KEYPOINT_NAMES.map((name, index) => {
    const exact = see(joints[name]);
    const [dx, dy, dz] = [0, 1, 2].map((axis) => jitter(filming.seed, ms, index, axis));
    const seen = plus(exact, point(dx, dy), (filming.noise * exact.z) / FOCAL_LENGTH);
    const world = plus(
      minus(seen, hips),
      point(0, 0, dz),
      (filming.noise * exact.z) / FOCAL_LENGTH
    );
    const { x, y } = project(seen, size);
    const inside = x >= 0 && x <= size.width && y >= 0 && y <= size.height;
    const confidence = inside ? confidenceIn(filming, name, ms) : 0;
    return { name, x, y, confidence, ...(filming.withWorld && { world }) };
  });
  return keypoints.some(({ confidence }) => confidence > 0) ? keypoints : [];
}

function film(stage: Stage, filming: Filming, ms: number): PoseFrame | null {
  if (filming.signal === 'silent') return null;
  const lost = filming.signal === 'absent' || isDroppedOut(filming, ms);
  return {
    keypoints: lost ? [] : keypointsOf(stage, filming, ms),
    ts: filming.startTs + ms,
    brightness: filming.brightness,
    previewFlipped: filming.previewFlipped,
    ...(filming.withSize && { size: pictureSize(filming.orientation) }),
  };
}

/** The body starts standing, unless the first move says otherwise, and stays as the last leaves it. */
export function createPerformance(script: Script, changes: Partial<Filming> = {}): Performance {
  const filming = { ...DEFAULT_FILMING, ...changes };
  let stage: Stage = { posture: STANDING, place: point(0, 0), yaw: filming.yaw, camera: filming };
  let durationMs = 0;
  const timeline = movesOf(script).map((move) => {
    const entry = { move, start: stage, startMs: durationMs };
    stage = { ...stage, ...move.at(1, stage) };
    durationMs += move.ms;
    return entry;
  });
  return {
    durationMs,
    frameAt(ms) {
      const { move, start, startMs } =
        timeline.find((entry) => ms < entry.startMs + entry.move.ms) ??
        timeline[timeline.length - 1];
      const share = ms < durationMs ? (ms - startMs) / move.ms : 1;
      return film({ ...start, ...move.at(share, start) }, { ...filming, ...move.visibility }, ms);
    },
  };
}

/** Every frame of a script, at the filming's frame rate. */
export function perform(script: Script, changes: Partial<Filming> = {}): PoseFrame[] {
  const { durationMs, frameAt } = createPerformance(script, changes);
  const fps = changes.fps ?? DEFAULT_FILMING.fps;
  const length = Math.ceil((durationMs * fps) / 1000 - 1e-6);
  return Array.from({ length }, (_, index) => frameAt((index * 1000) / fps)).filter(
    (frame) => frame !== null
  );
}
