export const spacing = { xs: 4, sm: 8, md: 12, base: 16, lg: 24, xl: 32 } as const;

export const radius = { tile: 16, card: 24, dialog: 28, full: 999 } as const;

export const MIN_TOUCH_SIZE = 48;
/** Content is centred in a wider window. */
export const MAX_CONTENT_WIDTH = 640;
export const MOTION_DURATION_MS = 200;
