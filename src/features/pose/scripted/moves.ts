import {
  CROUCHING,
  type HipBend,
  onForearms,
  onHands,
  type PushupKind,
  squatting,
  STANDING,
} from './postures';
import { mixPostures, type Posture } from './skeleton';
import type { Move, Visibility, Script } from './types';
import { ease, mix } from './vectors';

const STRAIGHTEN_MS = 400;

export function movesOf(script: Script): Move[] {
  return Array.isArray(script) ? script.flatMap(movesOf) : [script];
}

/** Keeps whatever posture the body is in. */
export const hold = (ms: number): Move => ({ ms, at: () => ({}) });

export const pose = (posture: Posture, ms: number): Move => ({ ms, at: () => ({ posture }) });

export const moveInto = (posture: Posture, ms: number): Move => ({
  ms,
  at: (share, start) => ({ posture: mixPostures(start.posture, posture, ease(share)) }),
});

export const stand = (ms: number): Move => ({
  ms,
  at: (share, start) => ({
    posture: mixPostures(start.posture, STANDING, ease(share, 0, Math.min(1, STRAIGHTEN_MS / ms))),
  }),
});

export interface Tempo {
  reps?: number;
  /** For each rep. */
  ms?: number;
  /** The share of that spent still at each end. A tenth lets a frame catch both ends exactly. */
  rest?: number;
  /** More time at the bottom of each rep. */
  pauseMs?: number;
}

interface Travel {
  from: number;
  bottom: number;
  top: number;
}

/** Reps of any posture that one number describes. Each begins where the last one ended. */
export function repeat(
  postureAt: (value: number) => Posture,
  { from, bottom, top }: Travel,
  { reps = 1, ms = 2000, rest = 0.1, pauseMs = 0 }: Tempo
): Move[] {
  const travel = (start: number, end: number, restMs: number): Move[] => [
    {
      ms: ms * (0.5 - rest),
      at: (share) => ({ posture: postureAt(mix(start, end, ease(share))) }),
    },
    hold(ms * rest + restMs),
  ];
  return Array.from({ length: reps }, (_, rep) => [
    ...travel(rep === 0 ? from : top, bottom, pauseMs),
    ...travel(bottom, top, 0),
  ]).flat();
}

/** Each is the hips' drop below standing, in thigh lengths. */
interface Squat extends Tempo {
  from?: number;
  depth?: number;
  riseTo?: number;
}

export function squat({ from = 0, depth = 0.9, riseTo = 0, ...tempo }: Squat = {}): Move[] {
  return repeat(squatting, { from, bottom: depth, top: riseTo }, tempo);
}

/** `from`, `bottom` and `top` are elbow angles, in degrees. */
interface Pushup extends Tempo, Partial<Travel> {
  kind?: PushupKind;
  flare?: number;
}

export function pushup(options: Pushup = {}): Move[] {
  const { kind, flare, from = 170, bottom = 80, top = 170, ...tempo } = options;
  return repeat((elbow) => onHands({ kind, flare, elbow }), { from, bottom, top }, tempo);
}

interface Plank {
  kind?: 'forearm' | 'high';
  hipAngle?: number;
  bend?: HipBend;
}

export function plank(ms: number, { kind, hipAngle = 176, bend = 'pike' }: Plank = {}): Move {
  return pose(kind === 'high' ? onHands({ hipAngle, bend }) : onForearms({ hipAngle, bend }), ms);
}

/** From standing, through a crouch, to the posture in which `next` begins. */
export function getDown(next: Script, ms = 2000): Move[] {
  const [first] = movesOf(next);
  return [
    moveInto(CROUCHING, ms / 2),
    {
      ms: ms / 2,
      at: (share, start) =>
        moveInto({ ...start, ...first.at(0, start) }.posture, 0).at(share, start),
    },
  ];
}

export function getUp(ms = 2000): Move[] {
  return [moveInto(CROUCHING, ms / 2), moveInto(STANDING, ms / 2)];
}

/** The same moves, seen differently from the rest of the script. */
export function seenAs(visibility: Partial<Visibility>, script: Script): Move[] {
  return movesOf(script).map((move) => ({
    ...move,
    visibility: { ...visibility, ...move.visibility },
  }));
}

export const absent = (ms: number): Move[] => seenAs({ signal: 'absent' }, hold(ms));

export const silent = (ms: number): Move[] => seenAs({ signal: 'silent' }, hold(ms));
