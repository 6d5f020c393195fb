export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = 8;
export const TOUCH_TARGET = 44;
/** Lines longer than this read badly on tablets and desktops. */
export const CONTENT_MAX_WIDTH = 640;
export const FLOATING_SHADOW = "0 1px 6px rgba(16, 24, 20, 0.24)";
