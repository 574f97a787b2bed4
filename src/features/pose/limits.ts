/** A joint under this confidence is not seen. */
export const MIN_CONFIDENCE = 0.5;

/** A body that is unseen for longer than this is lost. */
export const LOST_AFTER_MS = 1500;
