/** Quick, with little bounce. Reanimated skips it when the user has reduced motion. */
export const VIEWER_SPRING = { duration: 280, dampingRatio: 0.9 };

/** Pans ignore this strip at the left edge, where iOS starts its swipe back. */
export const BACK_GESTURE_WIDTH = 24;
