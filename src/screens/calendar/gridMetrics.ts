export const HOUR_HEIGHT = 48;
export const MINUTE_HEIGHT = HOUR_HEIGHT / 60;
/** The width of the hour labels, left of the seven day columns. */
export const GUTTER_WIDTH = 36;
/** A day column is too narrow for larger text. The day's sheet shows the same events at any text size. */
export const MAX_GRID_FONT_SCALE = 1.2;
