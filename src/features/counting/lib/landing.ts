/** Thigh lengths a second: faster than walking, or a phone in the hand, moves the hips. */
const JUMP_SPEED = 1.2;
const MAX_FLIGHT_MS = 800;
// A dip that begins this soon after a fall, and is over this quickly, only softens the landing.
const LANDING_BEGINS_MS = 400;
const LANDING_LASTS_MS = 1200;
const TAKE_OFF_MS = 500;

/** Makes a jump squat count once, although its take-off and its landing are both dips. */
export interface Landings {
  /** True when the user leaps straight out of a landing, which was then a squat after all. */
  follow(climb: number, ts: number): boolean;
  absorbs(dipStartedAt: number, ts: number): boolean;
}

export function createLandings(): Landings {
  let roseAt = -Infinity;
  let fellAt = -Infinity;
  let absorbedAt = -Infinity;
  return {
    follow(climb, ts) {
      if (climb < -JUMP_SPEED && ts - roseAt < MAX_FLIGHT_MS) fellAt = ts;
      if (!(climb > JUMP_SPEED)) return false;
      const leapt = ts - absorbedAt <= TAKE_OFF_MS;
      roseAt = ts;
      absorbedAt = -Infinity;
      return leapt;
    },
    absorbs(dipStartedAt, ts) {
      const landing =
        dipStartedAt - fellAt < LANDING_BEGINS_MS && ts - dipStartedAt < LANDING_LASTS_MS;
      if (landing) absorbedAt = ts;
      return landing;
    },
  };
}
