/** The standard deviations of a touch around the intended key's centre, in key pitches. */
export const TOUCH_SIGMA_X = 0.27;
export const TOUCH_SIGMA_Y = 0.2;

/** A touch within this many key pitches of a key's centre, on both axes, always types that key. */
export const KEY_CENTER_RADIUS = 0.25;

/** The weight of ln P(letter) against ln P(touch | key). */
export const LETTER_PRIOR_WEIGHT = 1;

/** Added to each letter's probability, so that names and unknown words remain typeable. */
export const LETTER_PROBABILITY_FLOOR = 0.005;
