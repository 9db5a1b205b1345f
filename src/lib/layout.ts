export const SCREEN_MARGIN_PT = 16;
export const TAB_BAR_HEIGHT_PT = 54;
/** The room that scrolling content leaves for the floating actions, at a font scale of 1. */
export const FLOATING_ACTIONS_CLEARANCE_PT = 88;
export const RULED_LINE_HEIGHT_PT = 28;
/** Screens narrower than this use the compact header. */
export const COMPACT_WIDTH_PT = 375;
export const MOTION_DURATION_MS = 180;
