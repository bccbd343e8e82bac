/** 30 pt text is already large, and at 200% one word would not fit a small phone. */
export const TITLE_MAX_FONT_SCALE = 1.3;

/** Labels in bars grow less than body text, as in the system's own bars. */
export const BAR_MAX_FONT_SCALE = 1.3;
