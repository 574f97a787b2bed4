/**
 * Degrees by which BlazePose reads a straight elbow or hip as bent. On real video it draws every
 * plank as piked, by about 12 degrees, and the tops of good pushups down to 143.
 */
export const MODEL_ANGLE_ERROR = 8;
