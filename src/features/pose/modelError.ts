/** Degrees by which a source misreads a body's angles, each in its known direction. */
export interface AngleError {
  /** A straight elbow is read as bent. */
  lockout: number;
  /** A level body's hips are read as higher than they are. */
  pike: number;
  /** A bent knee is read, in 3D, as straighter than it is. */
  knee: number;
}

export const NO_ANGLE_ERROR: AngleError = { lockout: 0, pike: 0, knee: 0 };

/** BlazePose's, from real video. */
export const MODEL_ANGLE_ERROR: AngleError = {
  // The tops of good sets of pushups measure down to 143.
  lockout: 10,
  // Every plank measures piked, good ones down to 155. Mountain climbers measure 148.
  pike: 12,
  // Half squats, which bend the knees to about 110, measure up to 135.
  knee: 20,
};
