/** The horizontal padding of a screen, which is `px-4` as a class. */
export const SCREEN_PADDING = 16;

/** A shorter window gets the compact layouts. */
export const COMPACT_WINDOW_HEIGHT = 700;
