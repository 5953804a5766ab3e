/** In points, for the components that take a style and not a class name. */
export const SCREEN_PADDING = 16;
export const MIN_TOUCH_TARGET = 44;
export const MAX_CONTENT_WIDTH = 720;
export const MAX_SHEET_WIDTH = 600;

/** The font scale at which text in bars and segmented controls stops growing. */
export const MAX_COMPACT_FONT_SCALE = 1.4;
