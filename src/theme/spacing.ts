export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { control: 12, card: 16, round: 999 } as const;

export const MIN_TAP_SIZE = 48;

/** Keeps lines readable on a tablet or in a desktop browser. */
export const MAX_CONTENT_WIDTH = 520;
