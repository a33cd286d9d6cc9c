export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const fromNow = (milliseconds) => new Date(Date.now() + milliseconds);

/** Whole seconds for a Retry-After header, at least one. */
export const secondsUntil = (time) => Math.max(1, Math.ceil((time - Date.now()) / SECOND));
