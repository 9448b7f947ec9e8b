const FIRST_DELAY = 250;
const LONGEST_DELAY = 8000;

/** Doubles with each failure. The spread keeps a whole home's phones from returning in the same instant. */
export const backoff = (failures: number): number =>
  Math.min(FIRST_DELAY * 2 ** failures, LONGEST_DELAY) * (0.5 + Math.random() / 2);
