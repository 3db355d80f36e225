export const CORNER_RADIUS = 4;
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const MIN_TOUCH_SIZE = 44;
export const FIELD_HEIGHT = 52;
export const FLOATING_BUTTON_SIZE = 56;
/** Below this width, optional icons and badges give up their space to text. */
export const NARROW_SCREEN_WIDTH = 360;
export const CARD_SHADOW = '0 2px 6px rgba(15, 23, 42, 0.06)';

/** Centres content and limits its line length on tablets. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
